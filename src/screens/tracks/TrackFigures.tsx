import { secondsInDay } from 'date-fns/constants';

import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import type { SpeedSample } from '../../domain/track/speeds';
import { averageKn } from '../../domain/track/totals';
import type { Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';
import { formatDateTime, formatDayTime } from '../../presentation/dates';
import { formatMiles } from '../../presentation/quantities';
import { formatElapsed } from '../../presentation/time';
import { ReadingRow } from './ReadingRow';
import { SpeedChart } from './SpeedChart';

export function PassageCard({ track }: { track: Track }) {
  const durationS = useAppStore('time', ({ nowMs }) =>
    track.endedAt ? track.durationS : (nowMs - Date.parse(track.startedAt)) / 1000,
  );
  return (
    <InstrumentCard
      title={t('tracks.figures.passage')}
      icon="map-marker-path"
      note={t('tracks.points', { count: track.points })}
    >
      <ReadingRow
        readings={[
          {
            label: t('tracks.figures.distance'),
            ...formatMiles(track.distanceNm),
            testID: 'track-distance',
          },
          { label: t('tracks.figures.duration'), digits: formatElapsed(durationS) },
          { label: t('tracks.figures.moving'), digits: formatElapsed(track.movingS) },
        ]}
      />
    </InstrumentCard>
  );
}

interface SpeedProps {
  track: Track;
  speeds?: SpeedSample[];
  chosen: SpeedSample | null;
  onChoose: (sample: SpeedSample | null) => void;
}

export function SpeedCard({ track, speeds, chosen, onChoose }: SpeedProps) {
  const { speed } = useUnits();
  // In a longer track a weekday may come twice.
  const timeText = track.durationS > 6 * secondsInDay ? formatDateTime : formatDayTime;
  const charted = speeds && speeds.length > 1;
  const reading = chosen
    ? t('tracks.speedChart.reading', {
        speed: speed(chosen.kn).text,
        time: timeText(chosen.timeMs),
      })
    : t('tracks.speedChart.hint');
  return (
    <InstrumentCard
      title={t('tracks.figures.speed')}
      icon="speedometer"
      note={charted && reading}
      lesser={
        charted && (
          <SpeedChart
            speeds={speeds}
            chosen={chosen}
            reading={reading}
            timeText={timeText}
            onChoose={onChoose}
          />
        )
      }
    >
      <ReadingRow
        readings={[
          { label: t('tracks.figures.average'), ...speed(averageKn(track)) },
          { label: t('tracks.figures.maximum'), ...speed(track.maxSogKn) },
        ]}
      />
    </InstrumentCard>
  );
}
