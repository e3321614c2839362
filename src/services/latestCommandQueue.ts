import type { FeatureContext } from './featureContext';

const COMMAND_TIMEOUT_MS = 3000;

type Command = () => Promise<void>;

interface Attempt {
  command: Command;
  startedAtMs: number;
  hasFailed: boolean;
}

/**
 * Returns a function that sends a command to one alarm output, where only the latest command
 * matters. Commands run one at a time, so that "stop" cannot overtake "start". One that hangs blocks
 * the next for at most `COMMAND_TIMEOUT_MS`. One that fails or hangs is logged under `operation` and
 * retried; the caller never waits or sees an error.
 */
export function createLatestCommandQueue(context: FeatureContext, operation: string) {
  const { elapsedClock, logger, ticker, addCleanup, isStopped } = context;
  let latestCommand: Command | null = null;
  let pendingCommand: Command | null = null;
  let currentAttempt: Attempt | null = null;
  let hasLoggedFailure = false;

  function logFirstFailure(error: unknown): void {
    if (!hasLoggedFailure) logger.logError('alarm', operation, error);
    hasLoggedFailure = true;
  }

  async function runCommand(command: Command): Promise<void> {
    const attempt: Attempt = {
      command,
      startedAtMs: elapsedClock.getElapsedMs(),
      hasFailed: false,
    };
    currentAttempt = attempt;
    pendingCommand = null;
    try {
      await command();
      hasLoggedFailure = false;
      if (currentAttempt?.command === command) currentAttempt = null;
      // It had timed out, and by finishing now may have undone the command that followed it.
      else if (command !== latestCommand) pendingCommand = latestCommand;
    } catch (error) {
      attempt.hasFailed = true;
      logFirstFailure(error);
    }
    if (pendingCommand) processQueue();
  }

  function processQueue(): void {
    if (isStopped()) return;
    const attempt = currentAttempt;
    if (attempt && elapsedClock.getElapsedMs() - attempt.startedAtMs >= COMMAND_TIMEOUT_MS) {
      if (!attempt.hasFailed) {
        logFirstFailure(new Error(`No result within timeoutMs=${COMMAND_TIMEOUT_MS}`));
      }
      void runCommand(pendingCommand ?? attempt.command);
    } else if (pendingCommand && (!attempt || attempt.hasFailed)) {
      void runCommand(pendingCommand);
    }
  }

  addCleanup(ticker.onTick(processQueue));

  return (command: Command): void => {
    latestCommand = command;
    pendingCommand = command;
    processQueue();
  };
}
