import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { InstrumentCard } from '../../components/molecules/InstrumentCard';
import { isClearlyUnderWay } from '../../domain/track/movingWindow';
import { createOutlinePath } from '../../domain/track/outline';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDateTime } from '../../presentation/dates';
import { makeStyles, space, useTheme } from '../../theme';
import { Outline } from './Outline';
import { RecordingFigures } from './RecordingFigures';
import { TrackSelectionContext } from './trackSelection';

/** The track being recorded, with its live figures. Sideways, those stand beside Stop. */
export function RecordingCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideways } = useTheme();
  const { selectedId, openTrack } = useContext(TrackSelectionContext);
  const track = useAppStore('tracks', (tracks) => tracks.recording);
  const line = useAppStore('tracks', (tracks) => tracks.line);
  const isLogging = useAppStore('tracks', (tracks) => tracks.underWay);
  // The recorder needs up to three minutes to confirm a departure or a jump.
  const hasSpeed = useAppStore('position', ({ fix }) => fix !== null && isClearlyUnderWay(fix));
  const statusKey = isLogging || hasSpeed ? 'tracks.recording.underWay' : 'tracks.recording.atRest';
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
        note={t(warningKey ?? statusKey)}
        warn={warningKey !== null}
        style={[styles.card, track.id === selectedId && styles.selected]}
      >
        {!sideways && <RecordingFigures />}
        <View style={styles.heading}>
          <Outline path={outline} />
          <View style={styles.text}>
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

const useStyles = makeStyles(({ colors, sideways }) => ({
  card: { borderColor: colors.primary },
  selected: { borderWidth: 3 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: sideways ? 0 : 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
}));
