import { useTranslation } from 'react-i18next';

import { useUnits } from '../hooks/useUnits';
import { selectAverageKn } from '../store/tracksStore';
import { TrackTotalCard } from './TrackTotalCard';

export function AverageSpeedWidget() {
  const { t } = useTranslation();
  const { formatSpeed } = useUnits();
  return (
    <TrackTotalCard
      title={t('instruments.average.title')}
      icon="speedometer-medium"
      selectFigure={selectAverageKn}
      format={formatSpeed}
      testID="average"
    />
  );
}
