import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '../../assets/sounds';
import type { Sound } from '../../src/domain/anchor/rhythms';
import type { AlarmPort } from '../../src/ports/alarm';
import { createMemoryAlarm } from '../headless/alarm';
import type { BrowserHandset } from './browserHandset';

/** Plays whatever the handset is sounding through an `<audio id="speaker">` in the page. */
export function createBrowserAlarm(handset: BrowserHandset): AlarmPort {
  const { conditions, outputs } = handset;
  const speaker = document.body.appendChild(
    Object.assign(new Audio(), { id: 'speaker', loop: true }),
  );
  let loaded: Sound | null = null;

  function followHandset(): void {
    const sound = outputs.getState().sound as Sound | null;
    speaker.volume = conditions.getState().volume;
    if (sound && sound !== loaded) speaker.src = Asset.fromModule(SOUND_ASSETS[sound]).uri;
    loaded = sound;
    if (!sound) speaker.pause();
    // A browser refuses to play before the first click, which therefore tries again.
    else if (speaker.paused) speaker.play().catch(() => {});
  }

  outputs.subscribe(followHandset);
  conditions.subscribe(followHandset);
  document.addEventListener('click', followHandset, { capture: true });
  return createMemoryAlarm(handset);
}
