import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { CallLine } from '../../presentation/maydayCall';
import { makeStyles, radius, space } from '../../theme';

const TEXT_PROPS = {
  speech: { kind: 'title', maxFontSizeMultiplier: 1.5 },
  warning: { kind: 'title', color: 'warning', maxFontSizeMultiplier: 1.5 },
  // A coordinate already fills a small phone's width, and must not wrap.
  coordinate: { kind: 'digits', allowFontScaling: false },
  spelling: { kind: 'body', color: 'secondary', maxFontSizeMultiplier: 1.5 },
} as const;

/** The words to say. A paragraph with a position is framed, to be found again at a glance. */
export function CallScript({ paragraphs }: { paragraphs: CallLine[][] }) {
  const styles = useStyles();
  return (
    <View testID="mayday-call" style={styles.script}>
      {paragraphs.map((lines, paragraphIndex) => (
        <View
          key={paragraphIndex}
          style={lines.some(({ kind }) => kind === 'coordinate') && styles.framed}
        >
          {lines.map(({ kind, text }, lineIndex) => (
            <AppText
              key={lineIndex}
              {...TEXT_PROPS[kind]}
              accessibilityLanguage="en"
              style={styles[kind]}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => {
  const speech = { fontSize: 22 * scale, lineHeight: 28 * scale };
  return {
    script: { gap: space.md },
    framed: {
      padding: space.sm,
      borderWidth: 1,
      borderColor: colors.danger,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    speech,
    warning: speech,
    coordinate: { fontSize: 28 * scale, lineHeight: 38 * scale },
    spelling: { fontStyle: 'italic' },
  };
});
