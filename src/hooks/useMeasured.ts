import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Frame } from '../theme/theme';

/** A view's size, null until it is laid out, and the `onLayout` that reports it. */
export function useMeasured() {
  const [size, setSize] = useState<Frame | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab may measure nothing; it keeps its size for when it returns.
    if (width === 0 && height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, onLayout] as const;
}
