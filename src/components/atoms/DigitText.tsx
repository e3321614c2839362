import { Text, type StyleProp, type TextStyle } from 'react-native';

import { getSuffixFontSize } from '../../theme/digitFont';
import type { ColorRole } from '../../theme/palettes';
import { AppText } from './AppText';

export interface DigitTextProps {
  digits: string;
  /** Follows the digits in a smaller size: the M of `326°M`. */
  suffix?: string;
  color?: ColorRole;
  /** Identifies the digits without their suffix. */
  testID?: string;
}

interface Props extends DigitTextProps {
  fontSize: number;
  style?: StyleProp<TextStyle>;
}

/** One reading in the digit font, at exactly `fontSize`. */
export function DigitText({ digits, suffix, color, testID, fontSize, style }: Props) {
  const textProps = { kind: 'digits', color, allowFontScaling: false } as const;
  if (!suffix) {
    return (
      <AppText {...textProps} testID={testID} style={[style, { fontSize }]}>
        {digits}
      </AppText>
    );
  }
  return (
    <AppText {...textProps} style={[style, { fontSize }]}>
      <AppText {...textProps} testID={testID} style={{ fontSize }}>
        {digits}
      </AppText>
      <Text style={{ fontSize: getSuffixFontSize(fontSize) }}>{suffix}</Text>
    </AppText>
  );
}
