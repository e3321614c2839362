import type { Stop } from '../ports/stop';

/** Like any event emitter, except that one listener's failure never keeps an event from the rest. */
export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    on(listener: (event: Event) => void): Stop {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event): void {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
