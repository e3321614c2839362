import { createRelay } from './relay';
import { serve } from './serve';
import { readSettings, relaySettingsSchema } from './settings';
import { openForecastSource } from './weather/open';

const log = (line: string) => console.log(`${new Date().toISOString()} ${line}`);

async function main(): Promise<void> {
  const { RELAY_KEY, HOST, PORT, TRUST_PROXY } = readSettings(relaySettingsSchema, process.env);
  const forecasts = openForecastSource(process.env, log);
  const relay = createRelay({ key: RELAY_KEY, trustProxy: TRUST_PROXY, forecasts, log });
  const serving = await serve(relay, HOST, PORT);
  const signalled = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  log(`Relay listening on ${serving.url}`);

  await signalled;
  await serving.close();
  log('Relay stopped');
}

main().catch((error: Error) => {
  console.error(`The relay cannot run.\n${error.message}`);
  process.exitCode = 1;
});
