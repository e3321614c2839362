import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { makeStyles, useTheme } from '../../theme';
import { COMPASS_COLORS } from '../../theme/compassColors';

const WIDTH = 28;

/** A foresight, a line and a notch along the phone's edge. */
export function SightLine() {
  const styles = useStyles();
  const { lubber } = COMPASS_COLORS[useTheme().name];
  return (
    <View aria-hidden style={styles.sight} testID="sight-line">
      <Svg width={WIDTH} height={28}>
        <Path d="M14,0L23,28L16,23V28H12V23L5,28Z" fill={lubber} />
      </Svg>
      <View style={styles.line} />
      <Svg width={WIDTH} height={28}>
        <Path d="M12,0H16V2L22,10V28L14,18L6,28V10L12,2Z" fill={lubber} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ name }) => ({
  sight: { width: WIDTH, alignItems: 'center' },
  line: { flex: 1, width: 4, marginVertical: -1, backgroundColor: COMPASS_COLORS[name].lubber },
}));
