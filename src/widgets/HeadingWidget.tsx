import { useContext } from 'react';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { t } from '../i18n';
import { formatVariation } from '../presentation/quantities';
import { TallTilesContext } from './tallTiles';

function Heading() {
  const hdgMagDeg = useAppStore('attitude', (attitude) => attitude.hdgMagDeg);
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const { digits, unit } = useUnits().fromMagnetic(hdgMagDeg);
  return (
    <Reading
      label={t('instruments.heading.label')}
      unit={unit}
      digits={digits}
      chars={4}
      color={hdgMagDeg !== null && quality !== 'good' ? 'warning' : 'text'}
      testID="heading"
    />
  );
}

function Variation() {
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  return (
    <LesserReading
      label={t('instruments.heading.variation')}
      digits={formatVariation(variationDeg)}
    />
  );
}

export function HeadingWidget() {
  const tall = useContext(TallTilesContext);
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const warning = quality !== 'good' && quality !== 'waiting' && (
    <LesserReading label="" digits={t(`instruments.heading.${quality}`)} color="warning" />
  );
  return (
    <InstrumentCard
      title={t('instruments.heading.title')}
      icon="compass-outline"
      testID="tile-heading"
      lesser={warning || (tall && <Variation />)}
    >
      <Heading />
    </InstrumentCard>
  );
}
