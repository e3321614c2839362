import { useTranslation } from 'react-i18next';

import { formatMiles } from '../presentation/quantities';
import { selectLogNm } from '../store/tracksStore';
import { TrackTotalCard } from './TrackTotalCard';

export function LogWidget() {
  const { t } = useTranslation();
  return (
    <TrackTotalCard
      title={t('instruments.log.title')}
      icon="counter"
      selectFigure={selectLogNm}
      format={formatMiles}
      testID="log"
    />
  );
}
