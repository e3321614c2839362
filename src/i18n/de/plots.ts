export const plots = {
  track: {
    show: 'Auf Karte zeigen',
    hide: 'Ausblenden',
    hideNamed: '{{name}} auf der Karte ausblenden',
    loading: 'Track wird gelesen…',
    unreadable: 'Track nicht angezeigt: Er war nicht lesbar. Bitte erneut versuchen.',
    noLine: 'Track nicht angezeigt: Er enthält keine Linie.',
  },
  target: {
    title: 'Anpeilen',
    hint: 'Handy flach halten und über den Pfeil visieren.',
    cancel: 'Peilung abbrechen',
  },
  fix: {
    title: 'Kreuzpeilung',
    timed: 'Ort {{time}}',
    timedWithGps: 'Ort {{time}} · {{distance}} vom GPS-Ort',
    unreliable: '{{label}} (unsicher)',
    oneLine: 'Standlinie {{time}}',
    needsSecondLine: 'Peilen Sie ein weiteres Objekt.',
    none: 'Kein Ort aus Peilungen',
    openHint: 'Öffnet den Ort und seine Peilungen',
    position: 'Position um {{time}}',
    triangle: 'Fehlerdreieck',
    longestSide: 'Längste Seite',
    needsThirdLine: 'Prüfen Sie den Ort mit einer dritten Peilung.',
    noTriangle: 'Zwei der Linien schneiden sich nicht.',
    gpsDistance: 'Distanz zum GPS-Ort',
    atLastBearing: 'Bei der letzten Peilung',
    noGps: 'Es gab keine gute GPS-Position.',
    bearings: 'Peilungen',
    center: 'Ort zeigen',
    clear: 'Linien löschen',
  },
  warning: {
    noCrossing: {
      title: 'Die Linien schneiden sich nicht',
      body: 'Prüfen Sie, ob Sie die richtigen Objekte gepeilt haben. Peilen Sie erneut.',
    },
    disturbed: {
      title: 'Magnetische Störung',
      body: 'Eine gestrichelte Linie kann falsch sein. Peilen Sie erneut, fern von Magneten und Stahl.',
    },
    mismatch: {
      title: 'Die Peilungen passen nicht zusammen',
      body: 'Eine davon ist falsch. Prüfen Sie die Objekte und peilen Sie erneut.',
    },
    narrowAngle: {
      title: 'Schnittwinkel nur {{degrees}}°',
      body: 'Der Ort kann weit abweichen. Wählen Sie ein Objekt, das weiter seitlich liegt.',
    },
    longTimeSpan: {
      title: '{{duration}} zwischen den Peilungen',
      body: 'Hat sich das Boot bewegt, ist der Ort falsch. Peilen Sie erneut, kurz nacheinander.',
    },
  },
};
