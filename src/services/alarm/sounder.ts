import type { Sound } from '../../domain/anchor/rhythms';
import type { Notification } from '../../ports/notifications';
import type { Core } from '../core';
import { LOW_VOLUME } from './hindrances';
import { createOutlet } from './outlet';

const NOTIFICATION_ID = 'alarm';
/** iOS plays a notification's sound once, and on Android a glance at the tray stops it. */
const NOTIFY_EVERY_MS = 10_000;

export interface Noise {
  sound: Sound;
  notification?: Pick<Notification, 'title' | 'body' | 'siren'>;
}

/**
 * Returns a function that keeps a noise going, or ends it; call it on every tick. Sound, vibration,
 * volume and notification each have their own outlet, so none of them can stop another.
 */
export function createSounder(core: Core): (noise: Noise | null) => void {
  const { alarm, clock, notifications } = core.adapters;
  const speaker = createOutlet(core);
  const motor = createOutlet(core);
  const knob = createOutlet(core);
  const tray = createOutlet(core);
  let sounding = false;
  let usersVolume: number | null = null;
  let shown: { title: string; atMs: number } | null = null;

  const noteVolume = async () => void (usersVolume ??= await alarm.getVolume());
  const turnUp = () => alarm.setVolume(1);

  /** Never to a whisper: the phone may refuse to turn it up for the next alarm. */
  async function turnBack(): Promise<void> {
    if (usersVolume !== null) await alarm.setVolume(Math.max(LOW_VOLUME, usersVolume));
    usersVolume = null;
  }

  function announce(content: Noise['notification']): void {
    if (!content) {
      if (shown) tray(() => notifications.cancel(NOTIFICATION_ID));
      shown = null;
    } else if (shown?.title !== content.title || clock.monoMs() - shown.atMs >= NOTIFY_EVERY_MS) {
      shown = { title: content.title, atMs: clock.monoMs() };
      tray(() =>
        notifications.show({ ...content, id: NOTIFICATION_ID, kind: 'alarm', withMob: true }),
      );
    }
  }

  return (noise) => {
    if (!noise && !sounding) return;
    const sound = noise?.sound ?? null;
    speaker(() => alarm.setSound(sound));
    motor(() => alarm.setVibration(sound));
    if (!sounding) knob(noteVolume);
    sounding = noise !== null;
    knob(noise ? turnUp : turnBack);
    announce(noise?.notification);
  };
}
