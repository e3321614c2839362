import { ImportError, type ImportErrorCode } from '../../domain/importError';
import { t } from '../../i18n';
import type { DocumentReference } from '../../ports/documents';
import type { ImportStatus } from '../../store/importStore';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';
import type { DataServices } from './dataServices';
import { summarizeBatch, type ImportBatch } from './importBatch';
import { createImportTransaction } from './importTransaction';
import { readDocument } from './readDocument';
import { createStagingWriter, removeStagedFiles } from './stagingArea';

const RETRY_INTERVAL_MS = 10_000;

interface ImportJob {
  document: DocumentReference;
  /** Set while the preview waits for the user. */
  batch: ImportBatch | null;
}

/** Imports a GPX file or restores a backup: it reads, shows a preview, then saves on request. */
export function createDataImport(context: ServiceContext, services: DataServices) {
  const { adapters, stores, logger, notify, isStopped, addCleanup } = context;
  const { documents, files, clock } = adapters;
  const { getState, setState } = stores.dataImport;
  const transaction = createImportTransaction(context, services);
  /** There is one staging area and one open document, so tasks run one at a time. */
  const taskQueue = createSerialQueue();
  /** Any other job has been cancelled. */
  let currentJob: ImportJob | null = null;

  function enqueueTask(operation: string, task: () => Promise<void>): Promise<void> {
    return taskQueue.add(async () => {
      if (!isStopped()) await task().catch(logger.createErrorHandler('storage', operation));
    });
  }

  function enqueueCleanup(): Promise<void> {
    return enqueueTask('clean up import', async () => {
      if (!currentJob?.batch) await removeStagedFiles(files);
      await documents.closeDocument();
    });
  }

  function notifyInterrupted(): void {
    notify({ text: t('transfer.import.interrupted'), tone: 'warning' });
  }

  function throwIfCancelled(job: ImportJob): void {
    if (job !== currentJob || isStopped()) throw new Error('The import was cancelled');
  }

  /** Shows the failure of `step`, unless its job was cancelled, and removes what it leaves. */
  async function runStep(job: ImportJob, errorCode: ImportErrorCode, step: () => Promise<void>) {
    void enqueueTask('import file', async () => {
      try {
        await step();
      } catch (error) {
        if (job !== currentJob || isStopped()) return;
        const failure = error instanceof ImportError ? error.failure : { code: errorCode };
        setState({ status: { step: 'failed', failure } });
        logger.logEvent('storage', 'import refused', { reason: failure.code });
        const isFileFault = error instanceof ImportError && failure.code !== 'writeFailed';
        if (!isFileFault) throw error;
      }
    });
    await enqueueCleanup();
  }

  function showProgress(progress: number): void {
    const { status } = getState();
    if (status?.step === 'reading' && progress - status.progress >= 0.01) {
      setState({ status: { step: 'reading', progress } });
    }
  }

  async function openDocument(document: DocumentReference | null): Promise<void> {
    if (!document) return;
    // iOS can report a launch document twice, and it has been moved by the first report.
    const isFinished = ['done', 'failed'].includes(getState().status?.step ?? '');
    if (document.uri === currentJob?.document.uri && !isFinished) return;

    const job: ImportJob = { document, batch: null };
    currentJob = job;
    setState({ status: { step: 'reading', progress: 0 }, fileName: document.name });
    await runStep(job, 'unreadable', async () => {
      await removeStagedFiles(files);
      const importContext = {
        ...context,
        services,
        staging: createStagingWriter(files),
        throwIfCancelled: () => throwIfCancelled(job),
      };
      const batch = await readDocument(importContext, document, showProgress);
      throwIfCancelled(job);
      job.batch = batch;
      setState({ status: { step: 'preview', summary: summarizeBatch(batch) } });
    });
  }

  function showUnreadable(error: unknown): void {
    logger.logError('storage', 'choose file', error);
    const status: ImportStatus = { step: 'failed', failure: { code: 'unreadable' } };
    if (!currentJob) setState({ status, fileName: null });
  }

  return {
    chooseFile: () => documents.pickDocument().then(openDocument, showUnreadable),

    /** Call it whenever the screen is created: on Android the process can outlive several. */
    openLaunchDocument: () =>
      documents
        .getLaunchDocument()
        .then(openDocument, logger.createErrorHandler('storage', 'get launch document')),

    /** Saves what the preview shows. */
    async confirmImport({ includesSettings = true } = {}): Promise<void> {
      const job = currentJob;
      if (!job?.batch || getState().status?.step !== 'preview') return;
      const batch = includesSettings ? job.batch : { ...job.batch, settings: {} };
      const summary = summarizeBatch(batch);
      setState({ status: { step: 'saving', summary } });
      await runStep(job, 'writeFailed', async () => {
        job.batch = null;
        try {
          await transaction.saveRollback();
          throwIfCancelled(job);
          await transaction.commitBatch(batch, () => throwIfCancelled(job));
        } catch (error) {
          // An alarm or a stray tap also closes the sheet, which then looks like success.
          if (job !== currentJob && !isStopped()) notifyInterrupted();
          throw error;
        }
        // A Cancel that came after the commit must not hide that the data was added.
        if (currentJob === job || !currentJob) setState({ status: { step: 'done', summary } });
      });
    },

    /** Cancels the import if it has not finished. */
    closeImport(): void {
      currentJob = null;
      setState({ status: null });
      void enqueueCleanup();
    },

    waitUntilIdle: () => taskQueue.onIdle(),

    start(): void {
      void enqueueTask('roll back interrupted import', async () => {
        if (await transaction.rollBackInterruptedImport()) notifyInterrupted();
      });
      void enqueueCleanup();
      addCleanup(documents.watchIncomingDocuments((document) => void openDocument(document)));
      addCleanup(
        clock.every(RETRY_INTERVAL_MS, () => {
          if (!transaction.hasUnsavedRollback()) return;
          void enqueueTask('roll back import', transaction.saveRollback);
        }),
      );
    },
  };
}
