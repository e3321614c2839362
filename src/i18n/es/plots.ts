export const plots = {
  track: {
    show: 'Ver en la carta',
    hide: 'Quitar de la carta',
    hideNamed: 'Quitar {{name}} de la carta',
    loading: 'Leyendo el track…',
    unreadable: 'Track no mostrado: no se ha podido leer. Inténtalo de nuevo.',
    noLine: 'Track no mostrado: no tiene línea que dibujar.',
  },
  target: {
    title: 'Apunta a',
    hint: 'Pon el móvil horizontal y mira a lo largo de la flecha.',
    cancel: 'Cancelar esta demora',
  },
  fix: {
    title: 'Situación por demoras',
    timed: 'Situación {{time}}',
    timedWithGps: 'Situación {{time}} · a {{distance}} del GPS',
    unreliable: '{{label}} (no\u00A0fiable)',
    oneLine: 'Línea {{time}}',
    needsSecondLine: 'Toma una demora a otra marca.',
    none: 'Sin situación por demoras',
    openHint: 'Abre la situación y sus demoras',
    position: 'Posición a las {{time}}',
    triangle: 'Triángulo de error',
    longestSide: 'Su lado mayor',
    needsThirdLine: 'Toma una tercera demora para comprobar la situación.',
    noTriangle: 'Dos de las líneas no se cortan.',
    gpsDistance: 'Distancia al GPS',
    atLastBearing: 'En la última demora',
    noGps: 'No había posición GPS fiable.',
    bearings: 'Demoras',
    center: 'Ver situación',
    clear: 'Borrar líneas',
  },
  warning: {
    noCrossing: {
      title: 'Las líneas no se cortan',
      body: 'Comprueba que apuntaste a las marcas correctas. Repite las demoras.',
    },
    disturbed: {
      title: 'Interferencia magnética',
      body: 'Una línea discontinua puede ser errónea. Aléjate de imanes y acero y repite la demora.',
    },
    mismatch: {
      title: 'Las demoras no concuerdan',
      body: 'Una de ellas es errónea. Comprueba las marcas y repite las demoras.',
    },
    narrowAngle: {
      title: 'Las líneas se cortan a solo {{degrees}}°',
      body: 'La situación puede tener un gran error. Elige una marca más abierta.',
    },
    longTimeSpan: {
      title: 'Hay {{duration}} entre las demoras',
      body: 'Si el barco se ha movido, la situación es errónea. Repítelas, una justo tras otra.',
    },
  },
};
