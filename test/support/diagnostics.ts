/** The fields of each entry of the log with this event name, oldest first. */
export async function readLogEntries(logger, event) {
  const lines = (await logger.readLog()).matchAll(/^\S+ \w+ ([^{\n]+) (\{.*\})$/gm);
  return [...lines].filter((line) => line[1] === event).map((line) => JSON.parse(line[2]));
}
