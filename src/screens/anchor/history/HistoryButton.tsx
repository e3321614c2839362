import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import type { AnchorageSummary } from '../../../domain/anchor/anchorage';
import { isWatching } from '../../../domain/anchor/watch';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatDateTime } from '../../../presentation/dates';
import { formatDuration } from '../../../presentation/time';
import { AnchorageDetail } from './AnchorageDetail';
import { AnchorageSheet } from './AnchorageSheet';
import { CurrentAnchorage } from './CurrentAnchorage';
import { QueryPlaceholder } from './QueryPlaceholder';
import { useHistoryQuery } from './useHistoryQuery';

function AnchorageList({ onOpen }: { onOpen: (summary: AnchorageSummary) => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const query = useHistoryQuery(useApp().services.anchorHistory.listAnchorages);
  const summaries = useAppStore('anchorHistory', (history) => history.summaries);
  if (!summaries) return <QueryPlaceholder {...query} />;
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('anchorHistory.empty.title')}
        body={t('anchorHistory.empty.body')}
      />
    );
  }
  return (
    <Group>
      {summaries.map((summary) => (
        <GroupRow
          key={summary.id}
          icon={summary.alarmCount > 0 ? 'bell-ring-outline' : 'anchor'}
          title={formatDateTime(summary.startedAtMs)}
          hint={t('anchorHistory.row', {
            duration: formatDuration((summary.endedAtMs - summary.startedAtMs) / 1000),
            distance: formatDistance(summary.maxDistM).text,
            alarmCount: summary.alarmCount,
          })}
          onPress={() => onOpen(summary)}
        />
      ))}
    </Group>
  );
}

/** Opens the running watch's history if there is one, and otherwise the list of anchorages. */
export function HistoryButton() {
  const { t } = useTranslation();
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));
  const [page, setPage] = useState<'current' | 'list' | AnchorageSummary | null>(null);
  const closeSheet = () => setPage(null);
  const showList = () => setPage('list');

  return (
    <>
      <Button
        grow
        label={t('anchorHistory.open')}
        onPress={() => setPage(isArmed ? 'current' : 'list')}
      />
      {page === 'current' && (
        <Sheet
          title={t('anchorHistory.current')}
          onClose={closeSheet}
          actions={<Button grow label={t('anchorHistory.earlier')} onPress={showList} />}
        >
          <CurrentAnchorage view={AnchorageDetail} />
        </Sheet>
      )}
      {page === 'list' && (
        <Sheet title={t('anchorHistory.title')} onClose={closeSheet}>
          <AnchorageList onOpen={setPage} />
        </Sheet>
      )}
      {page && typeof page === 'object' && (
        <AnchorageSheet summary={page} onBack={showList} onClose={closeSheet} />
      )}
    </>
  );
}
