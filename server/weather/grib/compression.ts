import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

/** Each format's first bytes, in hexadecimal. */
const FORMATS = [
  { signature: '425a68', name: 'bzip2', command: 'bunzip2' },
  { signature: '1f8b', name: 'gzip', command: 'gunzip' },
  { signature: '504b0304', name: 'zip', command: 'unzip' },
  { signature: 'fd377a58', name: 'xz', command: 'unxz' },
];

/** Throws an error that names the command to unpack the file, if it is compressed. */
export async function assertNotCompressed(path: string): Promise<void> {
  const header = (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  const format = FORMATS.find(({ signature }) => header.startsWith(signature));
  if (format)
    throw new Error(`it is compressed with ${format.name}; unpack it with ${format.command}`);
}
