import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { clampZoom } from '../../domain/chart/camera';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, space, useTheme } from '../../theme';
import { ChartCover } from './ChartCoverage';
import { CONTROL_COUNT, splitControlsIntoPages, type ControlName } from './controlPages';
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

const CONTROLS: Record<ControlName, ReactElement> = {
  tides: <TideButton key="tides" />,
  weather: <WeatherButton key="weather" />,
  orientation: <OrientationButton key="orientation" />,
  follow: <FollowButton key="follow" />,
  zoomIn: <ZoomButton key="zoomIn" steps={1} />,
  zoomOut: <ZoomButton key="zoomOut" steps={-1} />,
};

/** The current page of controls, and a button for the next if there are several. */
function useControlPage(pageSize: number) {
  const { t } = useTranslation();
  const [pressCount, setPressCount] = useState(0);
  const pages = splitControlsIntoPages(pageSize);
  const names = pages[pressCount % pages.length] ?? [];
  const moreButton = pages.length > 1 && (
    <RoundButton
      raised
      icon="dots-horizontal"
      label={t('chart.controls.more')}
      onPress={() => setPressCount(pressCount + 1)}
    />
  );
  return { controls: names.map((name) => CONTROLS[name]), moreButton };
}

/** One column at the right edge if `rowCount` allows it, and otherwise one at each edge. */
function ControlColumns({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const { controls, moreButton } = useControlPage(2 * rowCount);
  const leftCount = rowCount >= CONTROL_COUNT ? 0 : Math.ceil(controls.length / 2);
  return (
    <>
      <ChartCover style={styles.left}>{controls.slice(0, leftCount)}</ChartCover>
      <ChartCover style={styles.more}>{moreButton}</ChartCover>
      <ChartCover style={styles.right}>{controls.slice(leftCount)}</ChartCover>
    </>
  );
}

function ControlRows({ slotCount }: { slotCount: number }) {
  const styles = useStyles();
  const { controls, moreButton } = useControlPage(
    slotCount >= CONTROL_COUNT ? CONTROL_COUNT : slotCount - 1,
  );
  return (
    <ChartCover style={styles.rows}>
      {controls}
      {moreButton}
    </ChartCover>
  );
}

/** They fill the space that panels leave: above the MOB zone, or in landscape in rows beside it. */
export const ChartControls = memo(function ChartControls() {
  const styles = useStyles();
  const { sideways, target } = useTheme();
  const [size, onLayout] = useMeasured();
  const countSlots = (lengthPx = 0) => Math.floor((lengthPx + space.sm) / (target + space.sm));
  const rowCount = Math.max(1, countSlots(size?.height));
  const slotCount = Math.max(2, countSlots(size?.width) * rowCount);
  // The keys return to the first page whenever the space changes.
  return (
    <View onLayout={onLayout} style={[styles.area, sideways && styles.besideMob]}>
      {size && sideways && <ControlRows key={slotCount} slotCount={slotCount} />}
      {size && !sideways && <ControlColumns key={rowCount} rowCount={rowCount} />}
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
    more: { ...group, left: target + space.sm },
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
