import type { ComponentProps } from 'react';
import type { ExtractState } from 'zustand/vanilla';

import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import type { Stores } from '../store';

interface Props<Name extends keyof Stores> extends Omit<ComponentProps<typeof Reading>, 'digits'> {
  store: Name;
  selectDigits(state: ExtractState<Stores[Name]>): string;
}

/** A reading that follows a store. It renders without its card, and only when its digits change. */
export function LiveReading<Name extends keyof Stores>({
  store,
  selectDigits,
  ...readingProps
}: Props<Name>) {
  return <Reading {...readingProps} digits={useAppStore(store, selectDigits)} />;
}
