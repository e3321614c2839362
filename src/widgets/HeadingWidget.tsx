import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { LiveReading } from './LiveReading';
import { useHeadingWarning } from './useHeadingWarning';

export function HeadingWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  const { formatMagneticDirection } = useUnits();
  const isUnreliable = useAppStore(
    'attitude',
    ({ hdgMagDeg, headingQuality }) => hdgMagDeg !== null && headingQuality !== 'good',
  );
  return (
    <InstrumentCard
      title={t('instruments.heading.title')}
      icon="compass-outline"
      note={useHeadingWarning()}
      warn
      testID={`tile-${testIDPrefix}heading`}
    >
      <LiveReading
        store="attitude"
        selectDigits={({ hdgMagDeg }) => formatMagneticDirection(hdgMagDeg).digits}
        unit={formatMagneticDirection(null).unit}
        chars={MAIN_READING_CHARS}
        color={isUnreliable ? 'warning' : 'text'}
        testID={`${testIDPrefix}heading`}
      />
    </InstrumentCard>
  );
}
