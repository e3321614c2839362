import { RELAY_PERIOD_MS } from '../../src/domain/relay/wire';
import type { ClockPort } from '../../src/ports/clock';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { UNREACHABLE, type Carrier } from '../relay/overNetwork';
import type { Chance } from './chance';
import type { Truth } from './world';

const BETWEEN_MISHAPS_MS = 60_000;

/**
 * The network between both phones and the relay. Even when it is up it loses a request or an
 * answer, or lets a later one overtake it, up to once a minute. A bad link loses a third of them.
 */
export function createAirwaves(
  clock: ClockPort,
  chance: Chance,
  troubles: Truth['troubles'],
): Carrier {
  let lastMishapMs = 0;

  /** Null for one that is lost. */
  function transitMs(): number | null {
    if (troubles.has('noLink')) return null;
    if (troubles.has('badLink')) return chance.oneIn(3) ? null : chance.between(0, 4000);
    if (clock.monoMs() - lastMishapMs < BETWEEN_MISHAPS_MS || !chance.oneIn(8)) return 0;
    lastMishapMs = clock.monoMs();
    return chance.oneIn(2) ? null : chance.between(1000, 7000);
  }

  const travel = () =>
    new Promise<void>((arrive) => {
      const delayMs = transitMs();
      if (delayMs === 0) arrive();
      else if (delayMs !== null) clock.after(delayMs, arrive);
    });

  return (call) =>
    new Promise((resolve) => {
      const cancel = clock.after(HTTP_TIMEOUT_MS + RELAY_PERIOD_MS, () => resolve(UNREACHABLE));
      void travel().then(async () => {
        const answer = await call();
        await travel();
        cancel();
        resolve(answer);
      });
    });
}
