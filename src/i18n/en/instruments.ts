export const instruments = {
  position: { title: 'Position', lat: 'Lat', lon: 'Lon' },
  heading: {
    title: 'Heading',
    label: 'HDG',
    variation: 'Var',
    interference: 'Interference',
    noCompass: 'No compass',
  },
  sog: { title: 'Speed', label: 'SOG' },
  cog: { title: 'Course', label: 'COG' },
  heel: {
    title: 'Heel',
    port: 'Port',
    starboard: 'Stbd',
    level: 'Level',
    offMount: 'Off mount',
    toward: { port: 'to port', starboard: 'to starboard', level: 'upright' },
  },
  log: { title: 'Log', label: 'Trip' },
  average: { title: 'Average speed', label: 'Avg' },
  time: { title: 'Time', local: 'Local', utc: 'UTC' },
  changeUnit: '{{title}}: hold to change the unit',
  nowSpeed: 'Speeds are now in {{unit}}',
  nowNorth: {
    magnetic: 'Directions are now magnetic (M)',
    true: 'Directions are now true (T)',
  },
} as const;
