import { soakNight } from './night';

/** `tsx dev/soak/main.ts SEED...` prints one line of JSON for each night. */
async function main(): Promise<void> {
  for (const seed of process.argv.slice(2).map(Number)) {
    console.log(JSON.stringify({ seed, ...(await soakNight(seed)) }));
  }
}

void main();
