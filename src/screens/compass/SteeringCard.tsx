import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../../components/molecules/Reading';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { getLiveCogDeg } from '../../store/positionSelectors';
import { MAIN_READING_CHARS } from '../../widgets/instrumentProps';
import { useHeadingWarning } from '../../widgets/useHeadingWarning';

function Direction({ source }: { source: 'heading' | 'cog' }) {
  const units = useUnits();
  const hdgMagDeg = useAppStore('attitude', (attitude) => attitude.hdgMagDeg);
  const cogDeg = useAppStore('position', (position) =>
    source === 'cog' ? getLiveCogDeg(position) : null,
  );
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const isUnreliable = hdgMagDeg !== null && quality !== 'good';
  const { digits, unit } =
    source === 'cog' ? units.formatTrueDirection(cogDeg) : units.formatMagneticDirection(hdgMagDeg);
  return (
    <Reading
      unit={unit}
      digits={digits}
      chars={MAIN_READING_CHARS}
      color={isUnreliable ? 'warning' : 'text'}
      testID="compass-heading"
    />
  );
}

function Cog() {
  const { t } = useTranslation();
  const { text } = useUnits().formatTrueDirection(useAppStore('position', getLiveCogDeg));
  return <LesserReading label={t('instruments.cog.title')} digits={text} />;
}

/** What the ball shows, in digits: the heading, or COG on a phone with no compass. */
export function SteeringCard() {
  const { t } = useTranslation();
  const source = useAppStore('attitude', ({ hdgMagDeg, headingQuality }) =>
    hdgMagDeg === null && headingQuality !== 'waiting' ? 'cog' : 'heading',
  );
  return (
    <InstrumentCard
      title={t(`instruments.${source}.title`)}
      icon="compass-outline"
      note={useHeadingWarning()}
      warn
      lesser={source === 'heading' && <Cog />}
      testID="tile-compass-heading"
    >
      <Direction source={source} />
    </InstrumentCard>
  );
}
