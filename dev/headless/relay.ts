import { createPairings, type RelayClock } from '../../server/pairings';
import { boatMessageSchema, type PairingCredentials } from '../../src/domain/relay/wire';
import type { RelayResponse, RelayFailure, RelayPort } from '../../src/ports/relay';
import { wrapRelayCalls, applyNetworkConditions, UNREACHABLE } from '../relay/networkConditions';
import type { FakeDevice } from './fakeDevice';

const getSecret = (code: string) => `secret-of-${code}`;
const hasValidSecret = ({ code, secret }: PairingCredentials) => secret === getSecret(code);

const createFailure = (failure: RelayFailure) => ({ ok: false, failure }) as const;
const createResponse = <Value extends object>(
  outcome: Value | RelayFailure,
): RelayResponse<Value> =>
  typeof outcome === 'string' ? createFailure(outcome) : { ok: true, value: outcome };

/** A map of code to last message, on a clock that can be moved. Fake devices that share one can pair. */
export function createRelayStandIn(clock: RelayClock) {
  let pairings = createPairings(clock);
  let isRunning = true;
  let codeCount = 0;

  const port: RelayPort = {
    async open() {
      codeCount += 1;
      const code = `TW${String(codeCount).padStart(4, '0')}`;
      return createResponse({ code, secret: getSecret(code) });
    },
    async send(credentials, message) {
      if (!hasValidSecret(credentials)) return createFailure('wrong-secret');
      const { data } = boatMessageSchema.safeParse(message);
      return createResponse(
        data ? pairings.putMessage(credentials.code, credentials.secret, data) : 'bad-request',
      );
    },
    read: (code, { after } = {}) =>
      new Promise((resolve) => {
        pairings.readMessage(code, { isWatcher: true, after: after?.toString() }, (result) => {
          if (typeof result === 'string') return resolve(createFailure(result));
          resolve(
            createResponse({
              ...result.message,
              ageS: result.ageS,
              watchToken: `token-of-${code}`,
            }),
          );
        });
      }),
    async end(credentials) {
      if (!hasValidSecret(credentials)) return createFailure('wrong-secret');
      pairings.endPairing(credentials.code, credentials.secret);
      return createResponse({});
    },
  };

  return {
    ...wrapRelayCalls(async (call) => (isRunning ? call() : UNREACHABLE), port),

    /** Forgets every pairing, as the real process does. */
    stop(): void {
      isRunning = false;
      pairings.close();
    },
    start(): void {
      if (!isRunning) pairings = createPairings(clock);
      isRunning = true;
    },
  };
}

export const createMemoryRelay = (fakeDevice: FakeDevice): RelayPort =>
  applyNetworkConditions(fakeDevice, createRelayStandIn(fakeDevice.clock));
