import { useMemo } from 'react';

import { BYTES_PER_MB } from '../../../domain/chartCache/cacheIndex';
import { getPinnedBytes } from '../../../domain/chartCache/pins';
import { useAppStore } from '../../../hooks/useAppStore';

/** The saved packs and the pins. `isFull` means that pinned packs alone reach the limit. */
export function useCacheUsage() {
  const packs = useAppStore('chartCache', (cache) => cache.packs);
  const pins = useAppStore('chartCache', (cache) => cache.pins);
  const limitBytes = useAppStore('settings', (settings) => settings.cacheLimitMb * BYTES_PER_MB);
  const pinnedBytes = useMemo(() => getPinnedBytes({ packs, pins }), [packs, pins]);
  return { packs, pins, limitBytes, pinnedBytes, isFull: pinnedBytes >= limitBytes };
}
