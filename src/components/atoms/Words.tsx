import { Text, type TextProps, type TextStyle } from 'react-native';

import { DIGIT_FONT, makeStyles, useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';

interface Props extends TextProps {
  /** `label` is the small upper-case one; `digits` is the fixed-width face. */
  kind?: keyof ReturnType<typeof useStyles>;
  color?: ColorRole;
  center?: boolean;
}

/** All text in the app. */
export function Words({ kind = 'body', color, center, style, ...text }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const role = color ?? (kind === 'label' || kind === 'caption' ? 'secondary' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[kind], { color: colors[role] }, center && { textAlign: 'center' }, style]}
    />
  );
}

const useStyles = makeStyles(({ scale }) => {
  const sized = (size: number, line: number, rest?: TextStyle): TextStyle => ({
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(line * scale),
    ...rest,
  });
  return {
    headline: sized(28, 34, { fontWeight: '800' }),
    title: sized(18, 24, { fontWeight: '700' }),
    strong: sized(16, 22, { fontWeight: '600' }),
    body: sized(16, 22),
    small: sized(14, 18, { fontWeight: '600' }),
    caption: sized(13, 18),
    label: sized(12, 16, { fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' }),
    digits: {
      fontFamily: DIGIT_FONT,
      fontSize: 16 * scale,
      fontVariant: ['no-contextual'],
      includeFontPadding: false,
    },
  };
});
