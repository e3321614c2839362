import { View } from 'react-native';

import { makeStyles, radius, space } from '../../theme';

/** A bar that is filled to a share, from 0 to 1. */
export function Meter({ share, label }: { share: number; label: string }) {
  const styles = useStyles();
  const pct = Math.round(100 * Math.max(0, Math.min(1, share)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${pct}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));
