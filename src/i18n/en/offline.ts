export const offline = {
  token: {
    refused: 'Mapbox refused this app’s access token. Saved charts still work.',
    missing: 'This build has no Mapbox access token, so charts cannot be loaded.',
  },
  saveFailed: 'Charts are not being saved for offline use. The phone may be full.',
  removeFailed: 'Some saved charts could not be removed. Try again later.',
} as const;
