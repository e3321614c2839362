import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '../../assets/sounds';
import { isLoopingSound, type Sound } from '../../src/domain/anchor/alarmPatterns';
import type { AlarmPort } from '../../src/ports/alarm';
import { createMemoryAlarm } from '../headless/alarm';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** Plays whatever the fake device is sounding through an `<audio id="speaker">` in the page. */
export function createBrowserAlarm(fakeDevice: BrowserFakeDevice): AlarmPort {
  const { conditions, outputs } = fakeDevice;
  const speaker = document.body.appendChild(Object.assign(new Audio(), { id: 'speaker' }));
  let loadedSound: Sound | null = null;

  function followFakeDevice(): void {
    const sound = outputs.getState().sound as Sound | null;
    speaker.volume = conditions.getState().volume;
    if (sound && sound !== loadedSound) speaker.src = Asset.fromModule(SOUND_ASSETS[sound]).uri;
    speaker.loop = sound !== null && isLoopingSound(sound);
    loadedSound = sound;
    if (!sound) speaker.pause();
    // A browser refuses to play before the first click, which therefore tries again.
    else if (speaker.paused) speaker.play().catch(() => {});
  }

  outputs.subscribe(followFakeDevice);
  conditions.subscribe(followFakeDevice);
  document.addEventListener('click', followFakeDevice, { capture: true });
  return createMemoryAlarm(fakeDevice);
}
