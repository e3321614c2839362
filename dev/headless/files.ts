import type { FilesPort } from '../../src/ports/files';
import { refuseIfFull, type Handset } from './handset';

export function createMemoryFiles(handset: Handset): FilesPort {
  const texts = new Map<string, string>();

  async function write(path: string, text: string) {
    refuseIfFull(handset);
    texts.set(path, text);
  }

  return {
    write,
    append: (path, text) => write(path, (texts.get(path) ?? '') + text),
    read: async (path) => texts.get(path) ?? null,
    readPart: async (path, offset, length) =>
      (texts.get(path) ?? '').slice(offset, offset + length),
    list: async (folder) =>
      [...texts]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, text]) => ({ name: path.slice(folder.length + 1), sizeBytes: text.length })),
    remove: async (path) => void texts.delete(path),
  };
}
