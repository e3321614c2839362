import { useCallback } from 'react';
import { cancelAnimation, ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { magneticFromTrue, trueFromMagnetic, turnDeg, type NorthRef } from '../domain/angles';
import type { DirectionSource } from '../domain/attitude/headingQuality';
import { getLiveCogDeg } from '../store/positionSelectors';
import { useApp } from './useApp';
import { useInView } from './useInView';
import { useMotion } from './useMotion';

/** A spring that barely overshoots. It ignores Reduce Motion, since undamped values move more. */
const DAMPING = { mass: 1, stiffness: 40, damping: 12, reduceMotion: ReduceMotion.Never };

/**
 * The direction of `source`, and heel, as damped shared values, which move without a React render.
 * It runs the sensors while its screen is visible. With a null `source`, `headingDeg` is stale.
 *
 * `bow` is the boat's heading; `facing` is where "up" on the display leads, in a mount or in the
 * hand. The heading takes the short way through 000, so it runs on past 0 and 360.
 */
export function useSmoothHeading(
  axis: 'bow' | 'facing',
  northRef: NorthRef,
  source: DirectionSource,
) {
  const { services, stores } = useApp();
  const headingDeg = useSharedValue(0);
  const heelDeg = useSharedValue(0);

  const subscribeToSource = useCallback(() => {
    let targetDeg: number | null = null;
    const getVariationDeg = () => stores.attitude.getState().variationDeg ?? 0;

    function animateHeading(magDeg: number | null): void {
      if (magDeg === null) return;
      const deg = northRef === 'true' ? trueFromMagnetic(magDeg, getVariationDeg()) : magDeg;
      if (targetDeg === null) headingDeg.set((targetDeg = deg));
      else headingDeg.set(withSpring((targetDeg += turnDeg(targetDeg, deg)), DAMPING));
    }

    function followCog(): void {
      const cogDeg = getLiveCogDeg(stores.position.getState());
      if (source === 'cog' && cogDeg !== null)
        animateHeading(magneticFromTrue(cogDeg, getVariationDeg()));
    }

    if (source === 'compass') animateHeading(stores.attitude.getState().hdgMagDeg);
    followCog();
    const subscriptions = [
      stores.position.subscribe(followCog),
      stores.attitude.subscribe(followCog),
      services.attitude.onAttitude((reading) => {
        if (source === 'compass')
          animateHeading(axis === 'bow' ? reading.hdgMagDeg : reading.facingMagDeg);
        heelDeg.set(withSpring(reading.heelDeg, DAMPING));
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelAnimation(headingDeg);
      cancelAnimation(heelDeg);
    };
  }, [services, stores, axis, northRef, source, headingDeg, heelDeg]);

  useMotion('smooth');
  useInView(subscribeToSource);
  return { headingDeg, heelDeg };
}
