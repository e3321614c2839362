export const chart = {
  label:
    'Carte. Touchez une marque pour ses détails. Appui long n’importe où pour la distance et le relèvement.',
  credit: '© Mapbox © OpenStreetMap',
  engineFailed: 'Impossible de lancer la carte. Les positions s’affichent sur une grille.',
  noBoat: 'Pas encore de position à suivre.',
  lastPosition: 'Dernière position',
  approximate: '{{point}} (approximatif)',
  controls: {
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    follow: 'Suivre le bateau',
    release: 'Ne plus suivre le bateau',
    northUp: 'N, nord en haut. Passer en route fond en haut',
    courseUp: 'COG, route fond en haut. Passer en nord en haut',
    noCourse: 'COG? Pas encore de route fond, le nord est donc en haut. Passer en nord en haut',
    northUpShort: 'N',
    courseUpShort: 'COG',
    noCourseShort: 'COG?',
  },
  notice: {
    hint: 'Touchez une marque pour ses détails. Appui long pour distance et relèvement.',
    accept: 'Compris',
  },
  card: {
    place: 'Position choisie',
    light: 'Feu',
    position: 'Position',
    range: 'Dist.',
    bearing: 'Rel.',
    fromLastFix: 'Sans GPS : mesuré depuis la dernière position connue.',
    noBoat: 'Sans GPS : pas encore de distance ni de relèvement.',
  },
};
