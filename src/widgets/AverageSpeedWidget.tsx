import { useTranslation } from 'react-i18next';

import { AppText } from '../components/atoms/AppText';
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
      lesser={
        note && (
          <AppText kind="caption" center maxFontSizeMultiplier={1.2}>
            {note}
          </AppText>
        )
      }
      testID="tile-average"
    >
      <Reading label={label} color={color} unit={unit} digits={digits} chars={5} testID="average" />
    </InstrumentCard>
  );
}
