import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { lacksLocation } from '../../store/permissionsStore';
import { makeStyles, space, useTheme } from '../../theme';
import { RecordingFigures } from './RecordingFigures';

/** Undo is offered only briefly, so stopping a longer recording needs confirmation. */
const CONFIRM_STOP_AFTER_MS = 60 * 60_000;

export function RecordButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideways } = useTheme();
  const { services, stores, adapters } = useApp();
  const [isConfirmingStop, setConfirmingStop] = useState(false);
  const isLocationMissing = useAppStore('permissions', lacksLocation);
  const startedAt = useAppStore(
    'tracks',
    ({ tracks }) => tracks.find(({ state }) => state === 'recording')?.startedAt,
  );
  const isRecording = startedAt !== undefined;

  function stopRecording(): void {
    const id = stores.tracks.getState().recording?.id;
    if (!id) return;
    services.tracks.stopRecording();
    const action = { label: t('common.undo'), run: () => services.tracks.undoStop(id) };
    services.notify({ text: t('tracks.stopped'), action });
  }

  function handlePress(): void {
    adapters.haptics.tap();
    if (!isRecording) return services.tracks.startRecording();
    const elapsedMs = adapters.clock.nowMs() - Date.parse(startedAt);
    if (elapsedMs >= CONFIRM_STOP_AFTER_MS) setConfirmingStop(true);
    else stopRecording();
  }

  return (
    <>
      {sideways && isRecording && (
        <View style={styles.figures}>
          <RecordingFigures />
        </View>
      )}
      <Button
        grow
        kind={isRecording ? 'plain' : 'primary'}
        icon={isRecording ? 'stop' : 'record-circle-outline'}
        label={t(isRecording ? 'tracks.stop' : 'tracks.start')}
        disabled={isLocationMissing && !isRecording}
        style={styles.button}
        onPress={handlePress}
      />
      {isConfirmingStop && (
        <ConfirmSheet
          title={t('tracks.confirmStop.title')}
          body={t('tracks.confirmStop.body')}
          confirmLabel={t('tracks.stop')}
          onConfirm={stopRecording}
          onClose={() => setConfirmingStop(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  figures: { flex: 2, justifyContent: 'center', paddingRight: space.sm },
  button: { borderWidth: 2, borderColor: colors.primary },
}));
