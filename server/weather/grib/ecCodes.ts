import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { MESSAGE_KEYS, type Message } from './messages';

const TOOL_TIMEOUT_MS = 30 * 60_000;

/** Short lines keep each turn of the event loop short. */
const VALUES_PER_LINE = 200;

/** A tool's output, line by line. The tool does the heavy work, in a process of its own. */
async function* linesFrom(tool: string, args: string[], signal: AbortSignal, input = '') {
  const child = spawn(tool, args, {
    signal,
    timeout: TOOL_TIMEOUT_MS,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const failure = once(child, 'close').then(
    ([code]) => (code === 0 ? null : new Error('it is damaged or incomplete')),
    (error: unknown) => error,
  );
  // A tool that ends without reading its input is reported by its exit code.
  child.stdin.on('error', () => {}).end(input);
  try {
    yield* createInterface({ input: child.stdout });
    const error = await failure;
    if (error) throw error;
  } finally {
    child.kill();
  }
}

async function textFrom(tool: string, args: string[], signal: AbortSignal): Promise<string> {
  let text = '';
  for await (const line of linesFrom(tool, args, signal)) text += line;
  return text;
}

export const hasEcCodes = (signal: AbortSignal): Promise<boolean> =>
  textFrom('grib_ls', ['-V'], signal).then(
    () => true,
    () => false,
  );

/** One entry a field, also where a message holds several. */
export async function listMessages(path: string, signal: AbortSignal): Promise<Message[]> {
  const json = await textFrom('grib_ls', ['-j', '-p', MESSAGE_KEYS.join(), path], signal);
  if (!json.includes('"messages"')) throw new Error('it is not a GRIB file');
  return (JSON.parse(json) as { messages: Message[] }).messages;
}

/** The values of the chosen fields in file order, a few at a time. No batch spans two fields. */
export async function* readValues(path: string, counts: number[], signal: AbortSignal) {
  const rules = counts.map(
    (count) => `if (count == ${count}) { print "[values%.7g!${VALUES_PER_LINE}]"; }`,
  );
  for await (const line of linesFrom('grib_filter', ['-', path], signal, rules.join('\n'))) {
    const text = line.trim();
    if (text) yield text.split(' ').map(parseFloat);
  }
}
