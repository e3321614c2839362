export const anchorHistory = {
  open: 'Historique',
  title: 'Historique des mouillages',
  current: 'Cette veille',
  earlier: 'Mouillages précédents',
  summary: 'Bilan de la veille',
  empty: {
    title: 'Aucun mouillage',
    body: 'Chaque veille est enregistrée ici quand vous la désactivez.',
  },
  row: '{{duration}} · Max {{distance}} · Alarmes : {{alarmCount}}',
  readFailed: 'Historique des mouillages illisible',
  saveFailed:
    'Cette veille n’a pas été enregistrée dans l’historique. Libérez de l’espace sur le téléphone.',
  figures: { duration: 'Durée', alarms: 'Alarmes' },
  plot: { title: 'Évolution de la distance', radius: 'Rayon', alarm: 'Alarme' },
  events: {
    title: 'Événements',
    armed: 'Veille activée',
    area: 'Cercle ajusté',
    alarm: 'Alarme : {{title}}',
    acknowledged: 'Alarme acquittée',
    'gps-gap': 'Pas de GPS fiable',
    'not-running': 'App arrêtée',
    'not-recorded': 'Non enregistré',
    more: 'Événements précédents',
  },
  delete: {
    label: 'Supprimer',
    title: 'Supprimer ce mouillage ?',
    body: 'Son tracé et ses événements seront effacés de ce téléphone.',
    failed: 'Impossible de supprimer le mouillage. Réessayez.',
  },
};
