import { useTranslation } from 'react-i18next';

import { AppText } from '../components/atoms/AppText';
import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { formatMiles } from '../presentation/quantities';
import { selectLogNm } from '../store/tracksStore';
import { useRecordingStatus } from './useRecordingStatus';

export function LogWidget() {
  const { t } = useTranslation();
  const { digits, unit } = formatMiles(useAppStore('tracks', selectLogNm));
  const { note, label, color } = useRecordingStatus(t('instruments.log.label'));
  return (
    <InstrumentCard
      title={t('instruments.log.title')}
      icon="counter"
      lesser={
        note && (
          <AppText kind="caption" center maxFontSizeMultiplier={1.2}>
            {note}
          </AppText>
        )
      }
      testID="tile-log"
    >
      <Reading label={label} color={color} unit={unit} digits={digits} chars={5} testID="log" />
    </InstrumentCard>
  );
}
