import { readFileSync } from 'node:fs';

const SAMPLE_INTERVAL_MS = 10;
export const MIN_STALL_MS = 50;

/** A period in which the event loop ran no timer. */
export interface Stall {
  /** Wall-clock time, so that the stalls of two processes can be compared. */
  endMs: number;
  durationMs: number;
  /** The part of `durationMs` in which other processes had the CPU. */
  cpuWaitMs: number;
}

/** The main thread's total time on Linux's run queue. */
const readCpuWaitMs = () =>
  Number(readFileSync('/proc/self/schedstat', 'utf8').split(' ')[1]) / 1e6;

/** Records this process's event-loop stalls. The returned function stops it and lists them. */
export function startStallMonitor(): () => Stall[] {
  const stalls: Stall[] = [];
  const takeSample = () => ({ monoMs: performance.now(), cpuWaitMs: readCpuWaitMs() });
  let previous = takeSample();

  const timer = setInterval(() => {
    const sample = takeSample();
    const durationMs = sample.monoMs - previous.monoMs;
    const cpuWaitMs = sample.cpuWaitMs - previous.cpuWaitMs;
    if (durationMs >= MIN_STALL_MS) stalls.push({ endMs: Date.now(), durationMs, cpuWaitMs });
    previous = sample;
  }, SAMPLE_INTERVAL_MS).unref();

  return () => {
    clearInterval(timer);
    return stalls;
  };
}
