import { onLanguageChange, t } from '../../i18n';
import { isOnWatch } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import type { ServiceContext } from '../serviceContext';

/** Returns a function that sounds an alarm for a feature, and shows it until it is acknowledged. */
export function createStartFailureAlarm<Feature>(
  context: ServiceContext,
  alarm: AlarmService,
  formatFeature: (feature: Feature) => string,
) {
  const { stores, notify, withdrawNotice, subscribeToSelector, addCleanup } = context;
  const failedFeatures = new Set<Feature>();
  /** Null unless the alarm is sounding. */
  let toastText: string | null = null;

  function replaceToast(text: string | null): void {
    const previousText = toastText;
    toastText = text;
    if (previousText) withdrawNotice(previousText);
    showToastIfMissing();
  }

  function acknowledgeAlarm(): void {
    alarm.clearAlert('start-failed');
    replaceToast(null);
  }

  /** The toast has the only button that ends the sound, so it returns whenever it times out. */
  function showToastIfMissing(): void {
    const isWaiting = stores.notice.getState().waiting.some(({ text }) => text === toastText);
    if (toastText === null || isWaiting) return;
    const action = { label: t('diagnostics.startFailed.silence'), run: acknowledgeAlarm };
    notify({ text: toastText, tone: 'warning', action });
  }

  function raiseAlarm(): void {
    if (failedFeatures.size === 0) return;
    const features = [...failedFeatures].map(formatFeature).join(', ');
    alarm.raiseAlert({ kind: 'start-failed', features });
    replaceToast(t('diagnostics.startFailed.criticalToast', { features }));
  }

  addCleanup(stores.notice.subscribe(showToastIfMissing));
  addCleanup(onLanguageChange(() => toastText !== null && raiseAlarm()));
  // A silenced failure is raised again when a watch starts, which may be hours later.
  subscribeToSelector(stores.backgroundTasks, isOnWatch, (isActive) => isActive && raiseAlarm());

  return (feature: Feature): void => {
    failedFeatures.add(feature);
    raiseAlarm();
  };
}
