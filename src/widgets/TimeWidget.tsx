import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { LesserReading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { useOutdatedTimeZone } from '../hooks/useOutdatedTimeZone';
import { formatClock, formatUtcClock } from '../presentation/time';
import { LiveReading } from './LiveReading';

/** A time zone that the phone has left is named in place of `label`. */
function LocalReading({ label }: { label: string }) {
  const outdatedTimeZone = useOutdatedTimeZone();
  return (
    <LiveReading
      inline
      store="time"
      selectDigits={({ nowMs }) => formatClock(nowMs)}
      label={outdatedTimeZone ?? label}
      minHeight={24}
      testID="time"
    />
  );
}

function UtcReading({ label }: { label: string }) {
  const digits = useAppStore('time', ({ nowMs }) => formatUtcClock(nowMs));
  return <LesserReading label={label} digits={digits} testID="utc" />;
}

export function TimeWidget() {
  const { t } = useTranslation();
  return (
    <InstrumentCard
      title={t('instruments.time.title')}
      icon="clock-outline"
      testID="tile-time"
      lesser={<UtcReading label={t('instruments.time.utc')} />}
    >
      <LocalReading label={t('instruments.time.local')} />
    </InstrumentCard>
  );
}
