import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { useHeadingWarning } from './useHeadingWarning';

function Heading({ testID }: { testID: string }) {
  const hdgMagDeg = useAppStore('attitude', (attitude) => attitude.hdgMagDeg);
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const { digits, unit } = useUnits().formatMagneticDirection(hdgMagDeg);
  return (
    <Reading
      unit={unit}
      digits={digits}
      chars={MAIN_READING_CHARS}
      color={hdgMagDeg !== null && quality !== 'good' ? 'warning' : 'text'}
      testID={testID}
    />
  );
}

export function HeadingWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.heading.title')}
      icon="compass-outline"
      note={useHeadingWarning()}
      warn
      testID={`tile-${testIDPrefix}heading`}
    >
      <Heading testID={`${testIDPrefix}heading`} />
    </InstrumentCard>
  );
}
