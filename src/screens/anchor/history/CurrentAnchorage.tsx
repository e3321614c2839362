import type { ComponentType } from 'react';

import { SAMPLE_PERIOD_MS, type Anchorage } from '../../../domain/anchor/anchorage';
import { useApp } from '../../../hooks/useApp';
import { QueryPlaceholder } from './QueryPlaceholder';
import { useHistoryQuery } from './useHistoryQuery';

/** Shows the running watch in `view`, and keeps it current. */
export function CurrentAnchorage({
  view: AnchorageView,
}: {
  view: ComponentType<{ anchorage: Anchorage }>;
}) {
  const { anchorHistory } = useApp().services;
  const query = useHistoryQuery(anchorHistory.readCurrentAnchorage, SAMPLE_PERIOD_MS);
  return query.status === 'ready' ? (
    <AnchorageView anchorage={query.value} />
  ) : (
    <QueryPlaceholder {...query} />
  );
}
