import { createContext, useContext, type ComponentProps } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppPressable } from '../atoms/AppPressable';
import { AppText } from '../atoms/AppText';

/** True where width is short, so that a chip puts its icon and name above its text. */
export const StackedChipContext = createContext(false);

interface Props {
  icon: IconName;
  /** An abbreviation that says what `text` measures, such as "REC". */
  name?: string;
  /** At most about ten characters: three chips share a small phone's width. */
  text: string;
  /** For screen readers. */
  label: string;
  /** `danger` is filled; the others are outlined. */
  tone: 'primary' | 'good' | 'warning' | 'danger';
  onPress: () => void;
}

/** Shows the status of something that is running, and opens its screen. */
export function StatusChip({ icon, name, text, label, tone, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useContext(StackedChipContext);
  const color = tone === 'danger' ? 'onDanger' : tone;
  const textProps = {
    kind: 'small',
    color,
    numberOfLines: 1,
    maxFontSizeMultiplier: isStacked ? 1 : 1.2,
    style: [styles.text, isStacked && styles.stackedText],
  } satisfies ComponentProps<typeof AppText>;

  return (
    <AppPressable aria-label={label} testID="status-chip" onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          isStacked ? styles.stacked : styles.inline,
          { borderColor: colors[tone] },
          tone === 'danger' && styles.filled,
        ]}
      >
        <View style={styles.heading}>
          <AppIcon name={icon} size={isStacked ? 14 : 16} color={color} />
          {name ? <AppText {...textProps}>{name}</AppText> : null}
        </View>
        <AppText {...textProps} adjustsFontSizeToFit>
          {text}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  target: { flexShrink: 1, paddingHorizontal: space.xs / 2 },
  chip: {
    height: 36 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
  inline: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  stacked: { paddingHorizontal: space.xs, borderRadius: radius.card },
  filled: { backgroundColor: colors.danger },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  stackedText: { fontSize: 13 * scale, lineHeight: 15 * scale },
}));
