export const alarm = {
  title: { dragging: 'Anchor dragging', 'no-fix': 'No GPS fix', 'link-lost': 'Link lost' },
  boat: {
    dragging: 'The boat has left its circle.',
    'no-fix': 'There was no usable position for a minute. The boat may have dragged unseen.',
  },
  watcher: {
    dragging: 'The boat you are watching has left its circle.',
    'no-fix': 'The boat’s phone had no usable position for a minute.',
  },
  linkLost: 'Nothing came from the boat for a minute.',
  distance: '{{distance}} from the anchor',
  lastDistance: 'Last seen {{distance}} from the anchor',
  fromAnchor: 'from the anchor',
  whenLastSeen: 'from the anchor when last seen',
  radius: 'Radius {{radiusM}} m',
  also: 'Also: {{title}}',
  acknowledge: 'Acknowledge',
  returns: 'Rings again in 2 minutes if nothing has changed.',
  channel: { ongoing: 'On watch', news: 'Warnings' },
  keptAwake: 'Keeping the alarm ready with the screen off',
  stopped: {
    title: 'Anchor watch has stopped',
    body: 'The phone has closed or frozen Lubberline. Open it to carry on the watch.',
  },
  battery: {
    title: 'This phone’s battery is at {{pct}}%',
    body: 'Put it on charge, or the anchor watch will stop.',
  },
  test: {
    title: 'Sound test',
    body: 'This is how the anchor alarm sounds.',
    start: 'Test sound',
    stop: 'Stop test',
  },
} as const;
