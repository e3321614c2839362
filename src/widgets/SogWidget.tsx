import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { getUnitSymbol } from '../presentation/quantities';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { useFixStatus } from './useFixStatus';

function Sog({ testID }: { testID: string }) {
  const { formatSpeed } = useUnits();
  const digits = useAppStore('position', ({ fix }) => formatSpeed(fix?.sogKn).digits);
  const { color } = useFixStatus();
  return <Reading digits={digits} chars={MAIN_READING_CHARS} color={color} testID={testID} />;
}

export function SogWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.sog.title')}
      unit={getUnitSymbol(useUnits().speedUnit)}
      icon="speedometer"
      testID={`tile-${testIDPrefix}sog`}
      {...useFixStatus().card}
    >
      <Sog testID={`${testIDPrefix}sog`} />
    </InstrumentCard>
  );
}
