import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { hasLine, type Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

/** Absent for a recording, which the chart draws anyway. */
export function ShowOnChartButton({ track }: { track: Track }) {
  const { t } = useTranslation();
  const { showOnChart, hideFromChart } = useApp().services.tracks;
  const isShown = useAppStore('chart', ({ shownTrackId }) => shownTrackId === track.id);
  if (track.state !== 'done' || !hasLine(track)) return null;

  function openChart(): void {
    void showOnChart(track.id);
    router.navigate('/chart');
  }

  return isShown ? (
    <Button icon="close" label={t('plots.track.hide')} onPress={hideFromChart} />
  ) : (
    <Button icon="map-outline" label={t('plots.track.show')} onPress={openChart} />
  );
}
