export const plots = {
  track: {
    show: 'Voir sur la carte',
    hide: 'Retirer de la carte',
    hideNamed: 'Retirer {{name}} de la carte',
    loading: 'Lecture de la trace…',
    unreadable: 'Trace non affichée : lecture impossible. Réessayez.',
    noLine: 'Trace non affichée : aucune ligne à dessiner.',
  },
  target: {
    title: 'Visez',
    hint: 'Tenez le téléphone à plat et visez dans l’axe de la flèche.',
    cancel: 'Annuler ce relèvement',
  },
  fix: {
    title: 'Point par relèvements',
    timed: 'Point {{time}}',
    timedWithGps: 'Point {{time}} · à {{distance}} du GPS',
    unreliable: '{{label}} (non\u00A0fiable)',
    oneLine: 'Droite {{time}}',
    needsSecondLine: 'Relevez un autre amer.',
    none: 'Pas de point par relèvements',
    openHint: 'Ouvre le point et ses relèvements',
    position: 'Position à {{time}}',
    triangle: 'Triangle d’incertitude',
    longestSide: 'Son plus grand côté',
    needsThirdLine: 'Prenez un troisième relèvement pour vérifier le point.',
    noTriangle: 'Deux des droites ne se coupent pas.',
    gpsDistance: 'Écart avec le GPS',
    atLastBearing: 'Au dernier relèvement',
    noGps: 'Il n’y avait pas de position GPS fiable.',
    bearings: 'Relèvements',
    center: 'Voir le point',
    clear: 'Effacer les droites',
  },
  warning: {
    noCrossing: {
      title: 'Les droites ne se coupent pas',
      body: 'Vérifiez que vous avez visé les bons amers. Reprenez les relèvements.',
    },
    disturbed: {
      title: 'Perturbation magnétique',
      body: 'Une droite en tirets peut être fausse. Éloignez-vous des aimants et de l’acier, et reprenez ce relèvement.',
    },
    mismatch: {
      title: 'Les relèvements ne concordent pas',
      body: 'L’un d’eux est faux. Vérifiez les amers et reprenez les relèvements.',
    },
    narrowAngle: {
      title: 'Droites à {{degrees}}° seulement',
      body: 'Le point peut être très faux. Choisissez un amer plus écarté.',
    },
    longTimeSpan: {
      title: 'Relèvements espacés de {{duration}}',
      body: 'Si le bateau a bougé, le point est faux. Reprenez-les coup sur coup.',
    },
  },
};
