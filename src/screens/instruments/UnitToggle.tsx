import { useContext, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DoubleTapGuardContext } from '../../components/doubleTapGuard';
import { SPEED_UNITS } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { getUnitSymbol } from '../../presentation/quantities';
import { makeStyles, radius } from '../../theme';

export interface UnitToggleProps {
  title: string;
  setting: 'speedUnit' | 'headingRef';
  onTap?: () => void;
}

/** An overlay on a tile that selects the next unit on a long press. */
export function UnitToggle({ title, setting, onTap }: UnitToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, services, stores } = useApp();
  const [isPressed, setPressed] = useState(false);
  const guard = useContext(DoubleTapGuardContext);
  const controlId = useId();

  function selectNextUnit() {
    const settings = stores.settings.getState();
    if (setting === 'speedUnit') {
      const speedUnit = SPEED_UNITS[SPEED_UNITS.indexOf(settings.speedUnit) + 1] ?? SPEED_UNITS[0];
      services.settings.change({ speedUnit });
      services.notify({ text: t('instruments.nowSpeed', { unit: getUnitSymbol(speedUnit) }) });
    } else {
      const headingRef = settings.headingRef === 'true' ? 'magnetic' : 'true';
      services.settings.change({ headingRef });
      services.notify({ text: t(`instruments.nowNorth.${headingRef}`) });
    }
    adapters.haptics.tap();
  }

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .maxDistance(24)
    .onBegin(() => setPressed(true))
    .onStart(selectNextUnit)
    .onFinalize(() => setPressed(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ absoluteX: pageX, absoluteY: pageY }) => {
      if (!guard || guard.acceptPress({ controlId, pageX, pageY })) onTap?.();
    });

  return (
    <GestureDetector
      gesture={onTap ? Gesture.Exclusive(longPress, tap) : longPress}
      touchAction="pan-y"
    >
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('instruments.changeUnit', { title })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={selectNextUnit}
        style={[styles.area, isPressed && styles.pressed]}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  area: { position: 'absolute', inset: 0, borderRadius: radius.card },
  pressed: { borderWidth: 2, borderColor: colors.primary },
}));
