import { t } from '../../i18n';
import type { SharePort } from '../../ports/share';
import { isAnchorAlarm } from '../alarm/alertTable';
import type { ServiceContext } from '../serviceContext';

type Offer = (share: SharePort) => Promise<void>;

/** Returns a function that opens the system's sheet, or offers to where it would be in the way. */
export function createShareSheet({ adapters, stores, logger, notify }: ServiceContext) {
  return (offer: Offer): void => {
    const openSheet = () =>
      void offer(adapters.share).catch((error: unknown) => {
        logger.logError('tracks', 'open share sheet', error);
        notify({ text: t('tracks.errors.notShared'), tone: 'warning' });
      });
    // The sheet would cover an emergency that began during a long export.
    const isEmergency =
      stores.mob.getState().showing === 'screen' ||
      stores.alarm.getState().activeAlerts.some(isAnchorAlarm);
    if (stores.device.getState().foreground && !isEmergency) openSheet();
    else notify({ text: t('tracks.ready'), action: { label: t('tracks.share'), run: openSheet } });
  };
}
