import { parseArgs } from 'node:util';

import { runNight } from './night';

/** `tsx dev/soak/main.ts [--hours HOURS] SEED...` prints one line of JSON for each night. */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { hours: { type: 'string' } },
    allowPositionals: true,
  });
  const hours = values.hours === undefined ? undefined : Number(values.hours);
  for (const seed of positionals.map(Number)) {
    console.log(JSON.stringify({ seed, ...(await runNight(seed, { hours })) }));
  }
}

void main();
