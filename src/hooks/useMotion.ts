import { useCallback } from 'react';

import { useApp } from './useApp';
import { useInView } from './useInView';

/** Runs the motion sensors while this screen is on show. */
export function useMotion(pace: 'digits' | 'smooth'): void {
  const { attitude } = useApp().services;
  useInView(useCallback(() => attitude.hold(pace), [attitude, pace]));
}
