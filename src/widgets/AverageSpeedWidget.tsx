import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { selectAverageKn } from '../store/tracksStore';
import { TrackTotalCard } from './TrackTotalCard';

export function AverageSpeedWidget() {
  const { t } = useTranslation();
  const speed = useUnits().formatSpeed(useAppStore('tracks', selectAverageKn));
  return (
    <TrackTotalCard
      title={t('instruments.average.title')}
      icon="speedometer-medium"
      value={speed}
      testID="average"
    />
  );
}
