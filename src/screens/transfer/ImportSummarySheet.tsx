import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { formatDateTime } from '../../presentation/dates';
import type { ImportSummary } from '../../store/importStore';
import { NewItemList, SkippedItemList } from './ImportSummaryList';

interface Props {
  step: 'preview' | 'saving' | 'done';
  summary: ImportSummary;
  fileName: string | null;
}

const hasPositiveCount = (counts: Record<string, number>) =>
  Object.values(counts).some((count) => count > 0);

/** What a file holds: first as a question, then as the result. */
export function ImportSummarySheet({ step, summary, fileName }: Props) {
  const { t } = useTranslation();
  const { confirmImport, closeImport } = useApp().services.dataImport;
  const [includesSettings, setIncludesSettings] = useState(true);
  const { backupCreatedAt, changesSettings } = summary;
  const operation = backupCreatedAt ? 'restore' : 'import';
  const hasNewItems = hasPositiveCount(summary.newCounts);
  const hasChanges = hasNewItems || changesSettings;
  const isFinished = step === 'done' || !hasChanges;
  const hasSkippedItems = hasPositiveCount({ ...summary.duplicateCounts, ...summary.skipped });
  const title = t(hasChanges ? `transfer.${operation}.${step}` : 'transfer.import.nothingNew');
  const source = backupCreatedAt
    ? t('transfer.restore.madeAt', { time: formatDateTime(backupCreatedAt) })
    : fileName;

  const actions = isFinished ? (
    <Button key="done" grow kind="primary" label={t('common.done')} onPress={closeImport} />
  ) : (
    <>
      <Button grow label={t('common.cancel')} onPress={closeImport} />
      <Button
        grow
        kind="primary"
        label={t(`transfer.${operation}.confirm`)}
        disabled={step === 'saving' || !(hasNewItems || includesSettings)}
        onPress={() => void confirmImport({ includesSettings })}
      />
    </>
  );

  return (
    <Sheet title={title} onClose={closeImport} actions={actions}>
      {source ? <AppText kind="caption">{source}</AppText> : null}
      {step === 'done' && <SkippedItemList summary={summary} />}
      {hasChanges ? (
        <NewItemList
          summary={summary}
          title={step === 'done' && hasSkippedItems ? title : undefined}
        >
          {changesSettings && step === 'preview' && (
            <GroupRow
              title={t('transfer.restore.settings')}
              hint={t('transfer.restore.settingsHint')}
              checked={includesSettings}
              onPress={() => setIncludesSettings(!includesSettings)}
            />
          )}
          {changesSettings && step !== 'preview' && (
            <GroupRow title={t('transfer.restore.settings')} />
          )}
        </NewItemList>
      ) : (
        !hasPositiveCount(summary.duplicateCounts) && (
          <AppText>{t('transfer.import.noItems')}</AppText>
        )
      )}
      {step !== 'done' && <SkippedItemList summary={summary} />}
    </Sheet>
  );
}
