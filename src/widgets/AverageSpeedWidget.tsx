import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';

export function AverageSpeedWidget() {
  const { digits, unit } = useUnits().speed(0);
  return (
    <InstrumentCard
      title={t('instruments.average.title')}
      icon="speedometer-medium"
      testID="tile-average"
    >
      <Reading
        label={t('instruments.average.label')}
        unit={unit}
        digits={digits}
        chars={5}
        testID="average"
      />
    </InstrumentCard>
  );
}
