import { useTranslation } from 'react-i18next';

import type { Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { formatMiles } from '../../presentation/quantities';
import { selectAverageKn, selectLogNm } from '../../store/tracksStore';
import { ReadingRow } from './ReadingRow';
import { useDurationText } from './TrackFigures';

function LiveFigures({ track }: { track: Track }) {
  const { t } = useTranslation();
  const distance = formatMiles(useAppStore('tracks', selectLogNm));
  const average = useUnits().formatSpeed(useAppStore('tracks', selectAverageKn));
  const elapsed = useDurationText(track);
  return (
    <ReadingRow
      readings={[
        { label: t('tracks.figures.distance'), ...distance, testID: 'recording-distance' },
        { label: t('tracks.figures.duration'), digits: elapsed },
        { label: t('tracks.figures.avg'), ...average },
      ]}
    />
  );
}

/** The distance, duration and average speed of the track being recorded. */
export function RecordingFigures() {
  const track = useAppStore('tracks', (tracks) => tracks.recording);
  return track && <LiveFigures track={track} />;
}
