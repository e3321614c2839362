import { useCallback } from 'react';

import { useApp } from './useApp';
import { useInView } from './useInView';

/** Keeps the display on while this screen is visible. */
export function useScreenAwake(tag: string): void {
  const { display } = useApp().adapters;
  useInView(useCallback(() => display.keepAwake(tag), [display, tag]));
}
