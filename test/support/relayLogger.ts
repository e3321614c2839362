import { createLogger } from '../../server/logger';

/** The relay's real logger, with its parsed lines in `entries` and their texts in `messages`. */
export function createTestLogger() {
  const entries = [];
  const messages = [];
  const logger = createLogger({
    write(line) {
      entries.push(JSON.parse(line));
      messages.push(entries.at(-1).msg);
    },
  });
  return { logger, entries, messages };
}
