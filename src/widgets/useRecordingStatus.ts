import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { isShowingLastTrack } from '../store/tracksStore';

/** How a tile that reads the track looks: dimmed, and marked "Not recording", unless one runs. */
export function useRecordingStatus(liveLabel: string) {
  const { t } = useTranslation();
  const isRecording = useAppStore('tracks', ({ recording }) => recording !== null);
  return {
    note: !isRecording && t('tracks.notRecording.note'),
    label: useAppStore('tracks', isShowingLastTrack) ? t('tracks.lastTrack') : liveLabel,
    color: isRecording ? 'text' : 'stale',
  } as const;
}
