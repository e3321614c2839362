export const settings = {
  title: 'Settings',
  light: 'Theme and dimmer',
  display: 'Display',
  theme: { title: 'Theme', day: 'Day', night: 'Night', red: 'Red', auto: 'Auto' },
  themeHint: {
    day: 'Strong contrast for sunlight.',
    night: 'Dark, for the evening and the cabin.',
    red: 'Red on black keeps your night vision.',
    auto: 'Day until sunset, then Night. Red when it is dark.',
  },
  dimmer: {
    title: 'Dimmer',
    release: 'Let the phone set the brightness',
    automatic: 'The phone sets the brightness.',
    level: 'Brightness is {{pct}}% while Lubberline is open.',
  },
  glove: { title: 'Glove mode', hint: 'Larger buttons for gloves and wet hands' },
  language: { title: 'Language', phone: 'System' },
  units: 'Units',
  speedUnit: { title: 'Speed', kn: 'Knots (kn)', 'km/h': 'km/h', 'm/s': 'm/s' },
  region: {
    title: 'Region',
    hint: 'Sets speed, length and temperature',
    custom: 'You use your own mix of units',
    europe: 'Europe',
    uk: 'UK',
    us: 'US',
  },
  lengthUnit: {
    title: 'Length',
    hint: 'For short distances, depths and heights',
    m: 'Metres (m)',
    ft: 'Feet (ft)',
  },
  temperatureUnit: { title: 'Temperature', celsius: 'Celsius (°C)', fahrenheit: 'Fahrenheit (°F)' },
  headingRef: {
    title: 'Heading reference',
    hint: 'For heading, course and every bearing',
    magnetic: 'Magnetic (M)',
    true: 'True (T)',
  },
  advanced: 'Advanced',
  about: {
    title: 'About',
    row: 'About and privacy',
    version: 'Version {{version}}',
    safety: {
      title: 'Safety',
      chart: {
        title: 'Not an official chart',
        body: 'The chart has no depths, and sea marks may be missing or out of date. It does not replace an official chart.',
      },
      alarm: {
        title: 'Do not rely on the phone alone',
        body: 'A phone can lose power, lose GPS or stop the app. Keep it charging and test the sound before you sleep.',
      },
    },
    privacy: {
      title: 'Privacy',
      phone: {
        title: 'On this phone',
        body: 'There are no accounts, adverts or analytics. Tracks, waypoints, routes, bearings and settings stay here unless you share them. On Android, Google’s ML Kit reads a scanned code on the phone, with its usage reports removed.',
      },
      mapbox: {
        title: 'Sent to Mapbox',
        body: 'Requests for the chart areas that you view or download, with your IP address. Usage reports are off, but Mapbox still counts active installations for billing.',
      },
      relay: {
        title: 'Sent to our server',
        body: 'While a watcher is paired: the boat’s position, anchor, radius, alarm state and battery level. The server keeps the last message in memory until you disarm, or for at most 24 hours. It drops a silent boat’s position after one hour. For weather: the area in view on the chart, or the area around the boat for its forecast table and the Anchor screen, never your exact position. The server sees your IP address and does not log it.',
      },
    },
    credits: {
      title: 'Credits',
      chart: {
        title: 'Chart',
        body: '© Mapbox. Map data and sea marks © OpenStreetMap contributors, under the ODbL.',
      },
      weather: { title: 'Weather', body: 'NOAA’s GFS and GFS-Wave models.' },
      tides: {
        title: 'Tides',
        body: 'The Neaps tide predictor (MIT) and tide database, with stations from NOAA, Kartverket (CC BY 4.0) and TICON-4 by Hart-Davis, Dettmering and Seitz (CC BY 4.0), filtered and rounded. Each station shows its full credit.',
      },
      variation: {
        title: 'Variation',
        body: 'World Magnetic Model 2025, by NOAA NCEI and the British Geological Survey.',
      },
      type: {
        title: 'Digits and icons',
        body: 'Roboto Condensed (SIL Open Font License) and Material Design Icons (Apache 2.0).',
      },
    },
  },
} as const;
