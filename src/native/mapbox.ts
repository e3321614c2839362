export type Mapbox = typeof import('@rnmapbox/maps');

let loading: Promise<Mapbox> | undefined;

async function initializeMapbox(accessToken: string): Promise<Mapbox> {
  const mapbox = await import('@rnmapbox/maps');
  // On Android, turning telemetry off constructs a MapView, which needs the token to be set.
  await mapbox.setAccessToken(accessToken);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

/** The Mapbox library, loaded on first use. Without a token it is never touched: that can crash. */
export const loadMapbox = async (accessToken: string | null | undefined): Promise<Mapbox | null> =>
  accessToken ? (loading ??= initializeMapbox(accessToken)) : null;
