import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Callout } from '../../components/molecules/Callout';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { Screen } from '../../components/organisms/Screen';
import type { SpeedSample } from '../../domain/track/speeds';
import { hasLine, type Waypoint } from '../../domain/track/track';
import { t } from '../../i18n';
import { formatDayTime } from '../../presentation/dates';
import { formatPosition } from '../../presentation/position';
import { makeStyles, radius, space, useFrame } from '../../theme';
import { Pending } from './Pending';
import { TrackActions } from './TrackActions';
import { PassageCard, SpeedCard } from './TrackFigures';
import { TrackHeading } from './TrackHeading';
import { TrackMap } from './TrackMap';
import { useDrawing } from './useDrawing';
import { withTrack } from './withTrack';

const waypointRow = (waypoint: Waypoint) => (
  <GroupRow
    key={waypoint.id}
    icon="lifebuoy"
    title={t(waypoint.approximate ? 'tracks.waypoint.approximate' : 'tracks.waypoint.exact', {
      point: t('mob.point', { number: waypoint.number }),
      time: formatDayTime(waypoint.at),
    })}
    hint={formatPosition(waypoint)}
  />
);

export const TrackScreen = withTrack(function TrackDetail({ track }) {
  const styles = useStyles();
  const { width, height } = useFrame();
  const { drawing, ...reading } = useDrawing(track);
  const [chosen, setChosen] = useState<SpeedSample | null>(null);
  const wide = width > height;

  return (
    <Screen title={t('tracks.track')} back="/tracks" dock={<TrackActions track={track} />}>
      <View style={wide ? styles.abreast : styles.fill}>
        {track.points > 0 && (
          <View style={wide ? styles.mapBeside : styles.mapAbove}>
            {drawing ? (
              <TrackMap drawing={drawing} waypoints={track.waypoints} marker={chosen?.position} />
            ) : (
              <Pending work="reading" {...reading} />
            )}
          </View>
        )}
        <View style={wide ? styles.fill : styles.panelBelow}>
          <ScrollView contentContainerStyle={styles.panel}>
            <TrackHeading track={track} />
            {!hasLine(track) && (
              <Callout
                tone="primary"
                icon="information-outline"
                title={t('tracks.tooShort.title')}
                body={t('tracks.tooShort.body')}
              />
            )}
            <PassageCard track={track} />
            <SpeedCard
              track={track}
              speeds={drawing?.speeds}
              chosen={chosen}
              onChoose={setChosen}
            />
            {track.waypoints.length > 0 && (
              <Group title={t('mob.points')}>{track.waypoints.map(waypointRow)}</Group>
            )}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
});

const useStyles = makeStyles(({ colors, tablet }) => ({
  fill: { flex: 1 },
  abreast: { flex: 1, flexDirection: 'row' },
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
