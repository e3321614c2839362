import type { createAnchorHistory } from '../anchorHistory';
import type { createRoutes, createWaypoints } from '../navigation/savedItems';
import type { createTracks } from '../tracks';

/** The services that own what is imported and exported. */
export interface DataServices {
  anchorHistory: ReturnType<typeof createAnchorHistory>;
  tracks: ReturnType<typeof createTracks>;
  waypoints: ReturnType<typeof createWaypoints>;
  routes: ReturnType<typeof createRoutes>;
}

export async function waitUntilDataLoaded(services: DataServices): Promise<void> {
  await services.tracks.waitUntilIdle();
  await services.waypoints.waitUntilLoaded();
  await services.routes.waitUntilLoaded();
}
