import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { formatVariation } from '../presentation/quantities';
import { TallTilesContext } from './tallTiles';

function Heading() {
  const { t } = useTranslation();
  const hdgMagDeg = useAppStore('attitude', (attitude) => attitude.hdgMagDeg);
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const { digits, unit } = useUnits().formatMagneticDirection(hdgMagDeg);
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
  const { t } = useTranslation();
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  return (
    <LesserReading
      label={t('instruments.heading.variation')}
      digits={formatVariation(variationDeg)}
    />
  );
}

export function HeadingWidget() {
  const { t } = useTranslation();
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
