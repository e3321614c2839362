import type { Alert, AlertKind } from '../../domain/alert';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';
import { getAlertDefinition, getAlertText, type AlertText } from './alertTable';

/**
 * Keeps the toast and the `news` notification of one kind of alert in step with the alarm store.
 * Starting it removes a notification of that kind left by an earlier process.
 */
export function startWarningPresenter(context: FeatureContext, kind: AlertKind): void {
  const { adapters, stores, notify, withdrawNotice, subscribeToSelector } = context;
  const { notifications } = adapters;
  const { screen, notification, tone = 'warning' } = getAlertDefinition(kind);
  if (screen !== 'toast' && notification !== 'news') return;
  const sendCommand = createLatestCommandQueue(context, `update ${kind} notification`);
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

  function presentAlert(alert: Alert | undefined): void {
    const text = alert ? getAlertText(alert) : null;
    if (screen === 'toast') updateToast(text);
    if (notification === 'news') updateNotification(text);
    previousText = text;
  }

  subscribeToSelector(
    stores.alarm,
    ({ activeAlerts }) => activeAlerts.find((alert) => alert.kind === kind),
    presentAlert,
  );
}
