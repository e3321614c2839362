export const instruments = {
  position: { title: 'Position', lat: 'Breite', lon: 'Länge' },
  heading: {
    title: 'Steuerkurs',
    interference: 'Störung',
    noCompass: 'Kein Kompass',
    cogMismatch: 'Weit ab COG',
    offMount: 'Handy bewegt',
    turned: 'Handy gedreht?',
  },
  fix: { coarse: 'GPS schwach', unconfirmed: 'Prüfung' },
  sog: { title: 'SOG' },
  cog: { title: 'COG' },
  heel: { title: 'Krängung', port: 'Bb', starboard: 'Stb', offMount: 'Bewegt' },
  log: { title: 'Log' },
  average: { title: 'Ø Fahrt' },
  time: { title: 'Zeit', local: 'Lokal', utc: 'UTC' },
  changeUnit: '{{title}}: zum Wechseln der Einheit gedrückt halten',
  nowSpeed: 'Geschwindigkeit jetzt in {{unit}}',
  nowNorth: {
    magnetic: 'Richtungen jetzt missweisend (mw)',
    true: 'Richtungen jetzt rechtweisend (rw)',
  },
};
