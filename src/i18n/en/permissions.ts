export const permissions = {
  locationNeeded: 'Location needed',
  welcome:
    'Welcome to Lubberline. Allow location to see your position and speed. You need no account, and the instruments work offline.',
  unasked: {
    body: 'Lubberline uses your position for the instruments, man overboard, tracks and the anchor watch.',
    action: 'Allow location',
  },
  denied: {
    body: 'The instruments, man overboard, tracks and the anchor watch cannot work until you allow location for Lubberline.',
    action: 'Open Settings',
  },
  switchedOff: {
    body: 'Location is switched off on this phone. Switch it on for the instruments, man overboard, tracks and the anchor watch.',
    action: 'Open Settings',
  },
  approximate: {
    title: 'Position is only approximate',
    body: 'Allow precise location for correct speed, course and MOB.',
    action: 'Open Settings',
  },
} as const;
