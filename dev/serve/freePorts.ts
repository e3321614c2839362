import { createServer } from 'node:net';

import { LOOPBACK, portsFrom } from './addresses';

const MAX_ATTEMPTS = 50;

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });

/** The first free set of ports for the app, the relay and the tiles. */
export async function findFreePorts(from: number) {
  for (let port = from; port < from + MAX_ATTEMPTS; port += 1) {
    const ports = portsFrom(port);
    if ((await Promise.all(Object.values(ports).map(isFree))).every(Boolean)) return ports;
  }
  throw new Error(`No three ports in a row are free from ${from}. Set PORT to another number.`);
}
