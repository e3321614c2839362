export const tides = {
  title: 'Marées',
  loading: 'Chargement des marées…',
  loadFailed: { title: 'Marées non chargées', body: 'Fermez cet écran et réessayez.' },
  noStation: {
    title: 'Aucune station de marée à moins de {{distance}}',
    body: 'Déplacez la carte et touchez de nouveau Marées, ou consultez l’annuaire officiel des marées.',
  },
  noPosition: {
    title: 'Pas encore de position',
    body: 'Attendez le GPS, ou déplacez la carte sur un lieu et touchez de nouveau Marées.',
  },
  negligible: {
    title: 'Presque pas de marée ici',
    body: 'Le marnage est inférieur à {{range}}. Le vent et la pression font davantage varier le niveau.',
  },
  estimate: {
    title: 'Hauteurs estimées',
    body: 'Elles peuvent être fausses de {{error}} ou plus.',
  },
  distance: {
    boat: 'À {{distance}} du bateau',
    lastPosition: 'À {{distance}} de la dernière position',
    chartCenter: 'À {{distance}} du centre de la carte',
  },
  timeZone: 'Heures dans le fuseau de ce téléphone, {{zone}}',
  timeZoneChange:
    'Heures dans le fuseau de ce téléphone : {{zone}}, puis {{nextZone}} à partir du {{date}}',
  outdatedTimeZone:
    'Les heures sont encore en {{zone}}. Le nouveau fuseau du téléphone s’applique après un redémarrage de Lubberline.',
  now: 'Maintenant, {{time}}',
  aboveDatum: 'au-dessus du zéro des cartes',
  rising: 'Montante',
  falling: 'Descendante',
  today: 'Aujourd’hui, {{date}}',
  high: 'PM',
  low: 'BM',
  sunrise: 'Lever {{time}}',
  sunset: 'Coucher {{time}}',
  polarDay: 'Le soleil ne se couche pas',
  polarNight: 'Le soleil ne se lève pas',
  curve: 'Courbe de marée du {{date}}',
  datum: 'Hauteurs au-dessus du zéro des cartes : {{datum}}.',
  estimatedDatum: 'Hauteurs au-dessus d’une estimation du zéro des cartes : {{datum}}.',
  datums: {
    CD: 'zéro hydrographique officiel',
    LAT: 'plus basse mer astronomique (LAT)',
    LLWLT: 'basse mer inférieure, grande marée (LLWLT)',
    MLLW: 'moyenne des basses mers inférieures (MLLW)',
    MLWS: 'basse mer moyenne de vive-eau (MLWS)',
    MSL: 'niveau moyen de la mer (MSL)',
    NLLW: 'plus basse mer approchée (NLLW)',
    TLT: 'plus basse mer théorique (TLT)',
  },
  caution:
    'Ce ne sont pas des prédictions officielles. La météo et les fleuves modifient le niveau réel.',
  credit: 'Données : {{credit}}',
  change: {
    falls: 'la mer baisse de {{height}} d’ici {{time}}',
    rises: 'la mer monte de {{height}} d’ici {{time}}',
    negligible: 'presque pas de marée',
    noStation: 'aucune station de marée à moins de {{distance}}',
  },
};
