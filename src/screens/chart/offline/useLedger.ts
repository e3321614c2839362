import { useMemo } from 'react';

import { BYTES_PER_MB } from '../../../domain/chartCache/ledger';
import { pinnedBytes } from '../../../domain/chartCache/pins';
import { useAppStore } from '../../../hooks/useAppStore';

/** What is saved and kept, against the limit. */
export function useLedger() {
  const packs = useAppStore('chartCache', (cache) => cache.packs);
  const pins = useAppStore('chartCache', (cache) => cache.pins);
  const limitBytes = useAppStore('settings', (settings) => settings.cacheLimitMb * BYTES_PER_MB);
  const keptBytes = useMemo(() => pinnedBytes({ packs, pins }), [packs, pins]);
  return { packs, pins, limitBytes, keptBytes, full: keptBytes >= limitBytes };
}
