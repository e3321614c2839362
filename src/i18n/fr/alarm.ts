export const alarm = {
  title: {
    dragging: 'L’ancre dérape',
    sector: 'Dans le secteur interdit',
    'no-fix': 'Pas de position GPS',
    'link-lost': 'Liaison perdue',
  },
  body: {
    dragging: 'Le bateau est sorti de son cercle.',
    sector: 'Le bateau est entré dans le secteur.',
    'no-fix': 'Vérifiez que le bateau n’a pas bougé.',
    'remote-no-fix': 'Le téléphone du bord n’a pas de position fiable. Vérifiez le bateau.',
  },
  stale: {
    dragging: 'Le bateau était sorti de son cercle.',
    sector: 'Le bateau était entré dans le secteur.',
  },
  linkLost: {
    offline: 'Ce téléphone n’a pas Internet. Aucun message depuis {{duration}}.',
    server: 'Serveur injoignable. Aucun message depuis {{duration}}.',
    boat: 'Le bateau n’émet plus depuis {{duration}}. Vérifiez le bateau.',
  },
  resolved: {
    dragging: {
      title: 'De retour dans le cercle',
      body: 'Le bateau en était sorti. Vérifiez l’ancre.',
    },
    sector: { title: 'Ressorti du secteur', body: 'Le bateau était dans le secteur interdit.' },
    'no-fix': {
      title: 'GPS rétabli',
      body: 'Le GPS avait été perdu. Vérifiez que le bateau n’a pas bougé.',
    },
    'link-lost': { title: 'Liaison rétablie', body: 'La liaison avec le bateau avait été perdue.' },
  },
  distance: 'À {{distance}} de l’ancre.',
  lastDistance: 'Dernière position à {{distance}} de l’ancre.',
  fromAnchor: 'de l’ancre',
  lastSeen: 'Vu il y a {{age}}',
  lastReport: 'Dernier message : {{title}}',
  figures: { drift: 'Dérive', max: 'Max', began: 'Début alarme' },
  driftValue: '{{speed}} vers {{direction}}',
  radius: 'Rayon {{radius}}',
  also: 'Aussi : {{title}}',
  acknowledge: 'Acquitter',
  returns: 'Sonne de nouveau dans 2 minutes si rien n’a changé.',
  continues: 'La veille continue.',
  snooze: 'Rappel dans {{duration}}',
  channel: { ongoing: 'Activité en arrière-plan', news: 'Avertissements' },
  keptAwake: 'L’alarme reste prête, écran éteint',
  stopped: {
    title: 'La veille au mouillage s’est arrêtée',
    body: 'Le téléphone a arrêté Lubberline. Ouvrez l’app pour reprendre la veille au mouillage.',
  },
  battery: {
    title: 'La batterie de ce téléphone est à {{pct}} %',
    body: 'Rechargez-le, sinon la veille au mouillage s’arrêtera.',
  },
  test: {
    title: 'Test du son',
    body: 'Voici le son de l’alarme de mouillage.',
    start: 'Tester le son',
    stop: 'Arrêter',
  },
};
