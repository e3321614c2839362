import type { Sound } from '../domain/anchor/alarmPatterns';

/** A system setting that can delay or mute an alarm. Only iOS reports `silentSwitch`. */
export type Restriction = 'silentSwitch' | 'doNotDisturb' | 'exactAlarms' | 'batteryOptimisation';

/** The siren plays on `media`. On Android, alarm notifications play on `alarm`. */
export const VOLUME_STREAMS = ['media', 'alarm'] as const;

export type VolumeStream = (typeof VOLUME_STREAMS)[number];

export interface AlarmPort {
  /**
   * Plays a sound, in silent mode and in the background too, and loops it if `isLoopingSound`. Null
   * stops it. Passing the current sound again only resumes it after an interruption.
   */
  setSound(sound: Sound | null): Promise<void>;
  /** The same, for vibration in that sound's pattern. */
  setVibration(sound: Sound | null): Promise<void>;
  /** From 0 to 1, or null if the platform has no such stream. */
  getVolume(stream: VolumeStream): Promise<number | null>;
  /** Does nothing if the platform has no such stream. */
  setVolume(stream: VolumeStream, level: number): Promise<void>;
  /** The restrictions that currently apply. */
  getRestrictions(): Promise<Restriction[]>;
  /** Opens the system settings page for `restriction`. */
  openSettings(restriction: Exclude<Restriction, 'silentSwitch'>): Promise<void>;
}
