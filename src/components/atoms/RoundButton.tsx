import { makeStyles, radius } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** With its own background, to float over a chart. */
  raised?: boolean;
  /** Filled, for a mode that is on. */
  active?: boolean;
  disabled?: boolean;
  /** Every tap counts, however quick. */
  repeatable?: boolean;
  testID?: string;
}

export function RoundButton({ icon, label, raised, active, ...pressableProps }: Props) {
  const styles = useStyles();
  return (
    <AppPressable
      {...pressableProps}
      aria-label={label}
      style={[styles.round, raised && styles.raised, active && styles.active]}
    >
      <AppIcon name={icon} size={24} color={active ? 'onPrimary' : 'text'} />
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  round: { width: target, height: target, alignItems: 'center', borderRadius: radius.pill },
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  active: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
