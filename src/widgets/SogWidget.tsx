import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { formatSpeed } from '../presentation/quantities';
import { useFixStatus } from './useFixStatus';
import { TallTilesContext } from './tallTiles';

function Sog() {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useUnits();
  const digits = useAppStore('position', ({ fix }) => formatSpeed(fix?.sogKn).digits);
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

function OtherUnit() {
  const unit = useUnits().speedUnit === 'kn' ? 'km/h' : 'kn';
  const digits = useAppStore('position', ({ fix }) => formatSpeed(fix?.sogKn, unit).text);
  return <LesserReading label="" digits={digits} />;
}

export function SogWidget() {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.sog.title')}
      icon="speedometer"
      testID="tile-sog"
      lesser={useContext(TallTilesContext) && <OtherUnit />}
      {...useFixStatus().card}
    >
      <Sog />
    </InstrumentCard>
  );
}
