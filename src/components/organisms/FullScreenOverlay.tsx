import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useCovering } from '../../hooks/useCovering';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { makeStyles, useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';

interface Props {
  label: string;
  ground?: ColorRole;
  /** Android's back button does nothing without it. */
  onBack?: () => void;
  children: ReactNode;
}

/**
 * The whole screen, for MOB and alarms. The MOB button still floats over it, in
 * `theme.mobZone`, which lies `theme.tabBarHeight` above its bottom right corner.
 */
export function FullScreenOverlay({ label, ground = 'background', onBack, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useBackButton(onBack);
  useCovering();
  useScreenAwake(label);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      aria-label={label}
      style={[styles.overlay, { backgroundColor: colors[ground] }]}
    >
      <View
        style={[
          styles.safe,
          { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  overlay: { position: 'absolute', inset: 0 },
  safe: { flex: 1 },
}));
