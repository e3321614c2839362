import { isWatching } from '../../domain/anchor/watch';
import type { RelayFailure } from '../../ports/relay';
import type { Alarm } from '../alarm';
import type { Core } from '../core';
import { createArmReminder } from './armReminder';
import { createFarewells } from './farewells';
import { createForwarder } from './forwarder';
import { createRollCall } from './rollCall';

const CODES_TO_TRY = 3;

/** The boat's side of a pairing. It only reads the watch, so it can never hold up its alarm. */
export function createPairing(core: Core, alarm: Alarm) {
  const { adapters, stores, ticker, duties, follow, onStop, isStopped } = core;
  const { getState, setState } = stores.pairing;
  const rollCall = createRollCall(core, alarm);
  const forwarder = createForwarder(core, rollCall.note);
  const farewells = createFarewells(core);
  const reminder = createArmReminder(core, alarm, 'boat', stores.pairing);
  let opening: Promise<RelayFailure | null> | null = null;
  let wasWatching = false;

  function tend(): void {
    const paired = getState().pairCode !== null;
    forwarder.tend();
    farewells.tend();
    rollCall.tend();
    reminder.tend(paired && !isWatching(stores.anchor.getState().watch));
    duties.set('pairing', paired || farewells.needsAppAwake());
  }

  async function open(triesLeft: number): Promise<RelayFailure | null> {
    const ticket = await adapters.relay.open();
    if (!ticket.ok) return ticket.failure;
    const first = await forwarder.post(ticket.value);
    if (!first.ok) {
      const inUse = first.failure === 'code-taken' || first.failure === 'ended';
      return inUse && triesLeft > 1 ? open(triesLeft - 1) : first.failure;
    }
    if (isStopped() || stores.anchor.getState().role !== 'boat') return null;
    setState({ pairCode: ticket.value.code, secret: ticket.value.secret, status: 'waiting' });
    // The state may have changed while the first message was on its way.
    forwarder.sendOnNextTick();
    tend();
    return null;
  }

  function unpair(): void {
    farewells.endPairing();
    tend();
  }

  function onNewState(): void {
    const { watch } = stores.anchor.getState();
    const { pairCode, seq } = getState();
    if (wasWatching && !isWatching(watch)) unpair();
    // An alarm that a restart takes up again is not a new one.
    if (wasWatching && pairCode && watch?.state === 'alarm' && watch.cause) {
      setState({ lastAlarm: { seq: seq + 1, cause: watch.cause } });
    }
    wasWatching = isWatching(watch);
    forwarder.sendUrgently();
  }

  return {
    /** Gets a code, unless there is one. Resolves to what went wrong, or null. */
    async pair(): Promise<RelayFailure | null> {
      if (getState().pairCode) return null;
      return (opening ??= open(CODES_TO_TRY).finally(() => (opening = null)));
    },

    /** Expires the code and tells its watchers that the watch has ended. Disarming does this too. */
    unpair,

    /** Learns now, rather than with the next message, whether a watcher has joined. */
    askForWatcher: forwarder.send,

    start(): void {
      forwarder.resume();
      farewells.resume();
      follow(
        stores.anchor,
        ({ watch }) => watch && `${watch.lat} ${watch.lon} ${watch.radiusM}`,
        forwarder.sendOnNextTick,
      );
      follow(stores.anchor, ({ watch }) => watch && `${watch.state} ${watch.cause}`, onNewState);
      onStop(ticker.onTick(tend));
      tend();
    },
  };
}
