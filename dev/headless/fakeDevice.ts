import { createStore } from 'zustand/vanilla';

import type { Fix } from '../../src/domain/fix/fix';
import type { ClockPort } from '../../src/ports/clock';
import type { Battery } from '../../src/ports/device';
import type { MotionSample } from '../../src/ports/motion';
import type { Notification } from '../../src/ports/notifications';
import type { Grant, PermissionKind } from '../../src/ports/permissions';
import type { BackgroundGps } from '../../src/ports/position';
import { createEmitter } from '../../src/services/emitter';
import type { TileFault } from '../tiles/protocol';
import { createSleepingClock, type WakePattern } from './sleepingClock';

/** What the world does to the phone. Tests and the simulator's panel set these. */
export interface Conditions {
  foreground: boolean;
  /** Takes effect while the app is in the background and plays no sound. */
  deepSleep: WakePattern | null;
  connected: boolean;
  /** The connection, if there is one, is mobile data. */
  metered: boolean;
  battery: Battery | null;
  diskFull: boolean;
  /** Media volume, from 0 to 1. */
  volume: number;
  /** Android's alarm volume, from 0 to 1. */
  alarmVolume: number;
  silentSwitch: boolean;
  doNotDisturb: boolean;
  /** The system's text size. */
  fontScale: number;
  /** The phone's languages, most preferred first. */
  languageCodes: string[];
  exactAlarms: boolean;
  batteryOptimised: boolean;
  chartToken: 'good' | 'refused' | 'missing';
  /** How the tile server responds to requests for tiles and packs. */
  tileFault: TileFault;
  grants: Record<PermissionKind, Grant>;
}

/** What the app has made the phone do. */
interface Outputs {
  backgroundGps: BackgroundGps;
  keptAlive: boolean;
  motionIntervalMs: number | null;
  awakeTags: string[];
  brightness: number | null;
  systemBars: string | null;
  hapticAlerts: number;
  /** The name of the sound that is playing. */
  sound: string | null;
  vibrating: boolean;
  notifications: Notification[];
  settingsOpened: string | null;
}

const DEFAULT_CONDITIONS: Conditions = {
  foreground: true,
  deepSleep: null,
  connected: true,
  metered: false,
  battery: { pct: 86, charging: true },
  diskFull: false,
  volume: 1,
  alarmVolume: 1,
  silentSwitch: false,
  doNotDisturb: false,
  fontScale: 1,
  languageCodes: ['en'],
  exactAlarms: true,
  batteryOptimised: false,
  chartToken: 'good',
  tileFault: 'none',
  grants: {
    location: 'granted',
    locationServices: 'granted',
    preciseLocation: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    camera: 'granted',
  },
};

const INITIAL_OUTPUTS: Outputs = {
  backgroundGps: 'off',
  keptAlive: false,
  motionIntervalMs: null,
  awakeTags: [],
  brightness: null,
  systemBars: null,
  hapticAlerts: 0,
  sound: null,
  vibrating: false,
  notifications: [],
  settingsOpened: null,
};

interface DeviceClock extends ClockPort {
  /** Simulated clocks report when wall time moves independently of the monotonic clock. */
  onWallJump?(listener: () => void): void;
}

/** The phone that the stand-ins share. It outlives an app, as a real one outlives a kill. */
export function createFakeDevice(clock: DeviceClock) {
  const conditions = createStore(() => DEFAULT_CONDITIONS);
  const outputs = createStore(() => INITIAL_OUTPUTS);
  const appClock = createSleepingClock(clock);

  function updateSleep(): void {
    const { deepSleep, foreground } = conditions.getState();
    appClock.setWakePattern(foreground || outputs.getState().sound ? null : deepSleep);
  }
  conditions.subscribe(updateSleep);
  outputs.subscribe(updateSleep);

  return {
    /** The time of the world and the operating system, which never stops. */
    clock,
    appClock,
    conditions,
    outputs,
    /** The receiver: emit batches of raw fixes here. */
    gps: createEmitter<Fix[]>(console.error),
    sensors: createEmitter<MotionSample>(console.error),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function throwIfDiskFull({ conditions }: FakeDevice): void {
  if (conditions.getState().diskFull) throw new Error('ENOSPC: no space left on device');
}
