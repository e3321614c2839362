import { t } from '../../i18n';
import type { Dispose } from '../../ports/dispose';
import type { Reachability } from '../../ports/packs';
import type { ServiceContext } from '../serviceContext';

const RETRY_DELAY_MS = { offline: 10_000, refused: 30_000, missing: 30_000 };
const SLOW_PROBE_MS = 1000;

interface ProbeListeners {
  /** Called once a probe has waited for `SLOW_PROBE_MS`. */
  onSlowProbe(): void;
  onResult(reachability: Reachability): void;
}

/** Checks whether the chart server delivers tiles. A connected network may have no internet access. */
export function createReachabilityMonitor(
  { adapters: { clock, packs }, stores, logger, notify, isStopped }: ServiceContext,
  { onSlowProbe, onResult }: ProbeListeners,
) {
  let activeProbe: { controller: AbortController; promise: Promise<void> } | null = null;
  let resultAtMonoMs = -Infinity;
  let cancelRetry: Dispose | null = null;
  let hasWarnedAboutToken = false;

  function applyResult(reachability: Reachability): void {
    resultAtMonoMs = clock.monoMs();
    if (reachability === 'online') hasWarnedAboutToken = false;
    else if (reachability !== 'offline' && !hasWarnedAboutToken) {
      hasWarnedAboutToken = true;
      notify({ text: t(`offline.reachability.${reachability}`), tone: 'warning' });
    }
    if (reachability !== 'online' && stores.device.getState().connected) {
      cancelRetry = clock.after(RETRY_DELAY_MS[reachability], () => {
        if (stores.device.getState().foreground) void checkServer();
      });
    }
    onResult(reachability);
  }

  function cancelProbe(): void {
    cancelRetry?.();
    activeProbe?.controller.abort();
    activeProbe = null;
  }

  async function probeServer(signal: AbortSignal): Promise<Reachability> {
    try {
      return await packs.probe(signal);
    } catch (error) {
      logger.logError('chart', 'probe tile server', error);
      return 'offline';
    }
  }

  async function runProbe(signal: AbortSignal): Promise<void> {
    const cancelSlowTimer = clock.after(SLOW_PROBE_MS, () => {
      if (!signal.aborted) onSlowProbe();
    });
    const reachability = await probeServer(signal);
    cancelSlowTimer();
    if (signal.aborted) return;
    activeProbe = null;
    applyResult(reachability);
  }

  /** Resolves once `onResult` has had a result that is newer than `maxAgeMs`. */
  async function checkServer(maxAgeMs = 0): Promise<void> {
    if (isStopped() || clock.monoMs() - resultAtMonoMs < maxAgeMs) return;
    if (!packs.hasAccessToken() || !stores.device.getState().connected) {
      cancelProbe();
      return applyResult(packs.hasAccessToken() ? 'offline' : 'missing');
    }
    cancelRetry?.();
    const controller = new AbortController();
    activeProbe ??= { controller, promise: runProbe(controller.signal) };
    return activeProbe.promise;
  }

  return { checkServer, cancelProbe };
}
