import type { WatchCause } from './watch';

export type AlarmCause = WatchCause | 'link-lost';
export type Sound = AlarmCause | 'warning' | 'mob' | 'arrival';

/**
 * One bar of each sound, as ms on, off, on, off and so on. The siren and the vibration both follow
 * it, so that a sleeper knows what is wrong before finding the phone.
 */
export const ALARM_PATTERNS_MS: Record<Sound, readonly number[]> = {
  /** Five short blasts: the signal of danger. */
  dragging: [280, 70, 280, 70, 280, 70, 280, 70, 280, 320],
  /** One prolonged blast, as in fog. */
  'no-fix': [1500, 500],
  /** Morse K: "I wish to communicate with you". */
  'link-lost': [600, 130, 200, 130, 600, 340],
  warning: [200, 100, 200, 1500],
  /** Morse O: "Man overboard". The pause covers the wait for the tick that ends the sound. */
  mob: [750, 150, 750, 150, 750, 1250],
  arrival: [200, 80, 700, 1520],
};

/** An arrival can happen while no timer runs to end its sound, so that sound ends by itself. */
export const isLoopingSound = (sound: Sound): boolean => sound !== 'arrival';

/** The name of a sound's file, without `.wav`. Android allows no dash in a resource's name. */
export const soundFileName = (sound: Sound): string => sound.replace('-', '_');
