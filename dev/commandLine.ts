import { resolve } from 'node:path';

/** npm runs a script in the project's root, and puts the caller's directory in `INIT_CWD`. */
export const resolveTypedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

/** Runs `main`. If it rejects, prints the message and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
