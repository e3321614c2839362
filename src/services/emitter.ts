import type { Dispose } from '../ports/dispose';

/** An event emitter that passes a listener's exception to `onError` and calls the other listeners. */
export function createEmitter<Event = void>(onError: (error: unknown) => void) {
  const listeners = new Set<(event: Event) => void>();
  return {
    on(listener: (event: Event) => void): Dispose {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event): void {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          onError(error);
        }
      }
    },
  };
}
