import { memo } from 'react';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/chart/camera';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { makeStyles, space } from '../../theme';
import { OrientationButton } from './OrientationButton';
import { WeatherButton } from './weather/WeatherButton';

/** A column that rises from the MOB button, and folds into more where height is short. */
export const ChartControls = memo(function ChartControls() {
  const styles = useStyles();
  const { chart } = useApp().services;
  const zoom = useAppStore('chart', (state) => state.zoom);
  const onBoat = useAppStore('chart', (state) => !state.pannedTo);
  const located = useAppStore('position', ({ fix, lastKnown }) => Boolean(fix ?? lastKnown));
  const following = onBoat && located;
  return (
    <View style={styles.controls}>
      <RoundButton
        raised
        icon="minus"
        label={t('chart.controls.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => chart.zoomBy(-1)}
      />
      <RoundButton
        raised
        icon="plus"
        label={t('chart.controls.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => chart.zoomBy(1)}
      />
      <RoundButton
        raised
        icon={following ? 'crosshairs-gps' : 'crosshairs'}
        label={t(following ? 'chart.controls.release' : 'chart.controls.follow')}
        active={following}
        onPress={chart.toggleFollowing}
      />
      <OrientationButton />
      <WeatherButton />
    </View>
  );
});

const useStyles = makeStyles(({ mobSize, target }) => ({
  controls: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: space.sm,
    paddingRight: (mobSize - target) / 2,
    pointerEvents: 'box-none',
  },
}));
