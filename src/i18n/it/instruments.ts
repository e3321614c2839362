export const instruments = {
  position: { title: 'Posizione', lat: 'Lat', lon: 'Lon' },
  heading: {
    title: 'Prua',
    interference: 'Interferenza',
    noCompass: 'No bussola',
    cogMismatch: 'Lontana da COG',
    offMount: 'Tel. spostato',
    turned: 'Tel. ruotato?',
  },
  fix: { coarse: 'GPS debole', unconfirmed: 'Verifica' },
  sog: { title: 'SOG' },
  cog: { title: 'COG' },
  heel: { title: 'Sband.', port: 'Sin.', starboard: 'Dritta', offMount: 'Spostato' },
  log: { title: 'Log' },
  average: { title: 'Velocità media' },
  time: { title: 'Ora', local: 'Locale', utc: 'UTC' },
  changeUnit: '{{title}}: tieni premuto per cambiare unità',
  nowSpeed: 'Ora le velocità sono in {{unit}}',
  nowNorth: {
    magnetic: 'Ora le direzioni sono magnetiche (M)',
    true: 'Ora le direzioni sono vere (V)',
  },
};
