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

export interface StallReport {
  stalls: Stall[];
  /** The main thread's CPU time as a percentage of the elapsed time. */
  cpuPct: number;
}

/** The total time for which a process's main thread has run, and has waited to run. Linux only. */
export function readSchedulerTimes(pid = process.pid) {
  const [cpuNs, cpuWaitNs] = readFileSync(`/proc/${pid}/schedstat`, 'utf8').split(' ');
  return { cpuMs: Number(cpuNs) / 1e6, cpuWaitMs: Number(cpuWaitNs) / 1e6 };
}

/** Records this process's event-loop stalls until the returned function is called. */
export function startStallMonitor(): () => StallReport {
  const stalls: Stall[] = [];
  const takeSample = () => ({ monoMs: performance.now(), ...readSchedulerTimes() });
  const first = takeSample();
  let previous = first;

  const timer = setInterval(() => {
    const sample = takeSample();
    const durationMs = sample.monoMs - previous.monoMs;
    const cpuWaitMs = sample.cpuWaitMs - previous.cpuWaitMs;
    if (durationMs >= MIN_STALL_MS) stalls.push({ endMs: Date.now(), durationMs, cpuWaitMs });
    previous = sample;
  }, SAMPLE_INTERVAL_MS).unref();

  return () => {
    clearInterval(timer);
    const last = takeSample();
    return { stalls, cpuPct: (100 * (last.cpuMs - first.cpuMs)) / (last.monoMs - first.monoMs) };
  };
}
