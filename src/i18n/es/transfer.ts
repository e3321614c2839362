export const transfer = {
  title: 'Importar y exportar GPX',
  defaultTrackName: 'Track importado {{number}}',
  kinds: {
    tracks: 'Tracks',
    waypoints: 'Waypoints',
    routes: 'Rutas',
    bearings: 'Demoras',
    anchorages: 'Fondeos',
  },
  import: {
    action: 'Importar GPX',
    hint: 'De un plóter o de otra app',
    reading: 'Leyendo el archivo',
    preview: '¿Añadir esto?',
    nothingNew: 'Nada que añadir',
    noItems: 'Este archivo no tiene tracks, waypoints ni rutas.',
    confirm: 'Añadir',
    saving: 'Añadiendo',
    done: 'Añadido',
    failed: 'No se ha añadido nada',
    chooseAnother: 'Elegir otro archivo',
    interrupted:
      'Se interrumpió una importación o restauración. No se añadió nada. Vuelve a abrir el archivo.',
    points_one: '{{amount}} punto',
    points_other: '{{amount}} puntos',
    trackFigures: '{{points}} · {{distance}}',
    moreNames: '{{names}}, …',
  },
  skipped: {
    title: 'Omitido',
    duplicate: 'Ya en este móvil',
    empty: 'Sin puntos',
    points: 'Puntos',
    invalidPosition: 'La posición falta o es errónea',
    times: 'Horas',
    invalidTime: 'No se han podido leer. Sus puntos se conservan.',
  },
  errors: {
    empty: 'Este archivo está vacío. Expórtalo de nuevo desde la otra app.',
    tooLarge: 'Este archivo supera {{maxSize}}. Exporta menos tracks cada vez.',
    notGpx: 'No es un archivo GPX ni una copia de Lubberline. En la otra app, exporta como GPX.',
    encoding:
      'El texto de este archivo no se puede leer como {{encoding}}. Expórtalo de nuevo como UTF-8.',
    malformed:
      'Este archivo está dañado en la línea {{line}}. Expórtalo de nuevo desde la otra app.',
    truncated: 'Este archivo está cortado: le falta el final. Cópialo o expórtalo de nuevo.',
    tooManyWaypoints: 'El límite es de {{max}} waypoints. Borra algunos o usa un archivo menor.',
    tooManyRoutePoints:
      'El límite es de {{max}} puntos entre todas las rutas. Borra una ruta o usa un archivo menor.',
    tooManyTracks: 'El límite es de {{max}} tracks. Borra algunos o usa un archivo menor.',
    tooManyBearings: 'El límite es de {{max}} demoras. Borra antes algunas.',
    notBackup:
      'No es una copia de Lubberline, o está dañada. Si es un GPX comprimido, descomprímelo antes.',
    damagedBackup: 'Esta copia está dañada o cortada. Vuelve a transferirla o usa otra.',
    newerBackup:
      'Esta copia es de una versión más reciente de Lubberline. Actualiza la app e inténtalo de nuevo.',
    unreadable:
      'No se ha podido abrir el archivo. Guárdalo en este móvil, comprueba el espacio libre e inténtalo de nuevo.',
    writeFailed:
      'No se ha podido guardar. El móvil puede estar lleno. Libera espacio e inténtalo de nuevo.',
  },
  export: {
    waypoints: 'Exportar waypoints',
    routes: 'Exportar rutas',
    route: 'Exportar GPX',
    everything: 'Exportar todo',
    hint: 'Para cambiar de móvil, usa Crear copia en Ajustes.',
    progress: 'Exportando GPX',
    busy: 'Hay otra exportación en curso. Vuelve a intentarlo cuando termine.',
    failed: 'No se ha podido exportar. El móvil puede estar lleno o un track, dañado.',
  },
  backup: {
    title: 'Copia de seguridad',
    action: 'Crear copia',
    hint: 'Un archivo con tus tracks, waypoints, rutas, demoras, historial de fondeos, datos del barco y ajustes. Sin cartas ni vinculación.',
    fileName: 'Copia de Lubberline',
    progress: 'Creando la copia',
    failed:
      'No se ha podido crear la copia. El móvil puede estar lleno. Libera espacio e inténtalo de nuevo.',
  },
  restore: {
    action: 'Restaurar',
    hint: 'Añade el contenido de una copia. No se borra nada.',
    preview: '¿Restaurar esta copia?',
    confirm: 'Restaurar',
    saving: 'Restaurando',
    madeAt: 'Copia del {{time}}',
    settings: 'Ajustes',
    settingsHint: 'Sustituyen a los de este móvil',
    done: 'Restaurado',
  },
};
