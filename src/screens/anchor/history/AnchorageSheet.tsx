import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { Sheet } from '../../../components/dialogs/Sheet';
import type { AnchorageSummary } from '../../../domain/anchor/anchorage';
import { useApp } from '../../../hooks/useApp';
import { formatDateTime } from '../../../presentation/dates';
import { AnchorageDetail } from './AnchorageDetail';
import { QueryPlaceholder } from './QueryPlaceholder';
import { useHistoryQuery } from './useHistoryQuery';

interface Props {
  summary: AnchorageSummary;
  onBack: () => void;
  onClose: () => void;
}

/** One past anchorage. */
export function AnchorageSheet({ summary: { id, startedAtMs }, onBack, onClose }: Props) {
  const { t } = useTranslation();
  const { adapters, services } = useApp();
  const { anchorHistory, notify } = services;
  const query = useHistoryQuery(
    useCallback(() => anchorHistory.readAnchorage(id), [anchorHistory, id]),
  );
  const [isAsking, setAsking] = useState(false);

  async function deleteAnchorage(): Promise<void> {
    onBack();
    try {
      await anchorHistory.removeAnchorage(id);
    } catch (error) {
      adapters.logger.logError('storage', 'remove anchorage', error);
      notify({ text: t('anchorHistory.delete.failed'), tone: 'warning' });
    }
  }

  if (isAsking) {
    return (
      <ConfirmSheet
        danger
        title={t('anchorHistory.delete.title')}
        body={t('anchorHistory.delete.body')}
        confirmLabel={t('anchorHistory.delete.label')}
        onConfirm={() => void deleteAnchorage()}
        onClose={() => setAsking(false)}
      />
    );
  }
  const actions = (
    <>
      <Button
        grow
        kind="caution"
        label={t('anchorHistory.delete.label')}
        onPress={() => setAsking(true)}
      />
      <Button grow label={t('common.back')} onPress={onBack} />
    </>
  );
  return (
    <Sheet title={formatDateTime(startedAtMs)} onClose={onClose} actions={actions}>
      {query.status === 'ready' ? (
        <AnchorageDetail anchorage={query.value} />
      ) : (
        <QueryPlaceholder {...query} />
      )}
    </Sheet>
  );
}
