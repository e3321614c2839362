import { createManualClock } from '../../dev/headless/clock';
import { TEST_RELAY_KEY } from '../../dev/relay/testKey';
import { createRelay } from '../../server/relay';
import { serve } from '../../server/serve';
import { openForecastSource } from '../../server/weather/open';
import { createTestLogger } from './relayLogger';

/** A boat's message. Each `seq` has a `sentAt` of its own. */
export const boatMessage = (seq, fields = {}) => ({
  pos: { lat: 37.83121, lon: -122.44213, accM: 4 },
  radius: 40,
  state: 'armed',
  sentAt: new Date(Date.UTC(2026, 5, 20, 23, 0, seq)).toISOString(),
  seq,
  ...fields,
});

/** A manual clock that can tell when the relay begins to hold a request. */
export function createRelayClock() {
  const clock = createManualClock();
  let onTimer = () => {};
  return {
    ...clock,
    after(delayMs, run) {
      onTimer();
      return clock.after(delayMs, run);
    },
    /** Makes the request and, once it is held, gives `{ answer }`, a promise of what comes of it. */
    async hold(request) {
      const held = new Promise((resolve) => (onTimer = resolve));
      const answer = Promise.resolve(request());
      await held;
      return { answer };
    },
  };
}

/** The real relay on a free loopback port, with a clock that the test moves. */
export async function startTestRelay({ port = 0, ...options } = {}) {
  const clock = createRelayClock();
  const { logger, entries } = createTestLogger();
  const relay = createRelay({
    key: TEST_RELAY_KEY,
    forecasts: openForecastSource({}, createTestLogger().logger),
    logger,
    clock,
    ...options,
  });
  return { ...(await serve(relay, '127.0.0.1', port)), clock, logEntries: entries };
}
