import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { Screen } from '../../components/organisms/Screen';
import type { SpeedSample } from '../../domain/track/speeds';
import { hasTimes, NO_TRIM, type Track, type TrackMobMark } from '../../domain/track/track';
import type { TrimRange } from '../../domain/track/trimPoints';
import { useApp } from '../../hooks/useApp';
import { formatDayTime } from '../../presentation/dates';
import { formatPosition } from '../../presentation/position';
import { makeStyles, radius, space, useFrame } from '../../theme';
import { Pending } from './Pending';
import { ShowOnChartButton } from './ShowOnChartButton';
import { TrackActions } from './TrackActions';
import { PassageCard, SpeedCard } from './TrackFigures';
import { TrackHeading } from './TrackHeading';
import { TrackMap } from './TrackMap';
import { TrackNotes } from './TrackNotes';
import { TrimActions, TrimPanel } from './TrimPanel';
import { useDrawing } from './useDrawing';
import { withTrack } from './withTrack';

function MobMarkRow({ mark }: { mark: TrackMobMark }) {
  const { t } = useTranslation();
  return (
    <GroupRow
      icon="lifebuoy"
      title={t(mark.approximate ? 'tracks.waypoint.approximate' : 'tracks.waypoint.exact', {
        point: t('mob.point', { number: mark.number }),
        time: formatDayTime(mark.at),
      })}
      hint={formatPosition(mark)}
    />
  );
}

/** The width ÷ height from which the map stands beside the figures. */
const MIN_ROW_ASPECT_RATIO = 1.25;

export function TrackDetail({ track }: { track: Track }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useFrame();
  const { drawing, ...loadStatus } = useDrawing(track);
  const [selectedSample, setSelectedSample] = useState<SpeedSample | null>(null);
  const [trimRange, setTrimRange] = useState<TrimRange | null>(null);
  const { trimTrack } = useApp().services.tracks;
  const isSideBySide = width / height >= MIN_ROW_ASPECT_RATIO;
  const points = drawing?.trimPoints ?? [];
  const [start, end] = [points[0], points.at(-1)];
  const trimProps = trimRange && { track, points, range: trimRange, onChange: changeTrimRange };
  const dock = trimProps ? <TrimActions {...trimProps} /> : <TrackActions track={track} />;

  function changeTrimRange(range: TrimRange | null): void {
    setSelectedSample(null);
    setTrimRange(range);
  }

  return (
    <Screen title={t('tracks.track')} back="/tracks" dock={dock}>
      <View style={isSideBySide ? styles.row : styles.fill}>
        {track.points > 0 && (
          <View style={isSideBySide ? styles.mapBeside : styles.mapAbove}>
            {drawing ? (
              <TrackMap
                drawing={drawing}
                track={track}
                trimRange={trimRange}
                marker={selectedSample?.position}
              />
            ) : (
              <Pending task="reading" {...loadStatus} />
            )}
          </View>
        )}
        <View style={isSideBySide ? styles.fill : styles.panelBelow}>
          <ScrollView contentContainerStyle={styles.panel}>
            {trimProps ? (
              <TrimPanel {...trimProps} />
            ) : (
              <>
                <TrackHeading track={track} />
                <ShowOnChartButton track={track} />
                <PassageCard track={track} />
                <TrackNotes track={track} gaps={drawing?.gaps} />
                {hasTimes(track) && (
                  <SpeedCard
                    track={track}
                    speeds={drawing?.speeds}
                    selectedSample={selectedSample}
                    onSelect={setSelectedSample}
                  />
                )}
                {track.waypoints.length > 0 && (
                  <Group title={t('mob.points')}>
                    {track.waypoints.map((mark) => (
                      <MobMarkRow key={mark.id} mark={mark} />
                    ))}
                  </Group>
                )}
                {track.state === 'done' && start && end && start !== end && (
                  <Button
                    icon="content-cut"
                    label={t('tracks.trim.title')}
                    onPress={() => changeTrimRange({ start, end })}
                  />
                )}
                {track.state === 'done' && track.trim && (
                  <Button
                    label={t('tracks.trim.restore')}
                    onPress={() => void trimTrack(track.id, NO_TRIM)}
                  />
                )}
              </>
            )}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

export const TrackScreen = withTrack(TrackDetail);

const useStyles = makeStyles(({ colors, tablet }) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  mapAbove: { flex: 4, borderBottomWidth: 1, borderColor: colors.border },
  mapBeside: {
    flex: tablet ? 1.3 : 1,
    marginTop: space.sm,
    marginLeft: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  panelBelow: { flex: 6 },
  panel: { gap: space.sm, padding: space.sm, paddingBottom: 0 },
}));
