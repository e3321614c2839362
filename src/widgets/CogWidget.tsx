import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { formatConvertedDirection } from '../presentation/quantities';
import { useFixStatus } from './useFixStatus';
import { TallTilesContext } from './tallTiles';

function Cog() {
  const { t } = useTranslation();
  const { digits, unit } = useUnits().formatTrueDirection(
    useAppStore('position', ({ fix }) => fix?.cogDeg),
  );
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

function OtherNorth() {
  const ref = useAppStore('settings', ({ headingRef }) =>
    headingRef === 'true' ? 'magnetic' : 'true',
  );
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  const digits = useAppStore(
    'position',
    ({ fix }) => formatConvertedDirection(fix?.cogDeg, 'true', ref, variationDeg).text,
  );
  return <LesserReading label="" digits={digits} />;
}

export function CogWidget() {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.cog.title')}
      icon="navigation-variant-outline"
      testID="tile-cog"
      lesser={useContext(TallTilesContext) && <OtherNorth />}
      {...useFixStatus().card}
    >
      <Cog />
    </InstrumentCard>
  );
}
