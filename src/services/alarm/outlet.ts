import type { Core } from '../core';

const TIMEOUT_MS = 3000;

type Order = () => Promise<void>;

/**
 * Carries orders to one thing that makes noise, where only the newest order matters. They go one at
 * a time, so that "stop" cannot overtake "start". An order that hangs holds the next up for three
 * seconds at most. One that fails or hangs is retried, and the caller never waits or sees an error.
 */
export function createOutlet({ adapters: { clock }, ticker, onStop, isStopped }: Core) {
  let newest: Order | null = null;
  let waiting: Order | null = null;
  let current: { order: Order; sinceMs: number; failed: boolean } | null = null;
  let reported = false;

  async function carryOut(order: Order): Promise<void> {
    const attempt = (current = { order, sinceMs: clock.monoMs(), failed: false as boolean });
    waiting = null;
    try {
      await order();
      reported = false;
      if (current?.order === order) current = null;
      // It was given up on, and by finishing now may have undone the order that followed it.
      else if (order !== newest) waiting = newest;
    } catch (error) {
      if (!reported) console.error(error);
      reported = attempt.failed = true;
    }
    if (waiting) advance();
  }

  function advance(): void {
    if (isStopped()) return;
    const free = !current || clock.monoMs() - current.sinceMs >= TIMEOUT_MS;
    if (waiting && (free || current?.failed)) void carryOut(waiting);
    else if (free && current) void carryOut(current.order);
  }

  onStop(ticker.onTick(advance));

  return (order: Order): void => {
    newest = waiting = order;
    advance();
  };
}
