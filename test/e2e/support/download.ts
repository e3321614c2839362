import { readFile } from 'node:fs/promises';

import type { Device } from '.';

/** Presses a share button and returns the file. The browser's share adapter downloads it. */
export async function downloadSharedFile(device: Device, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.press(buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
