import { RELAY_PERIOD_MS } from '../../src/domain/relay/wire';
import type { ClockPort } from '../../src/ports/clock';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { UNREACHABLE, type Transport } from '../relay/networkConditions';
import type { SeededRandom } from './random';
import type { WorldState } from './world';

const MIN_GLITCH_INTERVAL_MS = 60_000;

/**
 * The network between both phones and the relay. Even when it is up it has a glitch up to once a
 * minute, which loses or delays one request or response. A bad link loses a third of them.
 */
export function createFakeNetwork(
  clock: ClockPort,
  random: SeededRandom,
  faults: WorldState['faults'],
) {
  let lastGlitchMs = 0;
  const getGlitchAgeMs = () => clock.monoMs() - lastGlitchMs;

  /** Null for a lost packet. */
  function pickDelayMs(): number | null {
    if (faults.has('noLink')) return null;
    if (faults.has('badLink')) return random.isOneIn(3) ? null : random.getFloat(0, 4000);
    if (getGlitchAgeMs() < MIN_GLITCH_INTERVAL_MS || !random.isOneIn(8)) return 0;
    lastGlitchMs = clock.monoMs();
    return random.isOneIn(2) ? null : random.getFloat(1000, 7000);
  }

  const transmitPacket = () =>
    new Promise<void>((resolve) => {
      const delayMs = pickDelayMs();
      if (delayMs === 0) resolve();
      else if (delayMs !== null) clock.after(delayMs, resolve);
    });

  const carrier: Transport = (call) =>
    new Promise((resolve) => {
      const cancelTimeout = clock.after(HTTP_TIMEOUT_MS + RELAY_PERIOD_MS, () =>
        resolve(UNREACHABLE),
      );
      void transmitPacket().then(async () => {
        const response = await call();
        await transmitPacket();
        cancelTimeout();
        resolve(response);
      });
    });

  return { carrier, getGlitchAgeMs };
}
