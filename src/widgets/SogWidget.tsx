import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';
import { useFixStatus } from './useFixStatus';

function Sog() {
  const { speed, speedUnit } = useUnits();
  const digits = useAppStore('position', ({ fix }) => speed(fix?.sogKn).digits);
  const { color } = useFixStatus();
  return (
    <Reading
      label={t('instruments.sog.label')}
      unit={speedUnit}
      digits={digits}
      chars={4}
      color={color}
      testID="sog"
    />
  );
}

export function SogWidget() {
  return (
    <InstrumentCard
      title={t('instruments.sog.title')}
      icon="speedometer"
      testID="tile-sog"
      {...useFixStatus().card}
    >
      <Sog />
    </InstrumentCard>
  );
}
