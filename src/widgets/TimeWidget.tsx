import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { formatClock, formatUtcClock } from '../presentation/time';

function Local() {
  const { t } = useTranslation();
  const digits = useAppStore('time', ({ nowMs }) => formatClock(nowMs));
  return (
    <Reading
      inline
      label={t('instruments.time.local')}
      digits={digits}
      minHeight={24}
      testID="time"
    />
  );
}

function Utc() {
  const { t } = useTranslation();
  const digits = useAppStore('time', ({ nowMs }) => formatUtcClock(nowMs));
  return <LesserReading label={t('instruments.time.utc')} digits={digits} testID="utc" />;
}

export function TimeWidget() {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.time.title')}
      icon="clock-outline"
      testID="tile-time"
      lesser={<Utc />}
    >
      <Local />
    </InstrumentCard>
  );
}
