import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useUnits } from '../hooks/useUnits';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { LiveReading } from './LiveReading';
import { useFixStatus } from './useFixStatus';

export function SogWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useUnits();
  const { card, color } = useFixStatus();
  return (
    <InstrumentCard
      title={t('instruments.sog.title')}
      unit={formatSpeed(null).unit}
      icon="speedometer"
      testID={`tile-${testIDPrefix}sog`}
      {...card}
    >
      <LiveReading
        store="position"
        selectDigits={({ fix }) => formatSpeed(fix?.sogKn).digits}
        chars={MAIN_READING_CHARS}
        color={color}
        testID={`${testIDPrefix}sog`}
      />
    </InstrumentCard>
  );
}
