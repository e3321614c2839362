import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../components/atoms/Glyph';
import { Touch } from '../../components/atoms/Touch';
import { Words } from '../../components/atoms/Words';
import type { Track } from '../../domain/track/track';
import { t } from '../../i18n';
import { dateTimeText } from '../../presentation/dates';
import { showMiles } from '../../presentation/quantities';
import { durationText } from '../../presentation/time';
import { makeStyles, radius, space } from '../../theme';
import { Outline } from './Outline';

export const openTrack = (id: string) => router.navigate(`/tracks/${id}`);

export const TrackRow = memo(function TrackRow({ track }: { track: Track }) {
  const styles = useStyles();
  const { name } = track;
  const date = dateTimeText(track.startedAt);
  const distance = showMiles(track.distanceNm).text;
  const duration = durationText(track.durationS);
  return (
    <Touch
      testID="track-row"
      aria-label={t('tracks.row', { name, date, distance, duration })}
      onPress={() => openTrack(track.id)}
      style={styles.row}
    >
      <Outline path={track.outline} />
      <View style={styles.words}>
        <Words kind="strong">{name}</Words>
        <Words kind="caption">{date}</Words>
        <View style={styles.figures}>
          <Words kind="strong" color="primary">
            {distance}
          </Words>
          <Words color="secondary">{duration}</Words>
          {track.waypoints.length > 0 && <Glyph name="lifebuoy" size={18} color="danger" />}
        </View>
      </View>
      <Glyph name="chevron-right" color="secondary" />
    </Touch>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
}));
