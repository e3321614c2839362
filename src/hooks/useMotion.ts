import { useCallback } from 'react';

import { useApp } from './useApp';
import { useInView } from './useInView';

/** Runs the motion sensors while this screen is visible. */
export function useMotion(rate: 'digits' | 'smooth'): void {
  const { attitude } = useApp().services;
  useInView(useCallback(() => attitude.hold(rate), [attitude, rate]));
}
