import { useMemo, useState } from 'react';

import { StatusChip } from '../../../components/molecules/StatusChip';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { totalsText } from './cacheWords';
import { OfflineSheet } from './OfflineSheet';
import { useViewState, VIEW_LOOKS } from './useViewState';

/** The count and size of the saved tiles, and whether this view is among them. */
export function CacheStatus({ view }: { view: ViewedArea }) {
  const packs = useAppStore('chartCache', (cache) => cache.packs);
  const totals = useMemo(() => totalsText(packs), [packs]);
  const state = useViewState(view);
  // The sheet holds on to its view, since the chart behind it may be following the boat.
  const [opened, setOpened] = useState<ViewedArea | null>(null);
  const sheet = useMemo(
    () => opened && <OfflineSheet view={opened} onClose={() => setOpened(null)} />,
    [opened],
  );
  return (
    <>
      <StatusChip
        {...VIEW_LOOKS[state]}
        text={totals}
        label={t('offline.statusLabel', { totals, state: t(`offline.view.${state}`) })}
        onPress={() => setOpened(view)}
      />
      {sheet}
    </>
  );
}
