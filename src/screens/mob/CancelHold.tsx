import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing } from 'react-native';

import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { useApp } from '../../hooks/useApp';
import { makeStyles, radius, space } from '../../theme';

const HOLD_MS = 2000;

/** Acts only when held, and fills a bar meanwhile. */
export function CancelHold({ onHeld }: { onHeld: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useApp().adapters;
  const [progress] = useState(() => new Animated.Value(0));

  // Not onLongPress, which gives up when a finger slides 10 px, as one does on a rolling boat.
  function startHold() {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({ finished }) => finished && completeHold());
  }

  function completeHold() {
    haptics.tap();
    onHeld();
  }

  return (
    <AppPressable
      onPressIn={startHold}
      onPressOut={() => progress.setValue(0)}
      accessibilityActions={[{ name: 'longpress', label: t('mob.cancel.label') }]}
      onAccessibilityAction={completeHold}
      style={styles.button}
    >
      <AppText kind="strong" maxFontSizeMultiplier={1.05}>
        {t('mob.cancel.label')}
      </AppText>
      <AppText kind="caption" allowFontScaling={false}>
        {t('mob.cancel.hint')}
      </AppText>
      <Animated.View style={[styles.bar, { transform: [{ scaleX: progress }] }]} />
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: space.sm,
    backgroundColor: colors.danger,
  },
}));
