import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import { createOutlinePath } from '../../domain/track/outline';
import type { Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { formatDateTime } from '../../presentation/dates';
import { formatMiles } from '../../presentation/quantities';
import { selectAverageKn, selectLogNm } from '../../store/tracksStore';
import { makeStyles, space } from '../../theme';
import { Outline } from './Outline';
import { ReadingRow } from './ReadingRow';
import { useDurationText } from './TrackFigures';
import { TrackSelectionContext } from './trackSelection';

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

/** The track being recorded, with its live figures. */
export function RecordingCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openTrack } = useContext(TrackSelectionContext);
  const track = useAppStore('tracks', (tracks) => tracks.recording);
  const line = useAppStore('tracks', (tracks) => tracks.line);
  const underWay = useAppStore('tracks', (tracks) => tracks.underWay);
  const warningKey = useAppStore('position', ({ fix, live }) => {
    if (!live) return 'common.noFix';
    return fix?.quality === 'coarse' ? 'tracks.recording.poorFix' : null;
  });
  const outline = useMemo(() => (line ? createOutlinePath(line) : ''), [line]);
  if (!track) return null;

  return (
    <AppPressable testID="recording" onPress={() => openTrack(track.id)}>
      <InstrumentCard
        title={t('tracks.recording.title')}
        icon="record-circle-outline"
        note={t(warningKey ?? (underWay ? 'tracks.recording.underWay' : 'tracks.recording.atRest'))}
        warn={warningKey !== null}
        style={styles.card}
      >
        <LiveFigures track={track} />
        <View style={styles.heading}>
          <Outline path={outline} />
          <View style={styles.words}>
            <AppText kind="strong">{track.name}</AppText>
            <AppText kind="caption">{formatDateTime(track.startedAt)}</AppText>
            <AppText kind="caption">
              {line ? t('tracks.points', { count: track.points }) : t('common.loading')}
            </AppText>
          </View>
          <AppIcon name="chevron-right" color="secondary" />
        </View>
      </InstrumentCard>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderColor: colors.primary },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
}));
