import { version } from '../../../package.json';
import { t } from '../../i18n';
import type { FeatureContext } from '../featureContext';
import { startContinuityMonitor } from './continuityMonitor';
import { startStateLogging } from './stateLogging';

/** Records whether the app ran without a break, and offers the log to the share sheet. */
export function createDiagnostics(context: FeatureContext) {
  const { adapters, stores, logger, notify, subscribeToSelector } = context;
  const startedAtMs = adapters.clock.nowMs();
  // Read before this process writes its first entry.
  const previousEntryTimeMs = logger
    .readLastWrittenTimeMs()
    .catch(logger.createErrorHandler('storage', 'read log'));
  let isSharing = false;
  logger.logEvent('app', 'started', { version });

  async function offerLogFile(): Promise<void> {
    logger.logEvent('app', 'log shared', { version });
    const file = await logger.prepareFile();
    if (!file) return notify({ text: t('diagnostics.share.noFile'), tone: 'warning' });
    await adapters.share.offerFile(file.path, 'text/plain');
    // After the sheet has closed, since it would cover the toast.
    if (!file.isComplete) notify({ text: t('diagnostics.share.incomplete'), tone: 'warning' });
  }

  return {
    async shareLog(): Promise<void> {
      if (isSharing) return;
      isSharing = true;
      try {
        await offerLogFile();
      } catch (error) {
        logger.logError('app', 'share log', error);
        notify({ text: t('diagnostics.share.failed'), tone: 'warning' });
      }
      isSharing = false;
    },

    /** Call once all services have started. */
    async logStartupResult(): Promise<void> {
      const resumedTasks = stores.backgroundTasks.getState().activeTasks.join();
      const timeMs = await previousEntryTimeMs;
      const maxDowntimeS = timeMs ? Math.round((startedAtMs - timeMs) / 1000) : null;
      logger.logEvent('app', 'ready', { resumedTasks, maxDowntimeS });
      await logger.flush();
    },

    start(): void {
      startStateLogging(context);
      startContinuityMonitor(context);
      // In the background the process may be suspended before the next periodic flush.
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        (foreground) => foreground || void logger.flush(),
      );
    },
  };
}
