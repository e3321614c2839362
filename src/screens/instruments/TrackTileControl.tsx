import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/atoms/AppPressable';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { lacksLocation } from '../../store/permissionsStore';
import { UnitToggle, type UnitToggleProps } from './UnitToggle';

/** An overlay on the Log or Average speed tile. With no recording, a tap offers to start one. */
export function TrackTileControl({
  title,
  setting,
}: {
  title: string;
  setting?: UnitToggleProps['setting'];
}) {
  const { t } = useTranslation();
  const { startRecording } = useApp().services.tracks;
  const isRecording = useAppStore('tracks', ({ recording }) => recording !== null);
  const canStart = !useAppStore('permissions', lacksLocation) && !isRecording;
  const [isOfferOpen, setOfferOpen] = useState(false);
  const openOffer = () => setOfferOpen(canStart);

  return (
    <>
      {setting && <UnitToggle title={title} setting={setting} onTap={openOffer} />}
      {!setting && canStart && (
        <AppPressable
          aria-label={t('tracks.notRecording.action', { title })}
          onPress={openOffer}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isOfferOpen && (
        <ConfirmSheet
          title={t('tracks.notRecording.title')}
          body={t('tracks.notRecording.body')}
          confirmLabel={t('tracks.start')}
          onConfirm={startRecording}
          onClose={() => setOfferOpen(false)}
        />
      )}
    </>
  );
}
