import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { t } from '../i18n';
import { showMiles } from '../presentation/quantities';

export function LogWidget() {
  const { digits, unit } = showMiles(0);
  return (
    <InstrumentCard title={t('instruments.log.title')} icon="counter" testID="tile-log">
      <Reading
        label={t('instruments.log.label')}
        unit={unit}
        digits={digits}
        chars={5}
        testID="log"
      />
    </InstrumentCard>
  );
}
