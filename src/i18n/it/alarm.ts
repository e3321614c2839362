export const alarm = {
  title: {
    dragging: 'L’ancora ara',
    sector: 'Nel settore vietato',
    'no-fix': 'Nessun fix GPS',
    'link-lost': 'Contatto perso',
  },
  body: {
    dragging: 'La barca è uscita dal cerchio.',
    sector: 'La barca ha ruotato fin dentro il settore.',
    'no-fix': 'Controlla che la barca non si sia spostata.',
    'remote-no-fix': 'Il telefono di bordo non ha una posizione affidabile. Controlla la barca.',
  },
  stale: {
    dragging: 'La barca era uscita dal cerchio.',
    sector: 'La barca era entrata nel settore.',
  },
  linkLost: {
    offline: 'Questo telefono è senza internet. Nessun messaggio da {{duration}}.',
    server: 'Server non raggiungibile. Nessun messaggio da {{duration}}.',
    boat: 'La barca ha smesso di trasmettere {{duration}} fa. Controlla la barca.',
  },
  resolved: {
    dragging: { title: 'Di nuovo nel cerchio', body: 'La barca era fuori. Controlla l’ancora.' },
    sector: { title: 'Di nuovo fuori dal settore', body: 'La barca era nel settore vietato.' },
    'no-fix': {
      title: 'Il GPS è tornato',
      body: 'Il GPS era assente. Controlla che la barca non si sia spostata.',
    },
    'link-lost': {
      title: 'Contatto ristabilito',
      body: 'Il contatto con la barca si era interrotto.',
    },
  },
  distance: 'A {{distance}} dall’ancora.',
  lastDistance: 'Ultima posizione a {{distance}} dall’ancora.',
  fromAnchor: 'dall’ancora',
  lastSeen: 'Ultimo dato {{age}} fa',
  lastReport: 'Ultimo messaggio: {{title}}',
  figures: { drift: 'Deriva', max: 'Max', began: 'Inizio allarme' },
  driftValue: '{{speed}} verso {{direction}}',
  radius: 'Raggio {{radius}}',
  also: 'Inoltre: {{title}}',
  acknowledge: 'Silenzia',
  returns: 'Suona di nuovo tra 2 minuti se nulla cambia.',
  continues: 'La guardia continua.',
  snooze: 'Rinvia {{duration}}',
  channel: { ongoing: 'Attività in background', news: 'Avvisi' },
  keptAwake: 'Tiene pronto l’allarme a schermo spento',
  stopped: {
    title: 'La guardia all’ancora si è fermata',
    body: 'Il telefono ha fermato Lubberline. Apri l’app per continuare la guardia all’ancora.',
  },
  battery: {
    title: 'Batteria di questo telefono: {{pct}}%',
    body: 'Ricaricalo, o la guardia all’ancora si fermerà.',
  },
  test: {
    title: 'Prova del suono',
    body: 'Così suona l’allarme dell’ancora.',
    start: 'Prova suono',
    stop: 'Ferma prova',
  },
};
