import { native, tray } from '@notifee/react-native';
import { players, playing, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform, Vibration } from 'react-native';
import {
  resetSpeaker,
  RINGER_MODE,
  setRingerMode,
  setSystemVolume,
  speaker,
  VolumeManager,
} from 'react-native-volume-manager';

import { createManualClock } from '../../dev/headless/clock';
import { createNativeAlarm } from '../../src/native/alarm';
import { createMockLogger } from './mockLogger';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));
jest.mock('expo-audio', () => jest.requireActual('./libraries/expoAudio'));
jest.mock('react-native-volume-manager', () => jest.requireActual('./libraries/volumeManager'));

const onAndroid = Platform.OS === 'android';
const clock = createManualClock();
let alarm;

beforeEach(() => {
  jest.clearAllMocks();
  players.length = 0;
  resetSpeaker();
  tray.settings.ios.criticalAlert = -1;
  alarm = createNativeAlarm(clock, createMockLogger());
});

describe('the siren', () => {
  test('loops in silent mode and in the background, and sets that mode for each alarm', async () => {
    for (const sound of ['dragging', 'no-fix']) await alarm.setSound(sound);
    const mode = {
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    };
    expect(setAudioModeAsync.mock.calls).toEqual([[mode], [mode]]);
    expect(players).toMatchObject([
      { playing: false, released: true },
      { playing: true, loop: true, options: { keepAudioSessionActive: true } },
    ]);
    await alarm.setSound(null);
    expect(playing()).toEqual([]);
  });

  test('keeps its player when the same sound is requested again', async () => {
    await alarm.setSound('dragging');
    await alarm.setSound('dragging');
    expect(players).toMatchObject([{ playing: true }]);
  });

  test('sets the audio mode again during playback on iOS only', async () => {
    await alarm.setSound('dragging');
    setAudioModeAsync.mockClear();
    await alarm.setSound('dragging');
    expect(setAudioModeAsync).toHaveBeenCalledTimes(onAndroid ? 0 : 1);
  });

  test('resumes after an interruption, and replaces a player that stays silent', async () => {
    await alarm.setSound('dragging');
    const [first] = players;
    first.pause();
    await alarm.setSound('dragging');
    expect(playing()).toEqual([first]);

    first.pause();
    first.play.mockImplementation(() => {});
    for (let s = 0; s < 5; s += 1) {
      clock.advance(1000);
      await alarm.setSound('dragging');
    }
    expect(players).toMatchObject([{ released: true }, { playing: true }]);
  });

  test('plays although the audio mode is refused', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('busy'));
    await expect(alarm.setSound('dragging')).rejects.toThrow('busy');
    expect(playing()).toHaveLength(1);
  });

  test('plays while the audio mode hangs, and stays stopped when that answers late', async () => {
    let answer;
    setAudioModeAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const starting = alarm.setSound('dragging');
    expect(playing()).toHaveLength(1);
    await alarm.setSound(null);
    answer();
    await starting;
    expect(playing()).toEqual([]);
  });
});

test('vibration repeats the rhythm in the form that the platform reads, and is renewed', async () => {
  const pattern = onAndroid ? [0, 600, 130, 200, 130, 600, 340] : [0, 730, 330, 940];
  for (let s = 0; s < 5; s += 1) {
    await alarm.setVibration('link-lost');
    clock.advance(1000);
  }
  expect(Vibration.vibrate.mock.calls).toEqual(Array(2).fill([pattern, true]));
  Vibration.cancel.mockClear();
  await alarm.setVibration(null);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

if (onAndroid) {
  test.each([
    ['media', [1, 5 / 7]],
    ['alarm', [0.6, 1]],
  ])('raises only the %s volume', async (stream, expected) => {
    await alarm.setVolume(stream, 1);
    expect([await alarm.getVolume('media'), await alarm.getVolume('alarm')]).toEqual(expected);
  });

  test.each([
    ['media', 8 / 15],
    ['alarm', 4 / 7],
  ])('rounds the %s volume up to the next step', async (stream, expected) => {
    await alarm.setVolume(stream, 0.5);
    expect(await alarm.getVolume(stream)).toBe(expected);
  });

  test.each([
    ['silent', ['doNotDisturb']],
    ['vibrate', []],
  ])('reports ringer mode %s as %j', async (mode, expected) => {
    setRingerMode(RINGER_MODE[mode]);
    expect(await alarm.getRestrictions()).toEqual(expected);
  });

  test('opens the sound settings for Do Not Disturb', async () => {
    await alarm.openSettings('doNotDisturb');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.SOUND_SETTINGS');
  });
} else {
  test('raises the media volume and keeps the system volume display', async () => {
    await alarm.setVolume('media', 1);
    expect(VolumeManager.setVolume).toHaveBeenCalledWith(1, { showUI: true });
    expect(await alarm.getVolume('media')).toBe(1);
  });

  test('has no alarm volume', async () => {
    await alarm.setVolume('alarm', 1);
    expect([await alarm.getVolume('alarm'), speaker.volume]).toEqual([null, 0.6]);
  });

  test('reports the real volume after a write that the system ignored', async () => {
    speaker.followsSlider = false;
    await alarm.setVolume('media', 1);
    expect(await alarm.getVolume('media')).toBe(0.6);
    setSystemVolume(0.8);
    expect(await alarm.getVolume('media')).toBe(0.8);
  });

  test('reports the silent switch unless critical alerts are allowed', async () => {
    setRingerMode(RINGER_MODE.silent);
    expect(await alarm.getRestrictions()).toEqual(['silentSwitch']);
    tray.settings.ios.criticalAlert = 1;
    expect(await alarm.getRestrictions()).toEqual([]);
  });
}

test('only Android restricts alarms and battery use, each with its own settings page', async () => {
  expect(await alarm.getRestrictions()).toEqual([]);
  tray.settings.android.alarm = 0;
  tray.batteryOptimised = true;
  const inForce = await alarm.getRestrictions();
  expect(inForce).toEqual(onAndroid ? ['exactAlarms', 'batteryOptimisation'] : []);

  for (const restriction of inForce) await alarm.openSettings(restriction);
  expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(Number(onAndroid));
  expect(native.openBatteryOptimizationSettings).toHaveBeenCalledTimes(Number(onAndroid));
});
