export const chart = {
  label:
    'Carta. Tocca un segnalamento per i dettagli. Tieni premuto un punto per distanza e rilevamento.',
  credit: '© Mapbox © OpenStreetMap',
  engineFailed: 'Impossibile avviare la carta. Le posizioni sono mostrate su un reticolo.',
  noBoat: 'Non c’è ancora una posizione da seguire.',
  lastPosition: 'Ultima posizione',
  approximate: '{{point}} (approssimato)',
  controls: {
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    follow: 'Segui la barca',
    release: 'Smetti di seguire la barca',
    northUp: 'N, nord in alto. Passa a rotta in alto',
    courseUp: 'COG, rotta in alto. Passa a nord in alto',
    noCourse: 'COG? Manca la rotta, quindi il nord è in alto. Passa a nord in alto',
    northUpShort: 'N',
    courseUpShort: 'COG',
    noCourseShort: 'COG?',
  },
  notice: {
    hint: 'Tocca un segnalamento per i dettagli. Tieni premuto per distanza e rilevamento.',
    accept: 'Ho capito',
  },
  card: {
    place: 'Posizione scelta',
    light: 'Luce',
    position: 'Posizione',
    range: 'Dist.',
    bearing: 'Ril.',
    fromLastFix: 'Nessun fix: misurato dall’ultima posizione nota.',
    noBoat: 'Nessun fix: mancano distanza e rilevamento.',
  },
};
