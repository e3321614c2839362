import { Platform } from 'react-native';
import { VolumeManager, type VolumeResult } from 'react-native-volume-manager';

import type { AlarmPort, VolumeStream } from '../ports/alarm';

type VolumeControl = Pick<AlarmPort, 'getVolume' | 'setVolume'>;

/** The native side holds levels as 32-bit floats. */
const LEVEL_TOLERANCE = 0.001;
const ANDROID_STREAM_TYPES = { media: 'music', alarm: 'alarm' } as const;
/** Android rounds a level down to one of as few as five steps. These reach the next step up. */
const ANDROID_ROUNDING_OFFSETS = [0, 0.05, 0.1, 0.2];

function createAndroidVolumeControl(): VolumeControl {
  async function getVolume(stream: VolumeStream): Promise<number> {
    // The library's type omits the `alarm` field that its Android module returns.
    const levels = (await VolumeManager.getVolume()) as VolumeResult & { alarm: number };
    return stream === 'alarm' ? levels.alarm : levels.volume;
  }

  return {
    getVolume,
    async setVolume(stream, level) {
      for (const offset of ANDROID_ROUNDING_OFFSETS) {
        const requestedLevel = Math.min(1, level + offset);
        await VolumeManager.setVolume(requestedLevel, { type: ANDROID_STREAM_TYPES[stream] });
        if (requestedLevel === 1 || (await getVolume(stream)) >= level - LEVEL_TOLERANCE) return;
      }
    },
  };
}

/**
 * On iOS the library reads and writes a hidden slider, which keeps a written value even if the
 * system ignores it. Only a volume event, or a slider value that we did not write, is the real level.
 */
function createIosVolumeControl(): VolumeControl {
  let outputLevel: number | null = null;
  let sliderLevel: number | null = null;
  VolumeManager.addVolumeListener(({ volume }) => (outputLevel = volume));

  async function readOutputLevel(): Promise<number | null> {
    const expectedLevel = sliderLevel;
    const { volume } = await VolumeManager.getVolume();
    const hasMoved = expectedLevel === null || Math.abs(volume - expectedLevel) > LEVEL_TOLERANCE;
    const isSuperseded = sliderLevel !== expectedLevel;
    if (hasMoved && !isSuperseded) {
      sliderLevel = volume;
      outputLevel = volume;
    }
    return outputLevel;
  }

  return {
    getVolume: async (stream) => (stream === 'media' ? readOutputLevel() : null),
    async setVolume(stream, level) {
      if (stream !== 'media') return;
      if (outputLevel === null) await readOutputLevel();
      sliderLevel = level;
      // `showUI: false` would hide the system's volume display from then on.
      await VolumeManager.setVolume(level, { showUI: true });
    },
  };
}

export const createVolumeControl = (): VolumeControl =>
  Platform.OS === 'android' ? createAndroidVolumeControl() : createIosVolumeControl();
