import type { StyleProp, ViewStyle } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TEXT_COLORS = {
  primary: 'onPrimary',
  danger: 'onDanger',
  plain: 'text',
  caution: 'danger',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `caution` is an outlined `danger`, for a step that will still ask. */
  kind?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ label, kind = 'plain', icon, grow, style, ...pressableProps }: Props) {
  const styles = useStyles();
  return (
    <AppPressable
      {...pressableProps}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      {icon && <AppIcon name={icon} size={20} color={TEXT_COLORS[kind]} />}
      <AppText
        kind="strong"
        color={TEXT_COLORS[kind]}
        center
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  grow: { flex: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  caution: { backgroundColor: colors.surface, borderColor: colors.danger },
}));
