import type { AlertKind } from '../../domain/alert';
import { onLanguageChange } from '../../i18n';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';
import { getAlertDefinition, getAlertText, type AlertText } from './alertTable';

/**
 * Keeps the toast and the `news` notification of one kind of alert in step with the alarm store.
 * Starting it removes a notification of that kind left by an earlier process.
 */
export function startWarningPresenter(context: FeatureContext, kind: AlertKind): void {
  const { adapters, stores, notify, withdrawNotice, subscribeToSelector, addCleanup } = context;
  const { notifications } = adapters;
  const { screen, notification, tone = 'warning' } = getAlertDefinition(kind);
  if (screen !== 'toast' && notification !== 'news') return;
  const sendCommand = createLatestCommandQueue(context, `update ${kind} notification`);
  const findAlert = () => stores.alarm.getState().activeAlerts.find((alert) => alert.kind === kind);
  let previousText: AlertText | null = null;

  function updateToast(text: AlertText | null): void {
    const isNew = previousText === null;
    const wasWaiting = previousText !== null && withdrawNotice(previousText.title);
    if (text && (isNew || wasWaiting)) notify({ text: text.title, tone });
  }

  function updateNotification(text: AlertText | null): void {
    const isSilent = previousText !== null;
    if (text) sendCommand(() => notifications.show({ ...text, id: kind, kind: 'news', isSilent }));
    else sendCommand(() => notifications.cancel(kind));
  }

  function presentAlert(): void {
    const alert = findAlert();
    const text = alert ? getAlertText(alert) : null;
    if (screen === 'toast') updateToast(text);
    if (notification === 'news') updateNotification(text);
    previousText = text;
  }

  subscribeToSelector(stores.alarm, findAlert, presentAlert);
  addCleanup(onLanguageChange(() => previousText && presentAlert()));
}
