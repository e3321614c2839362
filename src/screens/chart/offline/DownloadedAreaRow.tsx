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
import type { Pin } from '../../../domain/chartCache/cacheIndex';
import { getPinProgress } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import {
  formatAreaCenter,
  formatAreaExtent,
  formatByteSize,
} from '../../../presentation/chartCache';
import { createTextSchema } from '../../../presentation/typedInput';
import { getPinStatus } from '../../../store/chartCacheStore';
import { makeStyles, space } from '../../../theme';
import { useCacheUsage } from './useCacheUsage';

function useStatusText(
  pin: Pin,
  { progress, fetchedAtMs }: ReturnType<typeof getPinProgress>,
  isCacheFull: boolean,
): string {
  const { t } = useTranslation();
  const ageDays = useAppStore('time', ({ nowMs }) =>
    fetchedAtMs === null ? null : differenceInCalendarDays(nowMs, fetchedAtMs),
  );
  const status = useAppStore('chartCache', (cache) => getPinStatus(cache, pin, isCacheFull));
  if (progress < 1) return t(`offline.pins.state.${status}`, { pct: Math.floor(progress * 100) });
  if (ageDays === null || ageDays < 0) return t('offline.pins.ageUnknown');
  return t('offline.pins.age', { count: ageDays });
}

export function DownloadedAreaRow({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chartCache } = useApp().services;
  const { packs, isFull } = useCacheUsage();
  const isMetered = useAppStore('device', (device) => device.metered);
  const [openDialog, setOpenDialog] = useState<'name' | 'removal' | null>(null);
  const { id, name, bounds, paused } = pin;
  const pinProgress = getPinProgress(packs, pin);
  const status = useStatusText(pin, pinProgress, isFull);
  const isComplete = pinProgress.progress === 1;
  const closeDialog = () => setOpenDialog(null);

  const tools = (
    <View style={styles.tools}>
      <RoundButton
        icon="pencil-outline"
        label={t('offline.pins.rename', { name })}
        onPress={() => setOpenDialog('name')}
      />
      <RoundButton
        icon="trash-can-outline"
        label={t('offline.pins.removeNamed', { name })}
        onPress={() => setOpenDialog('removal')}
      />
    </View>
  );

  return (
    <>
      <GroupRow
        title={name}
        hint={`${status} · ${formatByteSize(pinProgress.sizeBytes)}`}
        end={isComplete && tools}
      >
        {isComplete ? (
          <AppText kind="caption" style={styles.position}>
            {`${formatAreaExtent(bounds)} · ${formatAreaCenter(bounds)}`}
          </AppText>
        ) : (
          <>
            <Meter share={pinProgress.progress} label={t('offline.pins.progressLabel', { name })} />
            {isMetered && (
              <AppText kind="small" color="warning">
                {t('offline.mobileData.warning')}
              </AppText>
            )}
            <View style={styles.buttons}>
              {paused ? (
                <Button
                  grow
                  kind="primary"
                  label={t('offline.pins.resume')}
                  onPress={() => chartCache.resumePin(id)}
                />
              ) : (
                <Button grow label={t('common.cancel')} onPress={() => chartCache.pausePin(id)} />
              )}
              <Button
                grow
                kind="caution"
                label={t('offline.pins.remove')}
                onPress={() => setOpenDialog('removal')}
              />
            </View>
          </>
        )}
      </GroupRow>
      {openDialog === 'name' && (
        <ValueSheet
          title={t('offline.pins.renameTitle')}
          label={t('offline.pins.nameLabel')}
          initial={name}
          schema={createTextSchema()}
          onSave={(newName) => chartCache.renamePin(id, newName)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'removal' && (
        <ConfirmSheet
          danger
          title={t('offline.pins.removeTitle')}
          body={t('offline.pins.removeBody', { name })}
          confirmLabel={t('offline.pins.remove')}
          onConfirm={() => chartCache.removePin(id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  tools: { flexDirection: 'row', marginRight: -space.sm },
  position: { marginTop: -space.sm },
  buttons: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
}));
