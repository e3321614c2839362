import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { AppIcon, type IconName } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { Sheet } from '../../components/dialogs/Sheet';
import { Callout } from '../../components/molecules/Callout';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';
import type { ReadinessIssue } from '../../domain/anchor/readinessIssues';
import { useApp } from '../../hooks/useApp';
import { hasRemedy } from '../../services/watch/readiness';
import { makeStyles, radius, space } from '../../theme';
import { useReadinessIssues } from './useReadinessIssues';

const ICONS: Record<ReadinessIssue, IconName> = {
  preciseLocation: 'crosshairs-question',
  backgroundLocation: 'cellphone-marker',
  notSaved: 'alert-circle-outline',
  backgroundRefused: 'cellphone-lock',
  notifications: 'bell-off-outline',
  mediaVolume: 'volume-low',
  alarmVolume: 'volume-low',
  silentSwitch: 'bell-off-outline',
  doNotDisturb: 'power-sleep',
  battery: 'battery-alert-variant-outline',
  exactAlarms: 'alarm-off',
  batteryOptimisation: 'power-sleep',
};

interface SheetProps {
  readinessIssues: ReadinessIssue[];
  intro?: string;
  onClose: () => void;
}

/** Each thing that could keep the alarm from being heard, with its remedy, and the sound test. */
export function ReadinessSheet({ readinessIssues, intro, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { readiness } = useApp().services;
  const getRemedyAction = (issue: ReadinessIssue) =>
    hasRemedy(issue)
      ? {
          label: t(`anchor.readinessIssue.${issue}.remedy`),
          onPress: () => void readiness.applyRemedy(issue),
        }
      : undefined;
  const actions = (
    <>
      <SoundTestButton grow />
      <Button grow kind="primary" label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('anchor.readiness.title')} onClose={onClose} actions={actions}>
      {readinessIssues.length === 0 ? (
        <Callout
          tone="good"
          icon="check-circle-outline"
          title={t('anchor.readiness.none')}
          body={t('anchor.readiness.noneHint')}
        />
      ) : intro ? (
        <AppText>{intro}</AppText>
      ) : null}
      {readinessIssues.map((issue) => (
        <Callout
          key={issue}
          icon={ICONS[issue]}
          title={t(`anchor.readinessIssue.${issue}.title`)}
          body={t(`anchor.readinessIssue.${issue}.body`)}
          action={getRemedyAction(issue)}
        />
      ))}
    </Sheet>
  );
}

/** A warning that stays for as long as the alarm might not be heard, and opens the remedies. */
export function Readiness() {
  const { t } = useTranslation();
  const styles = useStyles();
  const readinessIssues = useReadinessIssues();
  const [isOpen, setOpen] = useState(false);
  const [first, ...others] = readinessIssues;
  const title = first ? t(`anchor.readinessIssue.${first}.title`) : '';

  return (
    <>
      {first && (
        <AppPressable onPress={() => setOpen(true)} style={styles.warning}>
          <AppIcon name="alert-outline" color="warning" />
          <View style={styles.text}>
            <AppText kind="small" color="warning">
              {others.length > 0 ? t('anchor.readiness.summary') : title}
            </AppText>
            <AppText kind="caption">
              {others.length > 0
                ? t('anchor.readiness.more', { first: title, count: others.length })
                : t(`anchor.readinessIssue.${first}.body`)}
            </AppText>
          </View>
          <AppIcon name="chevron-right" color="secondary" />
        </AppPressable>
      )}
      {isOpen && (
        <ReadinessSheet readinessIssues={readinessIssues} onClose={() => setOpen(false)} />
      )}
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
  text: { flex: 1 },
}));
