import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for the hand in use, and visibly pressed. */
export function AppPressable({ style, ...pressable }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ target }) => ({
  target: { minWidth: target, minHeight: target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
