export const transfer = {
  title: 'Import et export GPX',
  defaultTrackName: 'Trace importée {{number}}',
  kinds: {
    tracks: 'Traces',
    waypoints: 'Waypoints',
    routes: 'Routes',
    bearings: 'Relèvements',
    anchorages: 'Mouillages',
  },
  import: {
    action: 'Import GPX',
    hint: 'Depuis un traceur ou une autre app',
    reading: 'Lecture du fichier',
    preview: 'Ajouter ces éléments ?',
    nothingNew: 'Rien à ajouter',
    noItems: 'Ce fichier ne contient ni trace, ni waypoint, ni route.',
    confirm: 'Ajouter',
    saving: 'Ajout en cours',
    done: 'Ajout terminé',
    failed: 'Rien n’a été ajouté',
    chooseAnother: 'Choisir un autre fichier',
    interrupted:
      'Un import ou une restauration a été interrompu. Rien n’a été ajouté. Rouvrez le fichier.',
    points_one: '{{amount}} point',
    points_other: '{{amount}} points',
    trackFigures: '{{points}} · {{distance}}',
    moreNames: '{{names}}…',
  },
  skipped: {
    title: 'Éléments ignorés',
    duplicate: 'Déjà sur ce téléphone',
    empty: 'Sans aucun point',
    points: 'Points',
    invalidPosition: 'Position absente ou incorrecte',
    times: 'Heures',
    invalidTime: 'Illisibles. Leurs points sont conservés.',
  },
  errors: {
    empty: 'Ce fichier est vide. Exportez-le de nouveau depuis l’autre app.',
    tooLarge: 'Ce fichier dépasse {{maxSize}}. Exportez moins de traces à la fois.',
    notGpx:
      'Ce n’est ni un fichier GPX ni une sauvegarde Lubberline. Dans l’autre app, exportez en GPX.',
    encoding:
      'Le texte de ce fichier est illisible en {{encoding}}. Exportez-le de nouveau en UTF-8.',
    malformed:
      'Ce fichier est endommagé à la ligne {{line}}. Exportez-le de nouveau depuis l’autre app.',
    truncated: 'Ce fichier est tronqué : il manque la fin. Copiez-le ou exportez-le de nouveau.',
    tooManyWaypoints:
      'La limite est de {{max}} waypoints. Supprimez-en, ou prenez un fichier plus petit.',
    tooManyRoutePoints:
      'La limite est de {{max}} points pour l’ensemble des routes. Supprimez une route, ou prenez un fichier plus petit.',
    tooManyTracks:
      'La limite est de {{max}} traces. Supprimez-en, ou prenez un fichier plus petit.',
    tooManyBearings: 'La limite est de {{max}} relèvements. Supprimez-en d’abord.',
    notBackup:
      'Ce n’est pas une sauvegarde Lubberline, ou elle est endommagée. Si c’est un fichier GPX compressé, décompressez-le d’abord.',
    damagedBackup:
      'Cette sauvegarde est endommagée ou tronquée. Copiez-la de nouveau, ou prenez-en une autre.',
    newerBackup:
      'Cette sauvegarde vient d’une version plus récente de Lubberline. Mettez l’app à jour, puis réessayez.',
    unreadable:
      'Impossible d’ouvrir le fichier. Enregistrez-le sur ce téléphone, vérifiez l’espace libre et réessayez.',
    writeFailed:
      'Enregistrement impossible. Le téléphone est peut-être plein. Libérez de l’espace et réessayez.',
  },
  export: {
    waypoints: 'Exporter les waypoints',
    routes: 'Exporter les routes',
    route: 'Export GPX',
    everything: 'Tout exporter',
    hint: 'Pour changer de téléphone, utilisez Sauvegarder dans Réglages.',
    progress: 'Export GPX en cours',
    busy: 'Un autre export est en cours. Réessayez quand il sera terminé.',
    failed: 'Export impossible. Le téléphone est peut-être plein, ou une trace endommagée.',
  },
  backup: {
    title: 'Sauvegarde',
    action: 'Sauvegarder',
    hint: 'Un seul fichier : traces, waypoints, routes, relèvements, historique des mouillages, fiche du bateau et réglages. Ni cartes ni association.',
    fileName: 'Sauvegarde Lubberline',
    progress: 'Sauvegarde en cours',
    failed:
      'Sauvegarde impossible. Le téléphone est peut-être plein. Libérez de l’espace et réessayez.',
  },
  restore: {
    action: 'Restaurer',
    hint: 'Ajoute le contenu d’une sauvegarde. Rien n’est supprimé.',
    preview: 'Restaurer cette sauvegarde ?',
    confirm: 'Restaurer',
    saving: 'Restauration',
    madeAt: 'Sauvegarde du {{time}}',
    settings: 'Réglages',
    settingsHint: 'Ils remplacent ceux de ce téléphone',
    done: 'Restauration terminée',
  },
};
