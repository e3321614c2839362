export const chart = {
  label:
    'Karte. Für Details auf ein Seezeichen tippen. Für Distanz und Peilung eine Stelle gedrückt halten.',
  credit: '© Mapbox © OpenStreetMap',
  engineFailed: 'Die Karte startet nicht. Positionen erscheinen auf einem Gitter.',
  noBoat: 'Noch keine Position zum Folgen.',
  lastPosition: 'Letzte Position',
  approximate: '{{point}} (ungefähr)',
  controls: {
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    follow: 'Dem Boot folgen',
    release: 'Dem Boot nicht mehr folgen',
    northUp: 'N, Nord oben. Zu Kurs oben wechseln',
    courseUp: 'COG, Kurs oben. Zu Nord oben wechseln',
    noCourse: 'COG? Noch kein Kurs, daher ist Nord oben. Zu Nord oben wechseln',
    northUpShort: 'N',
    courseUpShort: 'COG',
    noCourseShort: 'COG?',
  },
  notice: {
    hint: 'Seezeichen antippen: Details. Karte gedrückt halten: Distanz und Peilung.',
    accept: 'Verstanden',
  },
  card: {
    place: 'Gewählte Position',
    light: 'Feuer',
    position: 'Position',
    range: 'Dist.',
    bearing: 'Plg.',
    fromLastFix: 'Kein Fix: ab der letzten bekannten Position gemessen.',
    noBoat: 'Kein Fix: noch keine Distanz oder Peilung.',
  },
};
