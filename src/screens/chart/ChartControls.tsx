import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { clampZoom } from '../../domain/chart/camera';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, space, useTheme } from '../../theme';
import { ChartCover } from './ChartCoverage';
import { OrientationButton } from './OrientationButton';
import { TideButton } from './tides/TideButton';
import { WeatherButton } from './weather/WeatherButton';

function ZoomButton({ steps }: { steps: number }) {
  const { t } = useTranslation();
  const { chart } = useApp().services;
  const atLimit = useAppStore('chart', ({ zoom }) => clampZoom(zoom + steps) === zoom);
  return (
    <RoundButton
      raised
      repeatable
      icon={steps > 0 ? 'plus' : 'minus'}
      label={t(steps > 0 ? 'chart.controls.zoomIn' : 'chart.controls.zoomOut')}
      disabled={atLimit}
      onPress={() => chart.zoomBy(steps)}
    />
  );
}

function FollowButton() {
  const { t } = useTranslation();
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
const tides = <TideButton key="tides" />;
const ALL = [tides, weather, orientation, follow, zoomIn, zoomOut];

/** The controls that `slotCount` slots hold. The least needed are left out first. */
function selectControls(slotCount: number) {
  const byPriority =
    slotCount >= 4
      ? [weather, follow, zoomIn, zoomOut, orientation, tides]
      : [weather, follow, orientation];
  const selected = byPriority.slice(0, Math.max(2, slotCount));
  return ALL.filter((control) => selected.includes(control));
}

/** Upright, the controls stand in a column at each edge. */
function getColumns(rowCount: number) {
  if (rowCount >= ALL.length) return { left: [], right: ALL };
  if (rowCount >= 3)
    return { left: [tides, orientation, weather], right: [follow, zoomIn, zoomOut] };
  if (rowCount === 2) return { left: [follow, weather], right: [zoomIn, zoomOut] };
  return { left: [weather], right: [follow] };
}

/** They fill the space that panels leave: above the MOB zone, or in landscape in rows beside it. */
export const ChartControls = memo(function ChartControls() {
  const styles = useStyles();
  const { sideways, target } = useTheme();
  const [size, onLayout] = useMeasured();
  const countSlots = (lengthPx: number) => Math.floor((lengthPx + space.sm) / (target + space.sm));
  const columns = size && getColumns(countSlots(size.height));
  return (
    <View onLayout={onLayout} style={[styles.area, sideways && styles.besideMob]}>
      {sideways ? (
        <ChartCover style={styles.rows}>
          {size && selectControls(countSlots(size.width) * countSlots(size.height))}
        </ChartCover>
      ) : (
        <>
          <ChartCover style={styles.left}>{columns?.left}</ChartCover>
          <ChartCover style={styles.right}>{columns?.right}</ChartCover>
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ mobSize, mobZone, target }) => {
  const group = {
    position: 'absolute',
    bottom: 0,
    gap: space.sm,
    pointerEvents: 'box-none',
  } as const;
  return {
    area: { flex: 1, minHeight: target, pointerEvents: 'box-none' },
    besideMob: { marginRight: mobZone.width - space.sm },
    left: { ...group, left: 0 },
    right: { ...group, right: (mobSize - target) / 2 },
    rows: {
      ...group,
      left: 0,
      right: 0,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
  };
});
