import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { formatMiles } from '../../presentation/quantities';
import { lacksLocation } from '../../store/permissionsStore';
import { selectLogNm } from '../../store/tracksStore';
import { StatusChip } from '../molecules/StatusChip';

/** Navigating by path would stack a second list on top of a track that is open. */
const backToList = () => ({
  type: 'NAVIGATE',
  payload: { name: 'tracks', params: { screen: 'index', pop: true } },
});

export function RecordingChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useAppStore('tracks', (state) => formatMiles(selectLogNm(state)).text);
  const unsaved = useAppStore('tracks', (state) => state.unsaved);
  const isPaused = useAppStore(
    'permissions',
    (grants) => lacksLocation(grants) || grants.preciseLocation === 'denied',
  );
  const warning = unsaved ? t('tracks.unsaved.chip') : isPaused && t('tracks.recording.pausedChip');
  const status = warning || distance;
  const name = t('tracks.recording.short');
  return (
    <StatusChip
      icon={warning ? 'alert-outline' : 'record-circle-outline'}
      tone={warning ? 'warning' : 'primary'}
      name={name}
      text={status}
      label={t('tracks.recording.chip', { status: `${name} ${status}` })}
      onPress={() => navigation.dispatch(backToList())}
    />
  );
}
