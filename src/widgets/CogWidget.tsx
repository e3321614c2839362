import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useUnits } from '../hooks/useUnits';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { useFixStatus } from './useFixStatus';

function Cog({ testID }: { testID: string }) {
  const cogDeg = useAppStore('position', ({ fix }) => fix?.cogDeg);
  const { digits, unit } = useUnits().formatTrueDirection(cogDeg);
  const { color } = useFixStatus();
  return (
    <Reading unit={unit} digits={digits} chars={MAIN_READING_CHARS} color={color} testID={testID} />
  );
}

export function CogWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.cog.title')}
      icon="navigation-variant-outline"
      testID={`tile-${testIDPrefix}cog`}
      {...useFixStatus().card}
    >
      <Cog testID={`${testIDPrefix}cog`} />
    </InstrumentCard>
  );
}
