import { useNavigation } from 'expo-router';

import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { formatMiles } from '../../presentation/quantities';
import { loggedNm } from '../../store/tracksStore';
import { StatusChip } from '../molecules/StatusChip';

/** Navigating by path would stack a second list on top of a track that is open. */
const backToList = () => ({
  type: 'NAVIGATE',
  payload: { name: 'tracks', params: { screen: 'index', pop: true } },
});

export function RecordingChip() {
  const navigation = useNavigation();
  const distance = useAppStore('tracks', (state) => formatMiles(loggedNm(state)).text);
  const unsaved = useAppStore('tracks', (state) => state.unsaved);
  const status = unsaved ? t('tracks.unsaved.chip') : distance;
  return (
    <StatusChip
      icon={unsaved ? 'alert-outline' : 'record-circle-outline'}
      tone={unsaved ? 'warning' : 'primary'}
      text={status}
      label={t('tracks.recording.chip', { status })}
      onPress={() => navigation.dispatch(backToList())}
    />
  );
}
