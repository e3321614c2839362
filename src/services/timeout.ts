import type { ClockPort } from '../ports/clock';

/** Settles as `promise` does, or rejects after `timeoutMs` on `clock`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: ClockPort,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.after(timeoutMs, () =>
      reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
