import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { formatHeel, UNKNOWN } from '../presentation/quantities';
import { TallTilesContext } from './tallTiles';

const COLORS = { port: 'danger', starboard: 'good', level: 'text' } as const;

function Heel({ testID }: { testID: string }) {
  const { t } = useTranslation();
  const { digits, side } = formatHeel(useAppStore('attitude', (attitude) => attitude.heelDeg));
  return (
    <Reading
      label={t(`instruments.heel.${side ?? 'title'}`)}
      digits={digits}
      chars={4}
      color={COLORS[side ?? 'level']}
      testID={testID}
    />
  );
}

function Side() {
  const { t } = useTranslation();
  const side = useAppStore('attitude', ({ heelDeg }) => formatHeel(heelDeg).side);
  return <LesserReading label="" digits={side ? t(`instruments.heel.toward.${side}`) : UNKNOWN} />;
}

export function HeelWidget({ testID = 'heel' }) {
  const { t } = useTranslation();
  const offMount = useAppStore('attitude', (attitude) => attitude.offMount);
  return (
    <InstrumentCard
      title={t('instruments.heel.title')}
      icon="angle-acute"
      note={offMount && t('instruments.heel.offMount')}
      warn
      testID={`tile-${testID}`}
      lesser={useContext(TallTilesContext) && <Side />}
    >
      <Heel testID={testID} />
    </InstrumentCard>
  );
}
