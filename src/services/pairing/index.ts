import { isWatching } from '../../domain/anchor/watch';
import type { PublishResponse } from '../../domain/relay/wire';
import type { RelayFailure, RelayResponse } from '../../ports/relay';
import { getWatchStateKey } from '../../store/anchorStore';
import { hasWatcherJoined, isPaired } from '../../store/pairingStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createArmReminder } from '../watch/armReminder';
import { createForwarder } from './forwarder';
import { createUnpairRetryQueue } from './unpairRetryQueue';
import { createWatcherPresenceMonitor } from './watcherPresenceMonitor';

const MAX_CODE_ATTEMPTS = 3;
/** A provisional pairing ends this long after its code was last on screen. */
const PROVISIONAL_TIMEOUT_MS = 10 * 60_000;

/**
 * The boat's side of a pairing. It only reads the watch, so it cannot delay its alarm. A pairing
 * is provisional until the watch is armed or a watcher joins: it runs no background task or reminder.
 */
export function createPairing(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, ticker, backgroundTasks, subscribeToSelector, addCleanup, isStopped } =
    context;
  const { getState, setState } = stores.pairing;
  const presenceMonitor = createWatcherPresenceMonitor(context, alarm);
  const forwarder = createForwarder(context, handleResponse);
  const unpairQueue = createUnpairRetryQueue(context, alarm);
  const reminder = createArmReminder(context, alarm, 'boat', stores.pairing);
  let pendingRequest: Promise<RelayFailure | null> | null = null;
  let wasWatching = false;
  /** On `elapsedClock`. */
  let codeShownAtMs = context.elapsedClock.getElapsedMs();

  const isArmed = () => isWatching(stores.anchor.getState().watch);
  const isProvisional = () =>
    isPaired(getState()) && !hasWatcherJoined(getState()) && !isArmed() && !wasWatching;
  const updateReminder = () => reminder.updateReminder(hasWatcherJoined(getState()) && !isArmed());

  /** The timeout is checked here, since this response may be the first to tell of a watcher. */
  function handleResponse(response: RelayResponse<PublishResponse>): void {
    presenceMonitor.handleResponse(response);
    const unusedMs = context.elapsedClock.getElapsedMs() - codeShownAtMs;
    if (isProvisional() && unusedMs >= PROVISIONAL_TIMEOUT_MS) unpair();
    updateBackgroundTask();
  }

  function updateBackgroundTask(): void {
    const isEstablished = isPaired(getState()) && !isProvisional();
    backgroundTasks.setActive('pairing', isEstablished || unpairQueue.needsKeepAlive());
  }

  function handleTick(): void {
    forwarder.handleTick();
    unpairQueue.handleTick();
    presenceMonitor.updateWarning();
    updateReminder();
    updateBackgroundTask();
  }

  async function requestCode(remainingAttempts: number): Promise<RelayFailure | null> {
    const credentials = await adapters.relay.open();
    if (!credentials.ok) return credentials.failure;
    const firstResponse = await forwarder.publishMessage(credentials.value);
    if (!firstResponse.ok) {
      const isCodeInUse =
        firstResponse.failure === 'code-taken' || firstResponse.failure === 'ended';
      return isCodeInUse && remainingAttempts > 1
        ? requestCode(remainingAttempts - 1)
        : firstResponse.failure;
    }
    if (isStopped() || stores.anchor.getState().role !== 'boat') return null;
    setState({
      pairCode: credentials.value.code,
      secret: credentials.value.secret,
      status: 'waiting',
    });
    // The state may have changed while the first message was on its way.
    forwarder.sendOnNextTick();
    handleTick();
    return null;
  }

  function unpair(): void {
    unpairQueue.endPairing({ isOptional: isProvisional() });
    handleTick();
  }

  function handleWatchStateChange(): void {
    const { watch } = stores.anchor.getState();
    const { pairCode, seq } = getState();
    if (wasWatching && !isWatching(watch)) unpair();
    // An alarm that resumes after a restart is not a new one.
    if (wasWatching && pairCode && watch?.state === 'alarm' && watch.cause) {
      setState({ lastAlarm: { seq: seq + 1, cause: watch.cause } });
    }
    wasWatching = isWatching(watch);
    forwarder.sendUrgently();
    updateReminder();
  }

  return {
    /** Gets a code, unless there is one. Resolves to the failure, or null. */
    async pair(): Promise<RelayFailure | null> {
      codeShownAtMs = context.elapsedClock.getElapsedMs();
      if (isPaired(getState())) return null;
      return (pendingRequest ??= requestCode(MAX_CODE_ATTEMPTS).finally(
        () => (pendingRequest = null),
      ));
    },

    /** Expires the code and tells its watchers that the watch has ended. Disarming does this too. */
    unpair,

    dismissUnpairWarning: unpairQueue.dismissWarning,

    /** Call while the code is on screen, to learn at once whether a watcher has joined. */
    askForWatcher(): void {
      codeShownAtMs = context.elapsedClock.getElapsedMs();
      forwarder.sendMessage();
    },

    start(): void {
      forwarder.skipUnsavedSeq();
      unpairQueue.restoreQueue();
      subscribeToSelector(stores.anchor, ({ sector }) => sector, forwarder.sendOnNextTick);
      subscribeToSelector(
        stores.anchor,
        ({ watch }) => watch && `${watch.lat} ${watch.lon} ${watch.radiusM}`,
        forwarder.sendOnNextTick,
      );
      subscribeToSelector(stores.anchor, getWatchStateKey, handleWatchStateChange);
      subscribeToSelector(
        stores.anchor,
        ({ role }) => role,
        (role) => role === 'watcher' && unpair(),
      );
      addCleanup(ticker.onTick(handleTick));
      handleTick();
    },
  };
}
