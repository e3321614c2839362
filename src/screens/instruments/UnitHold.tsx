import { useContext, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DoubleTapGuardContext } from '../../components/doubleTapGuard';
import { SPEED_UNITS } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { getUnitSymbol } from '../../presentation/quantities';
import { makeStyles, radius } from '../../theme';

export interface UnitHoldProps {
  title: string;
  changes: 'speedUnit' | 'headingRef';
  onTap?: () => void;
}

/** Lies over a tile, and steps to the next unit when it is held. */
export function UnitHold({ title, changes, onTap }: UnitHoldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, services, stores } = useApp();
  const [held, setHeld] = useState(false);
  const guard = useContext(DoubleTapGuardContext);
  const controlId = useId();

  function nextUnit() {
    const settings = stores.settings.getState();
    if (changes === 'speedUnit') {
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

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .maxDistance(24)
    .onBegin(() => setHeld(true))
    .onStart(nextUnit)
    .onFinalize(() => setHeld(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ absoluteX: pageX, absoluteY: pageY }) => {
      if (!guard || guard.acceptPress({ controlId, pageX, pageY })) onTap?.();
    });

  return (
    <GestureDetector gesture={onTap ? Gesture.Exclusive(hold, tap) : hold} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('instruments.changeUnit', { title })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={nextUnit}
        style={[styles.area, held && styles.held]}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  area: { position: 'absolute', inset: 0, borderRadius: radius.card },
  held: { borderWidth: 2, borderColor: colors.primary },
}));
