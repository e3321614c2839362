export const mob = {
  title: 'Uomo a mare',
  buttonLabel: 'MOB, uomo a mare',
  short: 'MOB',
  point: 'MOB\u00A0{{number}}',
  points: 'Punti MOB',
  open: 'MOB {{elapsed}}. Mostra la schermata MOB',
  hide: 'Torna all’app; il MOB resta attivo',
  distance: 'Distanza',
  bearing: 'Rilev.',
  elapsed: 'Tempo',
  arrow: 'Freccia verso la persona in acqua',
  approximate: {
    error: 'Approssimato: il punto può essere errato di {{distance}}',
    unconfirmed: 'Approssimato: il GPS non ha confermato questa posizione',
  },
  waitingForGps: 'In attesa del GPS',
  casualty: 'Naufrago: {{point}} alle {{time}}',
  noPosition: 'Ora salvata: {{time}}. Il primo fix GPS segnerà la posizione.',
  noFix: 'Nessun fix: distanza e rilevamento dalla tua ultima posizione',
  noRange: 'Nessun fix da quando hai premuto: mancano distanza e rilevamento',
  coarseFix: 'GPS debole: la tua posizione può essere errata di {{distance}}',
  cancel: {
    label: 'Annulla MOB',
    hint: 'Premi per 2 s',
    title: 'Annullare {{point}}?',
    body: 'Non avrai più la guida verso {{point}}, segnato alle {{time}}.',
    confirm: 'Annulla {{point}}',
    keep: 'Mantieni',
  },
  offer: {
    title: 'Aggiungere un nuovo punto MOB?',
    body: 'Aggiungere la tua posizione delle {{time}} come {{point}} e dirigere su di esso?',
    approximateBody:
      'Alle {{time}} non c’era un fix affidabile, quindi il punto sarebbe approssimato. Aggiungilo se un’altra persona è caduta in mare.',
    confirm: 'Aggiungi {{point}}',
    drop: 'Non aggiungere',
  },
  refusal: {
    title: 'Il MOB non funziona senza posizione',
    advice:
      'Non perdere di vista la persona, lancia un salvagente e chiama Mayday sul canale 16 VHF.',
  },
};
