import { ImportError } from '../../domain/importError';
import type { FilesPort } from '../../ports/files';

const DIRECTORY = 'import-staging';

export const getStagedPath = (kind: 'track' | 'anchorage', id: string): string =>
  `${DIRECTORY}/${kind}-${id}`;

export async function removeStagedFiles(files: FilesPort): Promise<void> {
  for (const { name } of await files.list(DIRECTORY)) await files.remove(`${DIRECTORY}/${name}`);
}

/** Buffers the text of staged files, which no other service reads, for one chunk of the input. */
export function createStagingWriter(files: FilesPort) {
  const pendingTextByPath = new Map<string, string>();

  return {
    appendText(path: string, text: string): void {
      pendingTextByPath.set(path, (pendingTextByPath.get(path) ?? '') + text);
    },

    async flushWrites(): Promise<void> {
      try {
        for (const [path, text] of pendingTextByPath) await files.append(path, text);
      } catch (error) {
        throw new ImportError({ code: 'writeFailed' }, error);
      }
      pendingTextByPath.clear();
    },
  };
}

export type StagingWriter = ReturnType<typeof createStagingWriter>;
