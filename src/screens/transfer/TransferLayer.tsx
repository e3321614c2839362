import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { formatImportFailure } from '../../presentation/importFailure';
import { ImportSummarySheet } from './ImportSummarySheet';
import { ProgressSheet } from './ProgressSheet';

function ImportSheet() {
  const { t } = useTranslation();
  const { closeImport, chooseFile } = useApp().services.dataImport;
  const { status, fileName } = useAppStore('dataImport', (state) => state);
  if (!status) return null;
  if (status.step === 'reading') {
    const title = t('transfer.import.reading');
    return <ProgressSheet title={title} progress={status.progress} onCancel={closeImport} />;
  }
  if (status.step !== 'failed') return <ImportSummarySheet {...status} fileName={fileName} />;

  return (
    <Sheet
      title={t('transfer.import.failed')}
      onClose={closeImport}
      actions={
        <Button grow label={t('transfer.import.chooseAnother')} onPress={() => void chooseFile()} />
      }
    >
      {fileName ? <AppText kind="caption">{fileName}</AppText> : null}
      <AppText role="alert">{formatImportFailure(status.failure)}</AppText>
    </Sheet>
  );
}

/** One track's export shows its progress on that track's screen instead. */
function ExportSheet() {
  const { t } = useTranslation();
  const { cancelExport } = useApp().services.dataExport;
  const exporting = useAppStore('tracks', (state) => state.exporting);
  if (exporting?.id !== 'gpx' && exporting?.id !== 'backup') return null;
  const title = t(exporting.id === 'gpx' ? 'transfer.export.progress' : 'transfer.backup.progress');
  return <ProgressSheet title={title} progress={exporting.progress} onCancel={cancelExport} />;
}

/** Imports and exports in progress. "Open with" can start one over any tab. */
export function TransferLayer() {
  const { openLaunchDocument } = useApp().services.dataImport;
  useEffect(() => void openLaunchDocument(), [openLaunchDocument]);
  return (
    <>
      <ExportSheet />
      <ImportSheet />
    </>
  );
}
