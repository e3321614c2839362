import type { ServiceContext } from './serviceContext';
import { createEmitter } from './emitter';

const SECOND_MS = 1000;

/**
 * Emits a tick on each second, and also after each delivery of fixes and on coming to the
 * foreground, since timers may have been frozen. Listeners compare deadlines with the clock; they
 * never count ticks.
 */
export function createTicker({
  adapters: { clock },
  stores,
  logger,
  subscribeToSelector,
  addCleanup,
  isStopped,
}: ServiceContext) {
  const ticks = createEmitter(logger.createErrorHandler('timer', 'handle tick'));
  let cancelTimer = () => {};

  function tick(): void {
    if (!isStopped()) ticks.emit();
  }

  function handleSecond(): void {
    const nowMs = clock.nowMs();
    cancelTimer();
    cancelTimer = clock.after(Math.ceil(SECOND_MS - (nowMs % SECOND_MS)), handleSecond);
    stores.time.setState({ nowMs, monoMs: clock.monoMs() });
    tick();
  }

  return {
    tick,
    onTick: ticks.on,
    start(): void {
      subscribeToSelector(stores.device, (device) => device.foreground, handleSecond);
      addCleanup(() => cancelTimer());
    },
  };
}

export type Ticker = ReturnType<typeof createTicker>;
