import type { RelayResponse, RelayPort } from '../../src/ports/relay';
import type { FakeDevice } from '../headless/fakeDevice';

export const UNREACHABLE = { ok: false, failure: 'unreachable' } as const;

/** Wraps one call to the relay, and may delay or fail it as a network would. */
export type Transport = <Value>(
  call: () => Promise<RelayResponse<Value>>,
) => Promise<RelayResponse<Value>>;

export const wrapRelayCalls = (transport: Transport, relay: RelayPort): RelayPort => ({
  open: () => transport(() => relay.open()),
  send: (credentials, message) => transport(() => relay.send(credentials, message)),
  read: (code, options) => transport(() => relay.read(code, options)),
  end: (credentials) => transport(() => relay.end(credentials)),
});

/** With the fake device's network off, every call fails. In deep sleep, responses wait for a wake-up. */
export const applyNetworkConditions = (
  { appClock, conditions }: FakeDevice,
  relay: RelayPort,
): RelayPort =>
  wrapRelayCalls(async (call) => {
    if (!conditions.getState().connected) return UNREACHABLE;
    const response = await call();
    await appClock.waitUntilAwake();
    return conditions.getState().connected ? response : UNREACHABLE;
  }, relay);
