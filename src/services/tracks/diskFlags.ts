import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';

const DIRECTORY = 'track-flags';

/** Written after the flags' files. Without it, their absence means nothing. */
const VERSION_FILE = 'version-1';

/**
 * - `points`: points are waiting in memory.
 * - `stop`: the stored index lists a stopped track as recording.
 * - `delete`: the stored index lists a deleted track.
 */
const FLAGS = ['points', 'stop', 'delete'] as const;

type DiskFlag = (typeof FLAGS)[number];

/**
 * Tells the next start what could not be saved. A full disk still allows deletion, so each flag is
 * an empty file that is deleted to raise it.
 */
export function createDiskFlags({ adapters: { files }, logger, isStopped }: ServiceContext) {
  const queue = createSerialQueue();
  const raisedFlags = new Set<DiskFlag>();
  let isInitialized = false;

  async function runTask(operation: string, task: () => Promise<void>): Promise<void> {
    if (!isStopped()) await queue.add(task).catch(logger.createErrorHandler('tracks', operation));
  }

  return {
    /** Call once, at start. Resolves to the flags that the previous run left raised. */
    async loadFlags(): Promise<Set<DiskFlag>> {
      await runTask('read disk flags', async () => {
        const names = (await files.list(DIRECTORY)).map(({ name }) => name);
        isInitialized = names.includes(VERSION_FILE);
        for (const flag of FLAGS) if (!names.includes(flag)) raisedFlags.add(flag);
      });
      return new Set(isInitialized ? raisedFlags : []);
    },

    raiseFlag: (flag: DiskFlag) =>
      runTask('raise disk flag', async () => {
        raisedFlags.add(flag);
        await files.remove(`${DIRECTORY}/${flag}`);
      }),

    clearFlags: (...flags: DiskFlag[]) =>
      runTask('clear disk flags', async () => {
        for (const flag of flags.filter((other) => raisedFlags.has(other))) {
          await files.write(`${DIRECTORY}/${flag}`, '');
          raisedFlags.delete(flag);
        }
        if (isInitialized || raisedFlags.size > 0) return;
        await files.write(`${DIRECTORY}/${VERSION_FILE}`, '');
        isInitialized = true;
      }),
  };
}
