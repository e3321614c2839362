import { memo } from 'react';
import { StyleSheet, Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { DIGIT_FONT, makeStyles, useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';
import { dimEmoji } from './dimEmoji';

interface Props extends TextProps {
  /** `label` is the small upper-case one; `digits` has tabular figures. */
  kind?: keyof ReturnType<typeof useStyles>;
  color?: ColorRole;
  center?: boolean;
}

function scaleFont(style: StyleProp<TextStyle>, multiplier: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

/** All text in the app. It grows with the system's text size, but never shrinks with it. */
export const AppText = memo(function AppText({
  kind = 'body',
  color,
  center,
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  children,
  ...text
}: Props) {
  const styles = useStyles();
  const { name: themeName, colors, fontScale } = useTheme();
  const role = color ?? (kind === 'label' || kind === 'caption' ? 'secondary' : 'text');
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  return (
    <Text
      {...text}
      allowFontScaling={false}
      style={[
        styles[kind],
        { color: colors[role] },
        center && { textAlign: 'center' },
        style,
        multiplier > 1 && scaleFont([styles[kind], style], multiplier),
      ]}
    >
      {themeName === 'red' && typeof children === 'string' ? dimEmoji(children) : children}
    </Text>
  );
});

const useStyles = makeStyles(({ scale }) => {
  const createTextStyle = (size: number, line: number, rest?: TextStyle): TextStyle => ({
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(line * scale),
    ...rest,
  });
  return {
    headline: createTextStyle(28, 34, { fontWeight: '800' }),
    title: createTextStyle(18, 24, { fontWeight: '700' }),
    strong: createTextStyle(16, 22, { fontWeight: '600' }),
    body: createTextStyle(16, 22),
    small: createTextStyle(14, 18, { fontWeight: '600' }),
    caption: createTextStyle(13, 18),
    label: createTextStyle(12, 16, {
      fontWeight: '600',
      letterSpacing: 0.5,
      textTransform: 'uppercase',
    }),
    digits: {
      fontFamily: DIGIT_FONT,
      fontSize: 16 * scale,
      includeFontPadding: false,
    },
  };
});
