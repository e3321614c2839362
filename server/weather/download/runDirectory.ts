import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as z from 'zod/mini';

const RECEIPT = '.downloaded.json';

/** Lists what the relay downloaded into a directory. It removes nothing that is not listed. */
const receiptSchema = z.object({
  version: z.literal(1),
  files: z.array(z.string().check(z.regex(/^f\d{3}\.grib2$/))),
});

/** One product of one run, in a directory of its own. Its files are hidden until it is published. */
export function openRunDirectory(root: string, product: string, runStamp: string) {
  const directory = join(root, `lubberline-${product}-${runStamp}`);
  const shown = (name: string) => join(directory, name);
  const hidden = (name: string) => join(directory, `.${name}`);
  const unfinished = hidden('part');

  async function writeWhole(path: string, data: string | Buffer): Promise<void> {
    await mkdir(directory, { recursive: true });
    await writeFile(unfinished, data, { flush: true });
    await rename(unfinished, path);
  }

  const downloaded = () =>
    readFile(shown(RECEIPT), 'utf8')
      .then((text) => receiptSchema.parse(JSON.parse(text)).files)
      .catch((): string[] => []);

  return {
    shows: (name: string) => existsSync(shown(name)),
    has: (name: string) => existsSync(shown(name)) || existsSync(hidden(name)),

    async add(name: string, bytes: Buffer): Promise<void> {
      const files = [...new Set([...(await downloaded()), name])];
      await writeWhole(shown(RECEIPT), JSON.stringify({ version: 1, files }));
      await writeWhole(hidden(name), bytes);
    },

    async publish(): Promise<void> {
      for (const name of await downloaded())
        if (existsSync(hidden(name))) await rename(hidden(name), shown(name));
    },

    async remove(): Promise<void> {
      const names = await downloaded();
      if (names.length === 0) return;
      for (const path of [...names.map(shown), ...names.map(hidden), unfinished, shown(RECEIPT)])
        await rm(path, { force: true });
      if ((await readdir(directory)).length === 0) await rmdir(directory);
    },
  };
}

/** The runs of a product that have a directory, newest first. */
export async function runsOnDisk(root: string, product: string): Promise<string[]> {
  await mkdir(root, { recursive: true });
  const pattern = new RegExp(`^lubberline-${product}-(\\d{10})$`);
  return (await readdir(root))
    .flatMap((name) => pattern.exec(name)?.[1] ?? [])
    .sort()
    .reverse();
}
