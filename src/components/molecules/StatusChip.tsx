import { View } from 'react-native';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { AppIcon, type IconName } from '../atoms/AppIcon';
import { AppPressable } from '../atoms/AppPressable';
import { AppText } from '../atoms/AppText';

interface Props {
  icon: IconName;
  /** About ten characters: three chips share a small phone's width. */
  text: string;
  /** For screen readers. */
  label: string;
  /** `danger` is filled; the others are outlined. */
  tone: 'primary' | 'good' | 'warning' | 'danger';
  onPress: () => void;
}

/** Tells of something that is running, and opens its screen. */
export function StatusChip({ icon, text, label, tone, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = tone === 'danger' ? 'onDanger' : tone;
  return (
    <AppPressable aria-label={label} onPress={onPress}>
      <View
        style={[styles.chip, { borderColor: colors[tone] }, tone === 'danger' && styles.filled]}
      >
        <AppIcon name={icon} size={16} color={ink} />
        <AppText kind="small" color={ink} maxFontSizeMultiplier={1.2} style={styles.text}>
          {text}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  chip: {
    height: target - space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.danger },
  text: { fontVariant: ['tabular-nums'] },
}));
