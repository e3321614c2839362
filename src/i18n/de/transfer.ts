export const transfer = {
  title: 'GPX-Import und -Export',
  defaultTrackName: 'Importierter Track {{number}}',
  kinds: {
    tracks: 'Tracks',
    waypoints: 'Wegpunkte',
    routes: 'Routen',
    bearings: 'Peilungen',
    anchorages: 'Ankerplätze',
  },
  import: {
    action: 'GPX-Import',
    hint: 'Von einem Plotter oder einer anderen App',
    reading: 'Datei wird gelesen',
    preview: 'Hinzufügen?',
    nothingNew: 'Nichts hinzuzufügen',
    noItems: 'Diese Datei enthält keine Tracks, Wegpunkte oder Routen.',
    confirm: 'Hinzufügen',
    saving: 'Wird hinzugefügt',
    done: 'Hinzugefügt',
    failed: 'Nichts hinzugefügt',
    chooseAnother: 'Andere Datei wählen',
    interrupted:
      'Ein Import oder das Einspielen eines Backups wurde abgebrochen. Nichts wurde hinzugefügt. Öffnen Sie die Datei erneut.',
    points_one: '{{amount}} Punkt',
    points_other: '{{amount}} Punkte',
    trackFigures: '{{points}} · {{distance}}',
    moreNames: '{{names}}, …',
  },
  skipped: {
    title: 'Übersprungen',
    duplicate: 'Schon auf diesem Handy',
    empty: 'Ohne Punkte',
    points: 'Punkte',
    invalidPosition: 'Die Position fehlt oder ist falsch',
    times: 'Zeiten',
    invalidTime: 'Nicht lesbar. Die Punkte bleiben erhalten.',
  },
  errors: {
    empty: 'Diese Datei ist leer. Exportieren Sie sie erneut aus der anderen App.',
    tooLarge: 'Diese Datei ist größer als {{maxSize}}. Exportieren Sie weniger Tracks auf einmal.',
    notGpx:
      'Das ist weder eine GPX-Datei noch ein Lubberline-Backup. Exportieren Sie in der anderen App als GPX.',
    encoding:
      'Der Text dieser Datei ist nicht als {{encoding}} lesbar. Exportieren Sie sie erneut als UTF-8.',
    malformed:
      'Diese Datei ist in Zeile {{line}} beschädigt. Exportieren Sie sie erneut aus der anderen App.',
    truncated: 'Dieser Datei fehlt das Ende. Kopieren oder exportieren Sie sie erneut.',
    tooManyWaypoints:
      'Höchstens {{max}} Wegpunkte sind möglich. Löschen Sie einige oder nehmen Sie eine kleinere Datei.',
    tooManyRoutePoints:
      'Alle Routen zusammen fassen {{max}} Punkte. Löschen Sie eine Route oder nehmen Sie eine kleinere Datei.',
    tooManyTracks:
      'Höchstens {{max}} Tracks sind möglich. Löschen Sie einige oder nehmen Sie eine kleinere Datei.',
    tooManyBearings: 'Höchstens {{max}} Peilungen sind möglich. Löschen Sie erst einige.',
    notBackup:
      'Das ist kein Lubberline-Backup, oder es ist beschädigt. Eine gepackte GPX-Datei müssen Sie erst entpacken.',
    damagedBackup:
      'Dieses Backup ist beschädigt oder unvollständig. Kopieren Sie es erneut oder nehmen Sie ein anderes.',
    newerBackup:
      'Dieses Backup stammt aus einer neueren Version von Lubberline. Aktualisieren Sie die App und versuchen Sie es erneut.',
    unreadable:
      'Die Datei lässt sich nicht öffnen. Speichern Sie sie auf diesem Handy, prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    writeFailed:
      'Nicht gespeichert. Das Handy ist evtl. voll. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
  export: {
    waypoints: 'Wegpunkte exportieren',
    routes: 'Routen exportieren',
    route: 'GPX-Export',
    everything: 'Alles exportieren',
    hint: 'Für ein neues Handy nutzen Sie „Backup erstellen“ in den Einstellungen.',
    progress: 'GPX wird exportiert',
    busy: 'Ein anderer Export läuft noch. Versuchen Sie es danach erneut.',
    failed: 'Nicht exportiert. Evtl. ist das Handy voll oder ein Track beschädigt.',
  },
  backup: {
    title: 'Backup',
    action: 'Backup erstellen',
    hint: 'Eine Datei mit Tracks, Wegpunkten, Routen, Peilungen, Ankerverlauf, Bootsdaten und Einstellungen. Ohne Karten und Kopplung.',
    fileName: 'Lubberline-Backup',
    progress: 'Backup wird erstellt',
    failed:
      'Backup nicht erstellt. Das Handy ist evtl. voll. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
  restore: {
    action: 'Backup einspielen',
    hint: 'Fügt den Inhalt eines Backups hinzu. Nichts wird gelöscht.',
    preview: 'Dieses Backup einspielen?',
    confirm: 'Einspielen',
    saving: 'Wird eingespielt',
    madeAt: 'Backup vom {{time}}',
    settings: 'Einstellungen',
    settingsHint: 'Sie ersetzen die auf diesem Handy',
    done: 'Eingespielt',
  },
};
