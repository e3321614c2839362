import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';
import { useFixStatus } from './useFixStatus';

function Cog() {
  const { digits, unit } = useUnits().fromTrue(useAppStore('position', ({ fix }) => fix?.cogDeg));
  return (
    <Reading
      label={t('instruments.cog.label')}
      unit={unit}
      digits={digits}
      chars={4}
      color={useFixStatus().color}
      testID="cog"
    />
  );
}

export function CogWidget() {
  return (
    <InstrumentCard
      title={t('instruments.cog.title')}
      icon="navigation-variant-outline"
      testID="tile-cog"
      {...useFixStatus().card}
    >
      <Cog />
    </InstrumentCard>
  );
}
