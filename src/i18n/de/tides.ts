export const tides = {
  title: 'Gezeiten',
  loading: 'Gezeiten werden geladen…',
  loadFailed: {
    title: 'Gezeiten nicht geladen',
    body: 'Schließen Sie dies und versuchen Sie es erneut.',
  },
  noStation: {
    title: 'Kein Pegel im Umkreis von {{distance}}',
    body: 'Verschieben Sie die Karte und tippen Sie erneut auf „Gezeiten“, oder nutzen Sie amtliche Gezeitentafeln.',
  },
  noPosition: {
    title: 'Noch keine Position',
    body: 'Warten Sie auf GPS, oder verschieben Sie die Karte und tippen Sie erneut auf „Gezeiten“.',
  },
  negligible: {
    title: 'Hier gibt es kaum Gezeiten',
    body: 'Der Tidenhub liegt unter {{range}}. Wind und Luftdruck bewegen das Wasser stärker.',
  },
  estimate: { title: 'Höhen sind geschätzt', body: 'Sie können um {{error}} oder mehr abweichen.' },
  distance: {
    boat: '{{distance}} vom Boot',
    lastPosition: '{{distance}} von der letzten Position',
    chartCenter: '{{distance}} von der Kartenmitte',
  },
  timeZone: 'Zeiten in der Zeitzone des Handys: {{zone}}',
  timeZoneChange:
    'Zeiten in der Zeitzone des Handys: {{zone}}, Wechsel auf {{nextZone}} am {{date}}',
  outdatedTimeZone:
    'Die Zeiten sind noch in {{zone}}. Die neue Zeitzone des Handys gilt nach einem Neustart von Lubberline.',
  now: 'Jetzt, {{time}}',
  aboveDatum: 'über Kartennull',
  rising: 'Steigt',
  falling: 'Fällt',
  today: 'Heute, {{date}}',
  high: 'HW',
  low: 'NW',
  sunrise: 'Aufgang {{time}}',
  sunset: 'Untergang {{time}}',
  polarDay: 'Die Sonne geht nicht unter',
  polarNight: 'Die Sonne geht nicht auf',
  curve: 'Tidenkurve für {{date}}',
  datum: 'Höhen über Kartennull: {{datum}}.',
  estimatedDatum: 'Höhen über geschätztem Kartennull: {{datum}}.',
  datums: {
    CD: 'Null der amtlichen Seekarten',
    LAT: 'niedrigster Gezeitenwasserstand (LAT)',
    LLWLT: 'niedrigeres Niedrigwasser bei großer Tide (LLWLT)',
    MLLW: 'mittleres niedrigeres Niedrigwasser (MLLW)',
    MLWS: 'mittleres Springniedrigwasser (MLWS)',
    MSL: 'mittlerer Meeresspiegel (MSL)',
    NLLW: 'annähernd niedrigstes Niedrigwasser (NLLW)',
    TLT: 'theoretisch niedrigster Wasserstand (TLT)',
  },
  caution:
    'Dies sind keine amtlichen Gezeitentafeln. Wetter und Flüsse verändern den tatsächlichen Wasserstand.',
  credit: 'Daten: {{credit}}',
  change: {
    falls: 'Wasser fällt bis {{time}} um {{height}}',
    rises: 'Wasser steigt bis {{time}} um {{height}}',
    negligible: 'kaum Gezeiten',
    noStation: 'kein Pegel im Umkreis von {{distance}}',
  },
};
