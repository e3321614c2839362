export const alarm = {
  title: { dragging: 'Anchor dragging', 'no-fix': 'No GPS fix', 'link-lost': 'Link lost' },
  boat: {
    dragging: 'The boat has left its circle.',
    'no-fix': 'No good position for one minute. Check that the boat has not moved.',
  },
  watcher: {
    dragging: 'The boat you are watching has left its circle.',
    'no-fix': 'The boat’s phone had no good position for one minute. Check the boat.',
  },
  linkLost: 'No message from the boat for one minute. Check the boat.',
  distance: '{{distance}} from the anchor.',
  lastDistance: 'Last seen {{distance}} from the anchor.',
  fromAnchor: 'from the anchor',
  whenLastSeen: 'from the anchor when last seen',
  radius: 'Radius {{radius}}',
  also: 'Also: {{title}}',
  acknowledge: 'Acknowledge',
  returns: 'Rings again in 2 minutes if nothing has changed.',
  channel: { ongoing: 'Running in the background', news: 'Warnings' },
  keptAwake: 'Keeping the alarm ready with the screen off',
  stopped: {
    title: 'Anchor watch has stopped',
    body: 'The phone has stopped Lubberline. Open it to continue the anchor watch.',
  },
  battery: {
    title: 'This phone’s battery is at {{pct}}%',
    body: 'Charge it, or the anchor watch will stop.',
  },
  test: {
    title: 'Sound test',
    body: 'This is how the anchor alarm sounds.',
    start: 'Test sound',
    stop: 'Stop test',
  },
} as const;
