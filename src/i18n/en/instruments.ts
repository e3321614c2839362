export const instruments = {
  position: { title: 'Position', lat: 'Lat', lon: 'Lon' },
  heading: {
    title: 'Heading',
    interference: 'Interference',
    noCompass: 'No compass',
    cogMismatch: 'Far from COG',
    offMount: 'Phone moved',
    turned: 'Phone turned?',
  },
  fix: { coarse: 'Weak GPS', unconfirmed: 'Checking' },
  sog: { title: 'SOG' },
  cog: { title: 'COG' },
  heel: {
    title: 'Heel',
    port: 'Port',
    starboard: 'Stbd',
    offMount: 'Moved',
  },
  log: { title: 'Log' },
  average: { title: 'Average speed' },
  time: { title: 'Time', local: 'Local', utc: 'UTC' },
  changeUnit: '{{title}}: hold to change the unit',
  nowSpeed: 'Speeds are now in {{unit}}',
  nowNorth: {
    magnetic: 'Directions are now magnetic (M)',
    true: 'Directions are now true (T)',
  },
} as const;
