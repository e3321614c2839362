import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useUnits } from '../hooks/useUnits';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { LiveReading } from './LiveReading';
import { useFixStatus } from './useFixStatus';

export function CogWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  const { formatTrueDirection } = useUnits();
  const { card, color } = useFixStatus();
  return (
    <InstrumentCard
      title={t('instruments.cog.title')}
      icon="navigation-variant-outline"
      testID={`tile-${testIDPrefix}cog`}
      {...card}
    >
      <LiveReading
        store="position"
        selectDigits={({ fix }) => formatTrueDirection(fix?.cogDeg).digits}
        unit={formatTrueDirection(null).unit}
        chars={MAIN_READING_CHARS}
        color={color}
        testID={`${testIDPrefix}cog`}
      />
    </InstrumentCard>
  );
}
