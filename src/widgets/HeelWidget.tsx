import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useAppStore } from '../hooks/useAppStore';
import { formatHeel } from '../presentation/quantities';
import { MAIN_READING_CHARS, type InstrumentProps } from './instrumentProps';
import { LiveReading } from './LiveReading';

export function HeelWidget({ testIDPrefix = '' }: InstrumentProps) {
  const { t } = useTranslation();
  const isOffMount = useAppStore('attitude', (attitude) => attitude.offMount);
  const side = useAppStore('attitude', ({ heelDeg }) => formatHeel(heelDeg).side);
  const hasSide = !isOffMount && side !== null && side !== 'level';
  return (
    <InstrumentCard
      title={t('instruments.heel.title')}
      unit={hasSide ? t(`instruments.heel.${side}`) : undefined}
      icon="angle-acute"
      note={isOffMount && t('instruments.heel.offMount')}
      warn
      testID={`tile-${testIDPrefix}heel`}
    >
      <LiveReading
        store="attitude"
        selectDigits={({ heelDeg }) => formatHeel(heelDeg).digits}
        chars={MAIN_READING_CHARS}
        testID={`${testIDPrefix}heel`}
      />
    </InstrumentCard>
  );
}
