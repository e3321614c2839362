import type { RelayResponse, RelayPort } from '../../src/ports/relay';
import type { FakeDevice } from '../headless/fakeDevice';

export const UNREACHABLE = { ok: false, failure: 'unreachable' } as const;

/** Takes one call to the relay and brings its answer back, or fails to. */
export type Carrier = <Value>(
  call: () => Promise<RelayResponse<Value>>,
) => Promise<RelayResponse<Value>>;

export const carriedBy = (carry: Carrier, relay: RelayPort): RelayPort => ({
  open: () => carry(() => relay.open()),
  send: (ticket, message) => carry(() => relay.send(ticket, message)),
  read: (code, options) => carry(() => relay.read(code, options)),
  end: (ticket) => carry(() => relay.end(ticket)),
});

/** With the fake device's network off, every call fails. In deep sleep, responses wait for a wake-up. */
export const overNetwork = ({ appClock, conditions }: FakeDevice, relay: RelayPort): RelayPort =>
  carriedBy(async (call) => {
    if (!conditions.getState().connected) return UNREACHABLE;
    const answer = await call();
    await appClock.waitUntilAwake();
    return conditions.getState().connected ? answer : UNREACHABLE;
  }, relay);
