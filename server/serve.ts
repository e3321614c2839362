import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Relay } from './relay';

/** Longer than a boat's pause between messages, and than nginx keeps an idle connection. */
const KEEP_ALIVE_MS = 75_000;
/** After a restart every boat and watcher connects within seconds. */
const BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 5000;

export interface Serving {
  url: string;
  /** Takes no new connection, and gives the requests under way five seconds to finish. */
  close(): Promise<void>;
}

export async function serve(relay: Relay, host: string, port: number): Promise<Serving> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, relay.app);
  try {
    await once(server.listen({ host, port, backlog: BACKLOG }), 'listening');
  } catch (error) {
    await relay.close();
    throw error;
  }
  const bound = server.address() as AddressInfo;

  return {
    url: `http://${bound.family === 'IPv6' ? `[${bound.address}]` : bound.address}:${bound.port}`,
    async close() {
      const idleCheckTimer = setInterval(() => server.closeIdleConnections(), 20);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(server.close(), 'close'), relay.close()]);
      clearInterval(idleCheckTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
