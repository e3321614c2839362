import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { formatMiles } from '../presentation/quantities';
import { selectLogNm } from '../store/tracksStore';
import { TrackTotalCard } from './TrackTotalCard';

export function LogWidget() {
  const { t } = useTranslation();
  const log = formatMiles(useAppStore('tracks', selectLogNm));
  return (
    <TrackTotalCard title={t('instruments.log.title')} icon="counter" value={log} testID="log" />
  );
}
