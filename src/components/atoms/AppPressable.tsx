import { useContext, useId } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { makeStyles } from '../../theme';
import { DoubleTapGuardContext } from '../doubleTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Every tap counts, however quick: for steppers, zoom and MOB. */
  repeatable?: boolean;
}

/**
 * The base of every control: big enough for the hand in use, and visibly pressed. A double tap does
 * what one tap does, whatever the first tap has put under the finger.
 */
export function AppPressable({ style, onPress, repeatable, ...pressable }: Props) {
  const styles = useStyles();
  const guard = useContext(DoubleTapGuardContext);
  const controlId = useId();

  function handlePress(event?: GestureResponderEvent): void {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A press from a screen reader or a keyboard has no position.
    const isGuarded = guard && !repeatable && pageX !== undefined && pageY !== undefined;
    if (!isGuarded || guard.acceptPress({ controlId, pageX, pageY })) onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={onPress && handlePress}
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
