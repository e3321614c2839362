export const mob = {
  title: 'Homme à la mer',
  buttonLabel: 'MOB, homme à la mer',
  short: 'MOB',
  point: 'MOB\u00A0{{number}}',
  points: 'Points MOB',
  open: 'MOB {{elapsed}}. Afficher l’écran MOB',
  hide: 'Retour à l’app ; le MOB reste actif',
  distance: 'Distance',
  bearing: 'Relèv.',
  elapsed: 'Écoulé',
  arrow: 'Flèche vers la personne à l’eau',
  approximate: {
    error: 'Approximatif : le point peut être faux de {{distance}}',
    unconfirmed: 'Approximatif : le GPS n’a pas confirmé cette position',
  },
  waitingForGps: 'En attente du GPS',
  casualty: 'Victime : {{point}} à {{time}}',
  noPosition: 'Heure notée : {{time}}. La première position GPS marquera le point.',
  noFix: 'Sans GPS : distance et relèvement depuis votre dernière position',
  noRange: 'Sans GPS depuis l’appui : pas encore de distance ni de relèvement',
  coarseFix: 'GPS faible : votre position peut être fausse de {{distance}}',
  cancel: {
    label: 'Annuler MOB',
    hint: 'Maintenir 2 s',
    title: 'Annuler {{point}} ?',
    body: 'Le guidage vers {{point}}, marqué à {{time}}, s’arrêtera.',
    confirm: 'Annuler {{point}}',
    keep: 'Le garder',
  },
  offer: {
    title: 'Ajouter un point MOB ?',
    body: 'Ajouter votre position de {{time}} comme {{point}} et faire route dessus ?',
    approximateBody:
      'Le GPS n’était pas fiable à {{time}} : ce point serait approximatif. Ajoutez-le si une autre personne est tombée à la mer.',
    confirm: 'Ajouter {{point}}',
    drop: 'Ne pas ajouter',
  },
  refusal: {
    title: 'Pas de MOB sans localisation',
    advice:
      'Ne quittez pas la personne des yeux, jetez une bouée et lancez un Mayday sur le canal VHF 16.',
  },
};
