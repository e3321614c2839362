import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import type { Track } from '../../domain/track/track';
import { formatDateTime } from '../../presentation/dates';
import { formatMiles } from '../../presentation/quantities';
import { formatDuration } from '../../presentation/time';
import { makeStyles, radius, space } from '../../theme';
import { Outline } from './Outline';
import { TrackSelectionContext } from './trackSelection';

export const TrackRow = memo(function TrackRow({ track }: { track: Track }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selectedId, openTrack } = useContext(TrackSelectionContext);
  const isSelected = track.id === selectedId;
  const { name } = track;
  const date = formatDateTime(track.startedAt);
  const distance = formatMiles(track.distanceNm).text;
  const duration = track.durationS === null ? '' : formatDuration(track.durationS);
  return (
    <AppPressable
      testID="track-row"
      aria-label={t('tracks.row', { name, date, distance, duration })}
      onPress={() => openTrack(track.id)}
      accessibilityState={{ selected: isSelected }}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Outline path={track.outline} />
      <View style={styles.text}>
        <AppText kind="strong">{name}</AppText>
        <AppText kind="caption">{date}</AppText>
        <View style={styles.figures}>
          <AppText kind="strong" color="primary">
            {distance}
          </AppText>
          <AppText color="secondary">{duration}</AppText>
          {track.hasLostPoints && <AppIcon name="alert-outline" size={18} color="warning" />}
          {track.waypoints.length > 0 && <AppIcon name="lifebuoy" size={18} color="danger" />}
        </View>
      </View>
      <AppIcon name="chevron-right" color="secondary" />
    </AppPressable>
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
  selected: { padding: space.sm - 2, borderWidth: 3, borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
}));
