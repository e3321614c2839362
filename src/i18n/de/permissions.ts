export const permissions = {
  locationNeeded: 'Standort nötig',
  welcome:
    'Willkommen bei Lubberline. Erlauben Sie den Standort, um Position und Fahrt zu sehen. Sie brauchen kein Konto, und die Instrumente arbeiten offline.',
  unasked: {
    body: 'Lubberline nutzt Ihre Position für Instrumente, Mann über Bord, Tracks und Ankerwache.',
    action: 'Standort erlauben',
  },
  denied: {
    body: 'Instrumente, Mann über Bord, Tracks und Ankerwache funktionieren erst, wenn Sie Lubberline den Standort erlauben.',
    action: 'Einstellungen',
  },
  switchedOff: {
    body: 'Der Standort ist auf diesem Handy aus. Schalten Sie ihn für Instrumente, Mann über Bord, Tracks und Ankerwache ein.',
    action: 'Einstellungen',
  },
  approximate: {
    title: 'Position nur ungefähr',
    body: 'Erlauben Sie den genauen Standort, damit Fahrt, Kurs und MOB stimmen.',
    action: 'Einstellungen',
  },
};
