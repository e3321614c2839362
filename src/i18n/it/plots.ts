export const plots = {
  track: {
    show: 'Vedi su carta',
    hide: 'Togli dalla carta',
    hideNamed: 'Togli {{name}} dalla carta',
    loading: 'Lettura traccia…',
    unreadable: 'Traccia non mostrata: impossibile leggerla. Riprova.',
    noLine: 'Traccia non mostrata: non ha una linea da disegnare.',
  },
  target: {
    title: 'Punta su',
    hint: 'Tieni il telefono in piano e traguarda lungo la freccia.',
    cancel: 'Annulla questo rilevamento',
  },
  fix: {
    title: 'Punto nave da rilevamenti',
    timed: 'Punto {{time}}',
    timedWithGps: 'Punto {{time}} · a {{distance}} dal GPS',
    unreliable: '{{label}} (non\u00A0affidabile)',
    oneLine: 'Linea {{time}}',
    needsSecondLine: 'Rileva un altro punto cospicuo.',
    none: 'Nessun punto nave',
    openHint: 'Apre il punto nave e i suoi rilevamenti',
    position: 'Posizione alle {{time}}',
    triangle: 'Triangolo d’errore',
    longestSide: 'Il lato più lungo',
    needsThirdLine: 'Prendi un terzo rilevamento per verificare il punto nave.',
    noTriangle: 'Due linee non si incrociano.',
    gpsDistance: 'Distanza dal GPS',
    atLastBearing: 'All’ultimo rilevamento',
    noGps: 'Non c’era una posizione GPS affidabile.',
    bearings: 'Rilevamenti',
    center: 'Vedi punto',
    clear: 'Togli linee',
  },
  warning: {
    noCrossing: {
      title: 'Le linee non si incrociano',
      body: 'Controlla di aver mirato ai punti giusti. Ripeti i rilevamenti.',
    },
    disturbed: {
      title: 'Interferenza magnetica',
      body: 'Una linea tratteggiata può essere errata. Allontanati da magneti e acciaio e ripeti il rilevamento.',
    },
    mismatch: {
      title: 'I rilevamenti non concordano',
      body: 'Uno è errato. Controlla i punti rilevati e ripeti i rilevamenti.',
    },
    narrowAngle: {
      title: 'Le linee si incrociano a soli {{degrees}}°',
      body: 'Il punto nave può essere molto errato. Scegli un punto cospicuo più di lato.',
    },
    longTimeSpan: {
      title: 'Rilevamenti presi a {{duration}} di intervallo',
      body: 'Se la barca si è mossa, il punto nave è errato. Ripetili, uno subito dopo l’altro.',
    },
  },
};
