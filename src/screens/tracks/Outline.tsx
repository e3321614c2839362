import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppIcon } from '../../components/atoms/AppIcon';
import { OUTLINE_SIDE } from '../../domain/track/outline';
import { makeStyles, radius, useTheme } from '../../theme';
import { CHART_PALETTES } from '../../theme/chartPalette';

const MARGIN = 18;
const SIDE = OUTLINE_SIDE + 2 * MARGIN;

/** A track's shape on a patch of water. */
export function Outline({ path }: { path: string }) {
  const styles = useStyles();
  const { track } = CHART_PALETTES[useTheme().name];
  return (
    <View aria-hidden style={styles.water}>
      {path ? (
        <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`}>
          <Path
            d={path}
            fill="none"
            stroke={track}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <AppIcon name="map-marker-outline" color="secondary" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ name, colors, scale }) => ({
  water: {
    width: 68 * scale,
    height: 68 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: CHART_PALETTES[name].water,
  },
}));
