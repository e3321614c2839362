export const chart = {
  label:
    'Carta. Toca una marca para ver sus datos. Mantén pulsado un punto para ver distancia y demora.',
  credit: '© Mapbox © OpenStreetMap',
  engineFailed: 'No se ha podido iniciar la carta. Las posiciones se muestran en una cuadrícula.',
  noBoat: 'Aún no hay posición que seguir.',
  lastPosition: 'Última posición',
  approximate: '{{point}} (aproximado)',
  controls: {
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    follow: 'Seguir al barco',
    release: 'Dejar de seguir al barco',
    northUp: 'N, norte arriba. Cambiar a rumbo arriba',
    courseUp: 'COG, rumbo arriba. Cambiar a norte arriba',
    noCourse: 'COG? Aún no hay rumbo y el norte queda arriba. Cambiar a norte arriba',
    northUpShort: 'N',
    courseUpShort: 'COG',
    noCourseShort: 'COG?',
  },
  notice: {
    hint: 'Toca una marca para ver sus datos. Mantén pulsado un punto: distancia y demora.',
    accept: 'Entendido',
  },
  card: {
    place: 'Posición elegida',
    light: 'Luz',
    position: 'Posición',
    range: 'Dist.',
    bearing: 'Dem.',
    fromLastFix: 'Sin GPS: medido desde la última posición conocida.',
    noBoat: 'Sin GPS: aún no hay distancia ni demora.',
  },
};
