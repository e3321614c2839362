import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const ANDROID_STEP_COUNTS = { music: 15, alarm: 7 };

export const RINGER_MODE = { silent: 0, vibrate: 1, normal: 2 };

export const speaker = {};

export const resetSpeaker = () =>
  Object.assign(speaker, {
    volume: 0.6,
    alarm: 5 / 7,
    ringerMode: RINGER_MODE.normal,
    /** iOS reads and writes this slider, whether or not the system follows it. */
    sliderLevel: 0.6,
    followsSlider: true,
    onVolume: null,
    onSilentSwitch: null,
  });
resetSpeaker();

export function setSystemVolume(volume) {
  speaker.volume = volume;
  speaker.onVolume?.({ volume });
}

/** On iOS, any mode but `normal` stands for the silent switch. */
export function setRingerMode(ringerMode) {
  speaker.ringerMode = ringerMode;
  speaker.onSilentSwitch?.({ isMuted: ringerMode !== RINGER_MODE.normal });
}

export const VolumeManager = {
  getVolume: async () =>
    IS_ANDROID ? { volume: speaker.volume, alarm: speaker.alarm } : { volume: speaker.sliderLevel },

  setVolume: jest.fn(async (level, { type = 'music' }) => {
    if (IS_ANDROID) {
      const stepCount = ANDROID_STEP_COUNTS[type];
      speaker[type === 'alarm' ? 'alarm' : 'volume'] = Math.floor(level * stepCount) / stepCount;
    } else {
      speaker.sliderLevel = level;
      if (speaker.followsSlider) setSystemVolume(level);
    }
  }),

  getRingerMode: async () => (IS_ANDROID ? speaker.ringerMode : undefined),
  addVolumeListener: (listener) => void (speaker.onVolume = listener),

  addSilentListener(listener) {
    if (IS_ANDROID) return;
    speaker.onSilentSwitch = listener;
    setRingerMode(speaker.ringerMode);
  },
};
