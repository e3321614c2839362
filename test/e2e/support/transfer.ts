import { Buffer } from 'node:buffer';

import type { Device } from '.';

/** Presses a button that opens the file picker, and chooses a file with this content. */
export async function chooseFile(
  device: Device,
  buttonName: string | RegExp,
  content: string | Buffer,
  name = 'Summer cruise.gpx',
) {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.press(buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
