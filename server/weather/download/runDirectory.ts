import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as z from 'zod/mini';

const MANIFEST_NAME = '.downloaded.json';

/** Lists what the relay downloaded into a directory. It removes nothing that is not listed. */
const manifestSchema = z.object({
  version: z.literal(1),
  files: z.array(z.string().check(z.regex(/^f\d{3}\.grib2$/))),
});

/** One product of one run, in a directory of its own. Its files are hidden until it is published. */
export function openRunDirectory(root: string, product: string, runStamp: string) {
  const directory = join(root, `lubberline-${product}-${runStamp}`);
  const getVisiblePath = (name: string) => join(directory, name);
  const getHiddenPath = (name: string) => join(directory, `.${name}`);
  const temporaryPath = getHiddenPath('part');

  async function writeAtomically(path: string, data: string | Buffer): Promise<void> {
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, path);
  }

  const listDownloadedFiles = () =>
    readFile(getVisiblePath(MANIFEST_NAME), 'utf8')
      .then((text) => manifestSchema.parse(JSON.parse(text)).files)
      .catch((): string[] => []);

  return {
    isPublished: (name: string) => existsSync(getVisiblePath(name)),
    has: (name: string) => existsSync(getVisiblePath(name)) || existsSync(getHiddenPath(name)),

    async add(name: string, bytes: Buffer): Promise<void> {
      const files = [...new Set([...(await listDownloadedFiles()), name])];
      await writeAtomically(getVisiblePath(MANIFEST_NAME), JSON.stringify({ version: 1, files }));
      await writeAtomically(getHiddenPath(name), bytes);
    },

    async publish(): Promise<void> {
      for (const name of await listDownloadedFiles())
        if (existsSync(getHiddenPath(name)))
          await rename(getHiddenPath(name), getVisiblePath(name));
    },

    async remove(): Promise<void> {
      const names = await listDownloadedFiles();
      if (names.length === 0) return;
      for (const path of [
        ...names.map(getVisiblePath),
        ...names.map(getHiddenPath),
        temporaryPath,
        getVisiblePath(MANIFEST_NAME),
      ])
        await rm(path, { force: true });
      if ((await readdir(directory)).length === 0) await rmdir(directory);
    },
  };
}

/** The runs of a product that have a directory, newest first. */
export async function listStoredRuns(root: string, product: string): Promise<string[]> {
  await mkdir(root, { recursive: true });
  const pattern = new RegExp(`^lubberline-${product}-(\\d{10})$`);
  return (await readdir(root))
    .flatMap((name) => pattern.exec(name)?.[1] ?? [])
    .sort()
    .reverse();
}
