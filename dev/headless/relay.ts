import { createPairings, type RelayClock } from '../../server/pairings';
import { boatMessageSchema, type PairingCredentials } from '../../src/domain/relay/wire';
import type { RelayResponse, RelayFailure, RelayPort } from '../../src/ports/relay';
import { carriedBy, overNetwork, UNREACHABLE } from '../relay/overNetwork';
import type { FakeDevice } from './fakeDevice';

const secretOf = (code: string) => `secret-of-${code}`;
const isGenuine = ({ code, secret }: PairingCredentials) => secret === secretOf(code);

const refused = (failure: RelayFailure) => ({ ok: false, failure }) as const;
const answer = <Value extends object>(outcome: Value | RelayFailure): RelayResponse<Value> =>
  typeof outcome === 'string' ? refused(outcome) : { ok: true, value: outcome };

/** A map of code to last message, on a clock that can be moved. Fake devices that share one can pair. */
export function createRelayStandIn(clock: RelayClock) {
  let pairings = createPairings(clock);
  let running = true;
  let codesDrawn = 0;

  const port: RelayPort = {
    async open() {
      codesDrawn += 1;
      const code = `TW${String(codesDrawn).padStart(4, '0')}`;
      return answer({ code, secret: secretOf(code) });
    },
    async send(ticket, message) {
      if (!isGenuine(ticket)) return refused('wrong-secret');
      const { data } = boatMessageSchema.safeParse(message);
      return answer(data ? pairings.putMessage(ticket.code, ticket.secret, data) : 'bad-request');
    },
    read: (code, { after } = {}) =>
      new Promise((resolve) => {
        pairings.readMessage(code, { isWatcher: true, after: after?.toString() }, (found) => {
          if (typeof found === 'string') return resolve(refused(found));
          resolve(answer({ ...found.message, ageS: found.ageS, watchToken: `token-of-${code}` }));
        });
      }),
    async end(ticket) {
      if (!isGenuine(ticket)) return refused('wrong-secret');
      pairings.endPairing(ticket.code, ticket.secret);
      return answer({});
    },
  };

  return {
    ...carriedBy(async (call) => (running ? call() : UNREACHABLE), port),

    /** Forgets every pairing, as the real process does. */
    stop(): void {
      running = false;
      pairings.close();
    },
    start(): void {
      if (!running) pairings = createPairings(clock);
      running = true;
    },
  };
}

export const createMemoryRelay = (fakeDevice: FakeDevice): RelayPort =>
  overNetwork(fakeDevice, createRelayStandIn(fakeDevice.clock));
