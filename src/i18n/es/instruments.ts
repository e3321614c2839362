export const instruments = {
  position: { title: 'Posición', lat: 'Lat', lon: 'Lon' },
  heading: {
    title: 'Rumbo',
    interference: 'Interferencia',
    noCompass: 'Sin compás',
    cogMismatch: 'Lejos de COG',
    offMount: 'Desplazado',
    turned: '¿Móvil girado?',
  },
  fix: { coarse: 'GPS débil', unconfirmed: 'Validando' },
  sog: { title: 'SOG' },
  cog: { title: 'COG' },
  heel: { title: 'Escora', port: 'Br', starboard: 'Er', offMount: 'Movido' },
  log: { title: 'Corredera' },
  average: { title: 'Vel. media' },
  time: { title: 'Hora', local: 'Local', utc: 'UTC' },
  changeUnit: '{{title}}: mantén pulsado para cambiar la unidad',
  nowSpeed: 'Velocidades ahora en {{unit}}',
  nowNorth: {
    magnetic: 'Direcciones ahora magnéticas (M)',
    true: 'Direcciones ahora verdaderas (V)',
  },
};
