import { createLogger } from './logger';
import { createRelay } from './relay';
import { serve } from './serve';
import { readSettings, relaySettingsSchema } from './settings';
import { openForecastSource } from './weather/open';

const logger = createLogger();

async function main(): Promise<void> {
  const { RELAY_KEY, HOST, PORT, TRUST_PROXY } = readSettings(relaySettingsSchema, process.env);
  const forecasts = openForecastSource(process.env, logger);
  const relay = createRelay({ key: RELAY_KEY, trustProxy: TRUST_PROXY, forecasts, logger });
  const server = await serve(relay, HOST, PORT);
  const stopSignal = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  logger.info(`Relay listening on ${server.url}`);

  await stopSignal;
  await server.close();
  logger.info('Relay stopped');
}

main().catch((error: Error) => {
  logger.fatal(`The relay cannot run. ${error.message}`);
  process.exitCode = 1;
});
