import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/**
 * Writes one JSON object a line, to standard output by default. Never pass it a request or an error
 * from one: they may hold a position, code, secret or client address.
 */
export const createLogger = (destination?: DestinationStream): Logger =>
  pino(
    {
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
    },
    destination,
  );
