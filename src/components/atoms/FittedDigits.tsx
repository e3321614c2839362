import { View } from 'react-native';

import { useMeasured } from '../../hooks/useMeasured';
import { DIGIT_ADVANCE, makeStyles, useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';
import { AppText } from './AppText';

export interface DigitsProps {
  digits: string;
  /** The longest usual reading, so that the size holds still as the value changes. */
  chars?: number;
  color?: ColorRole;
  /** The height taken where the parent has none to spare. */
  minHeight?: number;
  testID?: string;
}

/** Right-aligned fixed-width digits, as large as the free space allows. */
export function FittedDigits({ digits, chars = 0, color, minHeight = 28, testID }: DigitsProps) {
  const styles = useStyles();
  const least = minHeight * useTheme().scale;
  const [box, onLayout] = useMeasured();
  const ems = Math.max(chars, digits.length) * DIGIT_ADVANCE;
  // Some renderers round each character's width up to a whole pixel.
  const size = Math.floor(box ? Math.min(box.height, box.width / ems - 0.9) : least);
  return (
    <View onLayout={onLayout} style={[styles.box, { minHeight: least }]}>
      <AppText
        kind="digits"
        color={color}
        testID={testID}
        allowFontScaling={false}
        style={[
          styles.digits,
          { fontSize: size, lineHeight: Math.ceil(size * LINE), height: Math.ceil(size * LINE) },
        ]}
      >
        {digits}
      </AppText>
    </View>
  );
}

/** The font's own line height. Its blank top and bottom overhang the box, which digits then fill. */
const LINE = 1.32;

const useStyles = makeStyles(() => ({
  box: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  digits: { position: 'absolute', left: 0, right: 0, textAlign: 'right', pointerEvents: 'none' },
}));
