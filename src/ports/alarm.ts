import type { Sound } from '../domain/anchor/rhythms';

/** The phone's own settings that can hold an alarm back. */
export type Restriction = 'exactAlarms' | 'batteryOptimisation';

export interface AlarmPort {
  /**
   * Loops a sound, in silent mode and in the background too; null stops it. Asking for the present
   * sound again resumes it if something has interrupted it, and otherwise does nothing.
   */
  setSound(sound: Sound | null): Promise<void>;
  /** The same, for vibration in that sound's rhythm. */
  setVibration(sound: Sound | null): Promise<void>;
  /** The system volume at which sounds play, from 0 to 1. */
  getVolume(): Promise<number>;
  setVolume(level: number): Promise<void>;
  /** Those that are in force. */
  restrictions(): Promise<Restriction[]>;
  /** Opens the page of the phone's settings where it can be lifted. */
  openSettings(restriction: Restriction): Promise<void>;
}
