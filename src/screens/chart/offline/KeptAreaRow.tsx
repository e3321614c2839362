import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Meter } from '../../../components/atoms/Meter';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { AppText } from '../../../components/atoms/AppText';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { ValueSheet } from '../../../components/dialogs/ValueSheet';
import { GroupRow } from '../../../components/molecules/GroupRow';
import type { Pin } from '../../../domain/chartCache/ledger';
import { pinProgress } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import {
  formatAreaCenter,
  formatAreaExtent,
  formatByteSize,
} from '../../../presentation/chartCache';
import { createTextSchema } from '../../../presentation/typedInput';
import { outOfReach } from '../../../store/chartCacheStore';
import { makeStyles, space } from '../../../theme';
import { useLedger } from './useLedger';

function useStatusText(pin: Pin, progress: ReturnType<typeof pinProgress>, full: boolean): string {
  const { t } = useTranslation();
  const { share, fetchedAtMs } = progress;
  const ageDays = useAppStore('time', ({ nowMs }) =>
    fetchedAtMs === null ? null : differenceInCalendarDays(nowMs, fetchedAtMs),
  );
  const state = useAppStore('chartCache', (cache) => {
    if (pin.paused) return 'paused';
    if (full) return 'full';
    if (outOfReach(cache)) return 'waiting';
    return cache.failing ? 'failing' : 'downloading';
  });
  if (share < 1) return t(`offline.pins.state.${state}`, { pct: Math.floor(share * 100) });
  if (ageDays === null || ageDays < 0) return t('offline.pins.ageUnknown');
  return t('offline.pins.age', { count: ageDays });
}

export function KeptAreaRow({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chartCache } = useApp().services;
  const { packs, full } = useLedger();
  const [asking, setAsking] = useState<'name' | 'removal' | null>(null);
  const { id, name, bounds, paused } = pin;
  const progress = pinProgress(packs, pin);
  const status = useStatusText(pin, progress, full);
  const complete = progress.share === 1;
  const close = () => setAsking(null);

  const tools = (
    <View style={styles.tools}>
      <RoundButton
        icon="pencil-outline"
        label={t('offline.pins.rename', { name })}
        onPress={() => setAsking('name')}
      />
      <RoundButton
        icon="trash-can-outline"
        label={t('offline.pins.removeNamed', { name })}
        onPress={() => setAsking('removal')}
      />
    </View>
  );

  return (
    <>
      <GroupRow
        title={name}
        hint={`${status} · ${formatByteSize(progress.sizeBytes)}`}
        end={complete && tools}
      >
        {complete ? (
          <AppText kind="caption" style={styles.place}>
            {`${formatAreaExtent(bounds)} · ${formatAreaCenter(bounds)}`}
          </AppText>
        ) : (
          <>
            <Meter share={progress.share} label={t('offline.pins.progressLabel', { name })} />
            <View style={styles.buttons}>
              {paused ? (
                <Button
                  grow
                  kind="primary"
                  label={t('offline.pins.resume')}
                  onPress={() => chartCache.resumePin(id)}
                />
              ) : (
                <Button grow label={t('common.cancel')} onPress={() => chartCache.cancelPin(id)} />
              )}
              <Button
                grow
                kind="caution"
                label={t('offline.pins.remove')}
                onPress={() => setAsking('removal')}
              />
            </View>
          </>
        )}
      </GroupRow>
      {asking === 'name' && (
        <ValueSheet
          title={t('offline.pins.renameTitle')}
          label={t('offline.pins.nameLabel')}
          initial={name}
          schema={createTextSchema()}
          onSave={(typed) => chartCache.renamePin(id, typed)}
          onClose={close}
        />
      )}
      {asking === 'removal' && (
        <ConfirmSheet
          danger
          title={t('offline.pins.removeTitle')}
          body={t('offline.pins.removeBody', { name })}
          confirmLabel={t('offline.pins.remove')}
          onConfirm={() => chartCache.removePin(id)}
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  tools: { flexDirection: 'row', marginRight: -space.sm },
  place: { marginTop: -space.sm },
  buttons: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
}));
