export const settings = {
  title: 'Impostazioni',
  light: 'Tema e luminosità',
  display: 'Schermo',
  theme: { title: 'Tema', day: 'Giorno', night: 'Notte', red: 'Rosso', auto: 'Auto' },
  themeHint: {
    day: 'Forte contrasto per il sole.',
    night: 'Scuro, per la sera e la cabina.',
    red: 'Il rosso su nero preserva la visione notturna.',
    auto: 'Giorno fino al tramonto, poi Notte. Rosso quando è buio.',
  },
  dimmer: {
    title: 'Luminosità',
    release: 'Lascia regolare la luminosità al telefono',
    automatic: 'Il telefono regola la luminosità.',
    level: 'Luminosità: {{pct}}% finché Lubberline è aperta.',
  },
  glove: { title: 'Modalità guanti', hint: 'Pulsanti più grandi per guanti e mani bagnate' },
  language: { title: 'Lingua', phone: 'Sistema' },
  units: 'Unità',
  speedUnit: { title: 'Velocità', kn: 'Nodi (kn)', 'km/h': 'km/h', 'm/s': 'm/s' },
  region: {
    title: 'Regione',
    hint: 'Imposta velocità, lunghezza e temperatura',
    custom: 'Usi una tua combinazione di unità',
    europe: 'Europa',
    uk: 'UK',
    us: 'USA',
  },
  lengthUnit: {
    title: 'Lunghezza',
    hint: 'Per brevi distanze, profondità e altezze',
    m: 'Metri (m)',
    ft: 'Piedi (ft)',
  },
  temperatureUnit: { title: 'Temperatura', celsius: 'Celsius (°C)', fahrenheit: 'Fahrenheit (°F)' },
  headingRef: {
    title: 'Nord di riferimento',
    hint: 'Per prua, rotta e tutti i rilevamenti',
    magnetic: 'Magnetico (M)',
    true: 'Vero (V)',
  },
  advanced: 'Avanzate',
  about: {
    title: 'Informazioni',
    row: 'Informazioni e privacy',
    version: 'Versione {{version}}',
    safety: {
      title: 'Sicurezza',
      chart: {
        title: 'Non è una carta ufficiale',
        body: 'La carta non riporta i fondali e i segnalamenti possono mancare o non essere aggiornati. Non sostituisce una carta ufficiale.',
      },
      alarm: {
        title: 'Non affidarti solo al telefono',
        body: 'Un telefono può scaricarsi, perdere il GPS o fermare l’app. Tienilo in carica e prova il suono prima di dormire.',
      },
    },
    privacy: {
      title: 'Privacy',
      phone: {
        title: 'Su questo telefono',
        body: 'Niente account, pubblicità o statistiche d’uso. Tracce, waypoint, rotte, rilevamenti e impostazioni restano qui, a meno che tu non li condivida. Su Android, ML Kit di Google legge il codice scansionato sul telefono, con i suoi rapporti d’uso rimossi.',
      },
      mapbox: {
        title: 'Inviato a Mapbox',
        body: 'Le richieste delle aree di carta che visualizzi o scarichi, con il tuo indirizzo IP. I rapporti d’uso sono disattivati, ma Mapbox conta comunque le installazioni attive per la fatturazione.',
      },
      relay: {
        title: 'Inviato al nostro server',
        body: 'Finché è abbinata una vedetta: posizione della barca, ancora, raggio, stato dell’allarme e livello della batteria. Il server tiene in memoria l’ultimo messaggio finché non disattivi la guardia, o al massimo per 24 ore. Dopo un’ora scarta la posizione di una barca che non trasmette. Per il meteo: l’area visibile sulla carta, o quella attorno alla barca per la tabella delle previsioni e la schermata Ancora, mai la tua posizione esatta. Il server vede il tuo indirizzo IP e non lo registra.',
      },
    },
    credits: {
      title: 'Crediti',
      chart: {
        title: 'Carta',
        body: '© Mapbox. Dati cartografici e segnalamenti © contributori di OpenStreetMap, con licenza ODbL.',
      },
      weather: { title: 'Meteo', body: 'Modelli GFS e GFS-Wave della NOAA.' },
      tides: {
        title: 'Maree',
        body: 'Calcolo delle maree (MIT) e database delle maree di Neaps, con stazioni di NOAA, Kartverket (CC BY 4.0) e TICON-4 di Hart-Davis, Dettmering e Seitz (CC BY 4.0), filtrate e arrotondate. Ogni stazione mostra l’attribuzione completa.',
      },
      variation: {
        title: 'Declinazione',
        body: 'World Magnetic Model 2025, di NOAA NCEI e British Geological Survey.',
      },
      type: {
        title: 'Cifre e icone',
        body: 'Roboto Condensed (SIL Open Font License) e Material Design Icons (Apache 2.0).',
      },
    },
  },
};
