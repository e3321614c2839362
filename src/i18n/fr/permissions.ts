export const permissions = {
  locationNeeded: 'Localisation requise',
  welcome:
    'Bienvenue dans Lubberline. Autorisez la localisation pour voir votre position et votre vitesse. Aucun compte n’est requis, et les instruments fonctionnent hors ligne.',
  unasked: {
    body: 'Lubberline utilise votre position pour les instruments, l’homme à la mer, les traces et la veille au mouillage.',
    action: 'Autoriser la localisation',
  },
  denied: {
    body: 'Les instruments, l’homme à la mer, les traces et la veille au mouillage ne fonctionnent pas tant que Lubberline n’a pas accès à la localisation.',
    action: 'Ouvrir les réglages',
  },
  switchedOff: {
    body: 'La localisation est désactivée sur ce téléphone. Activez-la pour les instruments, l’homme à la mer, les traces et la veille au mouillage.',
    action: 'Ouvrir les réglages',
  },
  approximate: {
    title: 'Position approximative',
    body: 'Autorisez la position exacte pour que la vitesse, la route fond et le MOB soient justes.',
    action: 'Ouvrir les réglages',
  },
};
