import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Glyph, type GlyphName } from '../../components/atoms/Glyph';
import { Touch } from '../../components/atoms/Touch';
import { Words } from '../../components/atoms/Words';
import { Sheet } from '../../components/dialogs/Sheet';
import { Callout } from '../../components/molecules/Callout';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';
import type { Role } from '../../domain/anchor/watch';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { Hindrance } from '../../services/alarm/hindrances';
import { makeStyles, radius, space } from '../../theme';
import { useHindrances } from './useHindrances';

const ICONS: Record<Hindrance, GlyphName> = {
  preciseLocation: 'crosshairs-question',
  backgroundLocation: 'cellphone-marker',
  screenOnOnly: 'cellphone-lock',
  notifications: 'bell-off-outline',
  volume: 'volume-low',
  battery: 'battery-alert-variant-outline',
  exactAlarms: 'alarm-off',
  batteryOptimisation: 'power-sleep',
};

interface SheetProps {
  hindrances: Hindrance[];
  intro?: string;
  onClose: () => void;
}

/** Each thing that could keep the alarm from being heard, with its remedy, and the sound test. */
export function ReadinessSheet({ hindrances, intro, onClose }: SheetProps) {
  const { alarm } = useApp().services;
  const remedyFor = (hindrance: Hindrance) =>
    hindrance === 'battery' || hindrance === 'screenOnOnly'
      ? undefined
      : {
          label: t(`anchor.hindrance.${hindrance}.remedy`),
          onPress: () => void alarm.remedy(hindrance),
        };
  const actions = (
    <>
      <SoundTestButton grow />
      <Button grow kind="primary" label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('anchor.hindrances.title')} onClose={onClose} actions={actions}>
      {hindrances.length === 0 ? (
        <Callout
          tone="good"
          icon="check-circle-outline"
          title={t('anchor.hindrances.none')}
          body={t('anchor.hindrances.noneHint')}
        />
      ) : intro ? (
        <Words>{intro}</Words>
      ) : null}
      {hindrances.map((hindrance) => (
        <Callout
          key={hindrance}
          icon={ICONS[hindrance]}
          title={t(`anchor.hindrance.${hindrance}.title`)}
          body={t(`anchor.hindrance.${hindrance}.body`)}
          action={remedyFor(hindrance)}
        />
      ))}
    </Sheet>
  );
}

/** A warning that stays for as long as the alarm might not be heard, and opens the remedies. */
export function Readiness({ role }: { role: Role }) {
  const styles = useStyles();
  const hindrances = useHindrances(role);
  const [open, setOpen] = useState(false);
  const [first, ...others] = hindrances;
  const title = first ? t(`anchor.hindrance.${first}.title`) : '';

  return (
    <>
      {first && (
        <Touch onPress={() => setOpen(true)} style={styles.warning}>
          <Glyph name="alert-outline" color="warning" />
          <View style={styles.words}>
            <Words kind="small" color="warning">
              {others.length > 0 ? t('anchor.hindrances.summary') : title}
            </Words>
            <Words kind="caption">
              {others.length > 0
                ? t('anchor.hindrances.more', { first: title, count: others.length })
                : t(`anchor.hindrance.${first}.body`)}
            </Words>
          </View>
          <Glyph name="chevron-right" color="secondary" />
        </Touch>
      )}
      {open && <ReadinessSheet hindrances={hindrances} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
