import type { Device } from '.';

/** Enough fixes for the screen to show live readings again. */
const FOREGROUND_SECONDS = 4;

/** Advances the clock with the app in the background, which skips one render per second. */
export async function advanceInBackground(device: Device, seconds: number) {
  await device.set({ foreground: false });
  await device.advance(seconds - FOREGROUND_SECONDS);
  await device.set({ foreground: true });
  await device.advance(FOREGROUND_SECONDS);
}
