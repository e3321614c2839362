import { t } from '../i18n';
import type { ServiceContext } from './serviceContext';

/** Copies or shares a position's text, and tells the user if that fails. */
export function createPositionSharing({ adapters, logger, notify }: ServiceContext) {
  return {
    async copyPosition(text: string): Promise<void> {
      try {
        await adapters.textShare.copyText(text);
        notify({ text: t('mayday.copied'), tone: 'good' });
      } catch (error) {
        logger.logError('device', 'copy position', error);
        notify({ text: t('mayday.copyFailed'), tone: 'warning' });
      }
    },

    async sharePosition(text: string): Promise<void> {
      try {
        await adapters.textShare.shareText(text);
      } catch (error) {
        logger.logError('device', 'share position', error);
        notify({ text: t('mayday.shareFailed'), tone: 'warning' });
      }
    },
  };
}
