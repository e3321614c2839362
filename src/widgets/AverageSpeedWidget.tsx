import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { selectAverageKn } from '../store/tracksStore';
import { useRecordingStatus } from './useRecordingStatus';

export function AverageSpeedWidget() {
  const { t } = useTranslation();
  const { digits, unit } = useUnits().formatSpeed(useAppStore('tracks', selectAverageKn));
  const { note, label, color } = useRecordingStatus(t('instruments.average.label'));
  return (
    <InstrumentCard
      title={t('instruments.average.title')}
      icon="speedometer-medium"
      note={note}
      testID="tile-average"
    >
      <Reading label={label} color={color} unit={unit} digits={digits} chars={5} testID="average" />
    </InstrumentCard>
  );
}
