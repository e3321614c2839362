export const settings = {
  title: 'Einstellungen',
  light: 'Farben und Dimmer',
  language: { title: 'Sprache', phone: 'System' },
  display: 'Anzeige',
  theme: { title: 'Farben', day: 'Tag', night: 'Nacht', red: 'Rot', auto: 'Auto' },
  themeHint: {
    day: 'Starker Kontrast für Sonnenlicht.',
    night: 'Dunkel, für Abend und Kajüte.',
    red: 'Rot auf Schwarz erhält die Nachtsicht.',
    auto: '„Tag“ bis Sonnenuntergang, dann „Nacht“. „Rot“ bei Dunkelheit.',
  },
  dimmer: {
    title: 'Dimmer',
    release: 'Helligkeit dem Handy überlassen',
    automatic: 'Das Handy regelt die Helligkeit.',
    level: 'Helligkeit {{pct}}\u00A0%, solange Lubberline offen ist.',
  },
  glove: { title: 'Handschuh-Modus', hint: 'Größere Tasten für Handschuhe und nasse Hände' },
  units: 'Einheiten',
  speedUnit: { title: 'Fahrt und Wind', kn: 'Knoten (kn)', 'km/h': 'km/h', 'm/s': 'm/s' },
  region: {
    title: 'Region',
    hint: 'Legt Geschwindigkeit, Länge und Temperatur fest',
    custom: 'Sie nutzen eine eigene Auswahl an Einheiten',
    europe: 'Europa',
    uk: 'UK',
    us: 'USA',
  },
  lengthUnit: {
    title: 'Länge',
    hint: 'Für kurze Distanzen, Tiefen und Höhen',
    m: 'Meter (m)',
    ft: 'Fuß (ft)',
  },
  temperatureUnit: { title: 'Temperatur', celsius: 'Celsius (°C)', fahrenheit: 'Fahrenheit (°F)' },
  headingRef: {
    title: 'Nordbezug',
    hint: 'Für Steuerkurs, COG und alle Peilungen',
    magnetic: 'Missweisend (mw)',
    true: 'Rechtweisend (rw)',
  },
  advanced: 'Erweitert',
  about: {
    title: 'Info',
    row: 'Info und Datenschutz',
    version: 'Version {{version}}',
    safety: {
      title: 'Sicherheit',
      chart: {
        title: 'Keine amtliche Seekarte',
        body: 'Die Karte zeigt keine Tiefen, und Seezeichen können fehlen oder veraltet sein. Sie ersetzt keine amtliche Seekarte.',
      },
      alarm: {
        title: 'Verlassen Sie sich nicht allein aufs Handy',
        body: 'Ein Handy kann ausgehen, GPS verlieren oder die App beenden. Lassen Sie es am Ladekabel und testen Sie vor dem Schlafen den Ton.',
      },
    },
    privacy: {
      title: 'Datenschutz',
      phone: {
        title: 'Auf diesem Handy',
        body: 'Es gibt keine Konten, Werbung oder Analysen. Tracks, Wegpunkte, Routen, Peilungen und Einstellungen bleiben hier, sofern Sie sie nicht teilen. Unter Android liest Googles ML Kit einen gescannten Code auf dem Handy; seine Nutzungsberichte sind entfernt.',
      },
      mapbox: {
        title: 'An Mapbox gesendet',
        body: 'Anfragen für die Kartengebiete, die Sie ansehen oder laden, mit Ihrer IP-Adresse. Nutzungsberichte sind aus, doch Mapbox zählt aktive Installationen für die Abrechnung.',
      },
      relay: {
        title: 'An unseren Server gesendet',
        body: 'Solange eine Fernwache gekoppelt ist: Position des Boots, Anker, Radius, Alarmzustand und Akkustand. Der Server hält die letzte Meldung im Arbeitsspeicher, bis Sie die Wache beenden, höchstens aber 24 Stunden. Die Position eines Boots, das nicht mehr sendet, verwirft er nach einer Stunde. Für das Wetter: der Kartenausschnitt oder, für die Vorhersagetabelle und die Ansicht „Anker“, das Gebiet um das Boot, nie Ihre genaue Position. Der Server sieht Ihre IP-Adresse und protokolliert sie nicht.',
      },
    },
    credits: {
      title: 'Quellen',
      chart: {
        title: 'Karte',
        body: '© Mapbox. Kartendaten und Seezeichen © OpenStreetMap-Mitwirkende, unter der ODbL.',
      },
      weather: { title: 'Wetter', body: 'Die Modelle GFS und GFS-Wave der NOAA.' },
      tides: {
        title: 'Gezeiten',
        body: 'Gezeitenrechner (MIT) und Gezeitendatenbank von Neaps, mit Pegeln von NOAA, Kartverket (CC BY 4.0) und TICON-4 von Hart-Davis, Dettmering und Seitz (CC BY 4.0), gefiltert und gerundet. Jeder Pegel nennt seine vollständige Quelle.',
      },
      variation: {
        title: 'Missweisung',
        body: 'World Magnetic Model 2025, von NOAA NCEI und dem British Geological Survey.',
      },
      type: {
        title: 'Ziffern und Symbole',
        body: 'Roboto Condensed (SIL Open Font License) und Material Design Icons (Apache 2.0).',
      },
    },
  },
};
