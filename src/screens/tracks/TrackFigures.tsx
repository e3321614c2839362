import { secondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import type { SpeedSample } from '../../domain/track/speeds';
import { getAverageKn } from '../../domain/track/totals';
import { getDurationS, hasTimes, type Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { formatDateTime, formatDayTime } from '../../presentation/dates';
import { formatMiles, UNKNOWN } from '../../presentation/quantities';
import { formatElapsed } from '../../presentation/time';
import { ReadingRow } from './ReadingRow';
import { SpeedChart } from './SpeedChart';

export const useDurationText = (track: Track): string =>
  useAppStore('time', ({ nowMs }) => {
    const durationS = getDurationS(track, nowMs);
    return durationS === null ? UNKNOWN : formatElapsed(durationS);
  });

export function PassageCard({ track }: { track: Track }) {
  const { t } = useTranslation();
  const duration = useDurationText(track);
  const moving = hasTimes(track) ? formatElapsed(track.movingS) : UNKNOWN;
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
          { label: t('tracks.figures.duration'), digits: duration },
          { label: t('tracks.figures.moving'), digits: moving },
        ]}
      />
    </InstrumentCard>
  );
}

interface SpeedCardProps {
  track: Track;
  speeds?: SpeedSample[];
  selectedSample: SpeedSample | null;
  onSelect: (sample: SpeedSample | null) => void;
}

export function SpeedCard({ track, speeds, selectedSample, onSelect }: SpeedCardProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useUnits();
  // In a longer track a weekday may come twice.
  const formatTime = (track.durationS ?? 0) > 6 * secondsInDay ? formatDateTime : formatDayTime;
  const hasChart = speeds && speeds.length > 1;
  const valueText = selectedSample
    ? t('tracks.speedChart.reading', {
        speed: formatSpeed(selectedSample.kn).text,
        time: formatTime(selectedSample.timeMs),
      })
    : t('tracks.speedChart.hint');
  return (
    <InstrumentCard
      title={t('tracks.figures.speed')}
      icon="speedometer"
      note={hasChart && valueText}
      lesser={
        hasChart && (
          <SpeedChart
            speeds={speeds}
            selectedSample={selectedSample}
            valueText={valueText}
            formatTime={formatTime}
            onSelect={onSelect}
          />
        )
      }
    >
      <ReadingRow
        readings={[
          { label: t('tracks.figures.average'), ...formatSpeed(getAverageKn(track)) },
          { label: t('tracks.figures.maximum'), ...formatSpeed(track.maxSogKn) },
        ]}
      />
    </InstrumentCard>
  );
}
