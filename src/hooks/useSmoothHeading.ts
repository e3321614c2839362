import { useCallback } from 'react';
import { cancelAnimation, ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { magneticFromTrue, trueFromMagnetic, turnDeg, type NorthRef } from '../domain/angles';
import type { PositionState } from '../store/positionStore';
import { useApp } from './useApp';
import { useAppStore } from './useAppStore';
import { useInView } from './useInView';
import { useMotion } from './useMotion';

/** A card in fluid: it settles without a swing. Without it there would be more motion, not less. */
const DAMPING = { mass: 1, stiffness: 40, damping: 12, reduceMotion: ReduceMotion.Never };

export const liveCogDeg = ({ fix, live }: PositionState) => (live && fix ? fix.cogDeg : null);

/** What `useSmoothHeading` follows. While this is null its heading is old, and must not be shown. */
export function useHeadingSource(): 'compass' | 'cog' | null {
  const hasHeading = useAppStore('attitude', (attitude) => attitude.hdgMagDeg !== null);
  const noCompass = useAppStore('attitude', (attitude) => attitude.noCompass);
  const hasCog = useAppStore('position', (position) => liveCogDeg(position) !== null);
  if (hasHeading) return 'compass';
  return noCompass && hasCog ? 'cog' : null;
}

/**
 * Heading and heel as damped shared values, which move without a React render. It runs the sensors
 * while its screen is on show, and follows COG on a phone with no compass.
 *
 * `bow` is the boat's heading; `facing` is where "up" on the display leads, in a mount or in the
 * hand. The heading takes the short way through 000, so it runs on past 0 and 360.
 */
export function useSmoothHeading(of: 'bow' | 'facing', ref: NorthRef) {
  const { services, stores } = useApp();
  const headingDeg = useSharedValue(0);
  const heelDeg = useSharedValue(0);

  const follow = useCallback(() => {
    let targetDeg: number | null = null;
    const variationDeg = () => stores.attitude.getState().variationDeg ?? 0;

    function turnTo(magDeg: number | null): void {
      if (magDeg === null) return;
      const deg = ref === 'true' ? trueFromMagnetic(magDeg, variationDeg()) : magDeg;
      if (targetDeg === null) headingDeg.set((targetDeg = deg));
      else headingDeg.set(withSpring((targetDeg += turnDeg(targetDeg, deg)), DAMPING));
    }

    function turnToCog(): void {
      const cogDeg = liveCogDeg(stores.position.getState());
      if (cogDeg !== null && stores.attitude.getState().noCompass)
        turnTo(magneticFromTrue(cogDeg, variationDeg()));
    }

    turnTo(stores.attitude.getState().hdgMagDeg);
    turnToCog();
    const subscriptions = [
      stores.position.subscribe(turnToCog),
      stores.attitude.subscribe(turnToCog),
      services.attitude.onAttitude((reading) => {
        turnTo(of === 'bow' ? reading.hdgMagDeg : reading.facingMagDeg);
        heelDeg.set(withSpring(reading.heelDeg, DAMPING));
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelAnimation(headingDeg);
      cancelAnimation(heelDeg);
    };
  }, [services, stores, of, ref, headingDeg, heelDeg]);

  useMotion('smooth');
  useInView(follow);
  return { headingDeg, heelDeg };
}
