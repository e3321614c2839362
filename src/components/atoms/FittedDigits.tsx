import { View } from 'react-native';

import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, useTheme } from '../../theme';
import { DIGIT_ADVANCE, DIGIT_LINE_HEIGHT, getDigitTextWidth } from '../../theme/digitFont';
import type { ColorRole } from '../../theme/palettes';
import { AppText } from './AppText';

/** Some renderers round each character's width to a whole pixel. */
const ROUNDING_PX_PER_CHARACTER = 0.5;

export interface DigitsProps {
  digits: string;
  /** The width of the longest usual reading in figures, so that the size stays as values change. */
  chars?: number;
  color?: ColorRole;
  /** The height taken where the parent has none to spare. */
  minHeight?: number;
  testID?: string;
}

function getMaxFontSize(widthPx: number, digits: string, chars: number): number {
  const roundingPx = Math.max(chars, digits.length) * ROUNDING_PX_PER_CHARACTER;
  return (widthPx - roundingPx) / Math.max(chars * DIGIT_ADVANCE, getDigitTextWidth(digits));
}

/** Right-aligned tabular digits, as large as the free space allows. */
export function FittedDigits({ digits, chars = 0, color, minHeight = 28, testID }: DigitsProps) {
  const styles = useStyles();
  const minHeightPx = minHeight * useTheme().scale;
  const [box, onLayout] = useMeasured();
  const fontSize = Math.floor(
    box ? Math.min(box.height, getMaxFontSize(box.width, digits, chars)) : minHeightPx,
  );
  // The line's blank top and bottom overhang the box, which the digits then fill.
  const lineHeight = Math.ceil(fontSize * DIGIT_LINE_HEIGHT);
  return (
    <View onLayout={onLayout} style={[styles.box, { minHeight: minHeightPx }]}>
      <AppText
        kind="digits"
        color={color}
        testID={testID}
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight, height: lineHeight }]}
      >
        {digits}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  box: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  digits: { position: 'absolute', left: 0, right: 0, textAlign: 'right', pointerEvents: 'none' },
}));
