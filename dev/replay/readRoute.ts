import type { GpxRoute } from '../../src/domain/gpx/contentBuilder';
import { createGpxReader } from '../../src/domain/gpx/reader';

/** The first route of a GPX file, if it has one. Throws if any part of the file is malformed. */
export function readFirstRoute(gpxBytes: Uint8Array): GpxRoute | undefined {
  const routes: GpxRoute[] = [];
  const reader = createGpxReader({ onRoute: (route) => routes.push(route) });
  reader.readChunk(gpxBytes);
  reader.finishReading();
  return routes[0];
}
