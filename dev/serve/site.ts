import express from 'express';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';

import { LOOPBACK, urlOf } from './addresses';
import { startBackends } from './backends';
import { findFreePorts } from './freePorts';

/** Serves a web export with its relay and tiles on free loopback ports. */
export async function serveSite(exportDirectory: string) {
  const ports = await findFreePorts(randomInt(20_000, 30_000));
  const stopBackends = await startBackends(ports);
  const server = express()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }))
    .listen(ports.app, LOOPBACK);
  await once(server, 'listening');

  return {
    url: urlOf(ports.app),
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await stopBackends();
    },
  };
}
