import { useContext } from 'react';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';
import { formatSpeed } from '../presentation/quantities';
import { useFixStatus } from './useFixStatus';
import { TallTilesContext } from './tallTiles';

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

function OtherUnit() {
  const unit = useUnits().speedUnit === 'kn' ? 'km/h' : 'kn';
  const digits = useAppStore('position', ({ fix }) => formatSpeed(fix?.sogKn, unit).text);
  return <LesserReading label="" digits={digits} />;
}

export function SogWidget() {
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
