import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { RED_EMOJI_COLOR } from '../../theme/palettes';

/** Captures a run of colour emoji, including keycaps and sequences joined by U+200D. */
const EMOJI_RUN =
  /((?:(?:\p{Emoji}\uFE0F\u20E3?|\p{Emoji_Presentation}|(?![©®™])\p{Extended_Pictographic})\u200D?)+)/u;

/** Makes each emoji in `text` translucent. Emoji ignore a text colour except for its alpha. */
export function dimEmoji(text: string): ReactNode {
  if (!EMOJI_RUN.test(text)) return text;
  // split() puts the captured runs at the odd indexes.
  return text.split(EMOJI_RUN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ color: RED_EMOJI_COLOR }}>
        {part}
      </Text>
    ),
  );
}
