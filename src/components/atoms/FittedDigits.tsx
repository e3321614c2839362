import { View } from 'react-native';

import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, useTheme } from '../../theme';
import {
  DIGIT_ADVANCE,
  DIGIT_LINE_HEIGHT,
  getDigitTextWidth,
  MIN_SUFFIX_FONT_SIZE,
  SUFFIX_SCALE,
} from '../../theme/digitFont';
import { DigitText, type DigitTextProps } from './DigitText';

/** Some renderers round each character's width to a whole pixel. */
const ROUNDING_PX_PER_CHARACTER = 0.5;

export interface DigitsProps extends DigitTextProps {
  /** The width of the longest usual reading in figures, so that the size stays as values change. */
  chars?: number;
  /** The height taken where the parent has none to spare. */
  minHeight?: number;
}

function getMaxFontSize(widthPx: number, { digits, suffix = '', chars = 0 }: DigitsProps): number {
  const roundingPx = Math.max(chars, digits.length + suffix.length) * ROUNDING_PX_PER_CHARACTER;
  const availablePx = widthPx - roundingPx;
  const [digitsEm, suffixEm] = [getDigitTextWidth(digits), getDigitTextWidth(suffix)];
  return Math.min(
    availablePx / Math.max(chars * DIGIT_ADVANCE, digitsEm + suffixEm * SUFFIX_SCALE),
    (availablePx - suffixEm * MIN_SUFFIX_FONT_SIZE) / digitsEm,
  );
}

/** Right-aligned tabular digits, as large as the free space allows. */
export function FittedDigits({ chars, minHeight = 28, ...text }: DigitsProps) {
  const styles = useStyles();
  const minHeightPx = minHeight * useTheme().scale;
  const [box, onLayout] = useMeasured();
  const fontSize = Math.floor(
    box ? Math.min(box.height, getMaxFontSize(box.width, { ...text, chars })) : minHeightPx,
  );
  // The line's blank top and bottom overhang the box, which the digits then fill.
  const lineHeight = Math.ceil(fontSize * DIGIT_LINE_HEIGHT);
  return (
    <View onLayout={onLayout} style={[styles.box, { minHeight: minHeightPx }]}>
      <DigitText
        {...text}
        fontSize={fontSize}
        style={[styles.digits, { lineHeight, height: lineHeight }]}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  box: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  digits: { position: 'absolute', left: 0, right: 0, textAlign: 'right', pointerEvents: 'none' },
}));
