import { memo } from 'react';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { clampZoom } from '../../domain/chart/camera';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { t } from '../../i18n';
import { makeStyles, space, useTheme } from '../../theme';
import { OrientationButton } from './OrientationButton';
import { WeatherButton } from './weather/WeatherButton';

function ZoomButton({ steps }: { steps: number }) {
  const { chart } = useApp().services;
  const atLimit = useAppStore('chart', ({ zoom }) => clampZoom(zoom + steps) === zoom);
  return (
    <RoundButton
      raised
      icon={steps > 0 ? 'plus' : 'minus'}
      label={t(steps > 0 ? 'chart.controls.zoomIn' : 'chart.controls.zoomOut')}
      disabled={atLimit}
      onPress={() => chart.zoomBy(steps)}
    />
  );
}

function FollowButton() {
  const { chart } = useApp().services;
  const onBoat = useAppStore('chart', (state) => !state.pannedTo);
  const located = useAppStore('position', ({ fix, lastKnown }) => Boolean(fix ?? lastKnown));
  const following = onBoat && located;
  return (
    <RoundButton
      raised
      icon={following ? 'crosshairs-gps' : 'crosshairs'}
      label={t(following ? 'chart.controls.release' : 'chart.controls.follow')}
      active={following}
      onPress={chart.toggleFollowing}
    />
  );
}

const zoomOut = <ZoomButton key="out" steps={-1} />;
const zoomIn = <ZoomButton key="in" steps={1} />;
const follow = <FollowButton key="follow" />;
const orientation = <OrientationButton key="orientation" />;
const weather = <WeatherButton key="weather" />;
const ALL = [weather, orientation, follow, zoomIn, zoomOut];

/** The controls keep to the edges. Where panels leave little height, the least needed stand down. */
function columnsFor(rows: number) {
  if (rows >= ALL.length) return { left: [], right: ALL };
  if (rows >= 3) return { left: [orientation, weather], right: [follow, zoomIn, zoomOut] };
  if (rows === 2) return { left: [follow, weather], right: [zoomIn, zoomOut] };
  return { left: [weather], right: [follow] };
}

/** They fill the room that is left: above the MOB button, or sideways in a row beside it. */
export const ChartControls = memo(function ChartControls() {
  const styles = useStyles();
  const { sideways, target } = useTheme();
  const [room, onLayout] = useMeasured();
  const columns = room && columnsFor(Math.floor((room.height + space.sm) / (target + space.sm)));
  return (
    <View onLayout={onLayout} style={styles.room}>
      {sideways ? (
        <View style={styles.row}>{ALL}</View>
      ) : (
        <>
          <View style={styles.left}>{columns?.left}</View>
          <View style={styles.right}>{columns?.right}</View>
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ mobRoom, mobSize, target }) => {
  const group = {
    position: 'absolute',
    bottom: 0,
    gap: space.sm,
    pointerEvents: 'box-none',
  } as const;
  return {
    room: { flex: 1, minHeight: target, pointerEvents: 'box-none' },
    left: { ...group, left: 0 },
    right: { ...group, right: (mobSize - target) / 2 },
    row: {
      ...group,
      left: 0,
      right: mobRoom,
      bottom: (mobRoom - target) / 2,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
  };
});
