import { t } from '../../i18n';
import type { ChartReach } from '../../ports/packs';
import type { ServiceContext } from '../serviceContext';

const RETRY_AFTER_MS = { offline: 10_000, refused: 30_000, missing: 30_000 };

/** Whether the chart's server answers. A connected network proves nothing: a marina's often leads nowhere. */
export function createReach({
  adapters: { clock, packs },
  stores,
  notify,
  isStopped,
}: ServiceContext) {
  const device = stores.device.getState;
  let probe: { abort: AbortController; done: Promise<void> } | null = null;
  let answeredAtMonoMs = -Infinity;
  let cancelRetry = () => {};
  let toldOfToken = false;

  function settle(reach: ChartReach): void {
    answeredAtMonoMs = clock.monoMs();
    if (reach === 'online') toldOfToken = false;
    else if (reach !== 'offline' && !toldOfToken) {
      toldOfToken = true;
      notify({ text: t(`offline.reach.${reach}`), tone: 'warning' });
    }
    if (reach !== 'online' && device().connected)
      cancelRetry = clock.after(RETRY_AFTER_MS[reach], () => device().foreground && void check());
    stores.chartCache.setState({ reach });
  }

  function stop(): void {
    cancelRetry();
    probe?.abort.abort();
    probe = null;
  }

  async function ask(abort: AbortController): Promise<void> {
    const reach = await packs.probe(abort.signal);
    if (probe?.abort !== abort) return;
    probe = null;
    settle(reach);
  }

  /** Resolves once the store has an answer no older than this. */
  async function check(maxAgeMs = 0): Promise<void> {
    if (isStopped() || clock.monoMs() - answeredAtMonoMs < maxAgeMs) return;
    if (!device().connected) {
      stop();
      return settle('offline');
    }
    cancelRetry();
    const abort = new AbortController();
    probe ??= { abort, done: ask(abort) };
    return probe.done;
  }

  return { check, stop };
}

export type Reach = ReturnType<typeof createReach>;
