import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/molecules/Callout';
import type { GapSummary } from '../../domain/track/totals';
import { hasLine, hasTimes, type Track } from '../../domain/track/track';
import { formatMiles } from '../../presentation/quantities';
import { formatDuration } from '../../presentation/time';

const INFORMATION = { tone: 'primary', icon: 'information-outline' } as const;

function GapNote({ count, durationS, bridgedNm }: GapSummary) {
  const { t } = useTranslation();
  const gaps = t('tracks.gaps.title', { count });
  const duration = formatDuration(durationS);
  const distance = formatMiles(bridgedNm).text;
  return (
    <Callout
      {...INFORMATION}
      title={durationS >= 60 ? t('tracks.gaps.withDuration', { gaps, duration }) : gaps}
      body={bridgedNm > 0 ? t('tracks.gaps.bridged', { distance }) : t('tracks.gaps.notCounted')}
    />
  );
}

/** Whatever qualifies a track's figures. */
export function TrackNotes({ track, gaps }: { track: Track; gaps?: GapSummary }) {
  const { t } = useTranslation();
  return (
    <>
      {track.hasLostPoints && (
        <Callout title={t('tracks.lostPoints.title')} body={t('tracks.lostPoints.body')} />
      )}
      {!hasLine(track) && (
        <Callout
          {...INFORMATION}
          title={t('tracks.tooShort.title')}
          body={t('tracks.tooShort.body')}
        />
      )}
      {!hasTimes(track) && <Callout {...INFORMATION} title={t('tracks.noTimes')} />}
      {gaps && gaps.count > 0 && <GapNote {...gaps} />}
    </>
  );
}
