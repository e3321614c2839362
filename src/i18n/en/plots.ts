export const plots = {
  track: {
    show: 'Show on chart',
    hide: 'Remove from chart',
    hideNamed: 'Remove {{name}} from chart',
    loading: 'Reading track…',
    unreadable: 'Track not shown: it could not be read. Try again.',
    noLine: 'Track not shown: it has no line to draw.',
  },
  target: {
    title: 'Aim at',
    hint: 'Hold the phone flat and look along the arrow.',
    cancel: 'Cancel this bearing',
  },
  fix: {
    title: 'Fix from bearings',
    timed: 'Fix {{time}}',
    timedWithGps: 'Fix {{time}} · {{distance}} from GPS',
    unreliable: '{{label}} (not\u00A0reliable)',
    oneLine: 'Line {{time}}',
    needsSecondLine: 'Take a bearing of another mark.',
    none: 'No fix from bearings',
    openHint: 'Opens the fix and its bearings',
    position: 'Position at {{time}}',
    triangle: 'Triangle of error',
    longestSide: 'Its longest side',
    needsThirdLine: 'Take a third bearing to check the fix.',
    noTriangle: 'Two of the lines do not cross.',
    gpsDistance: 'Distance from GPS',
    atLastBearing: 'At the last bearing',
    noGps: 'There was no good GPS position.',
    bearings: 'Bearings',
    center: 'Show fix',
    clear: 'Clear lines',
  },
  warning: {
    noCrossing: {
      title: 'The lines do not cross',
      body: 'Check that you aimed at the right marks. Take the bearings again.',
    },
    disturbed: {
      title: 'Magnetic interference',
      body: 'A dashed line may be wrong. Move away from magnets and steel, and take it again.',
    },
    mismatch: {
      title: 'The bearings do not agree',
      body: 'One of them is wrong. Check the marks and take the bearings again.',
    },
    narrowAngle: {
      title: 'Lines cross at only {{degrees}}°',
      body: 'The fix may be far off. Choose a mark that is more to the side.',
    },
    longTimeSpan: {
      title: 'Bearings are {{duration}} apart',
      body: 'If the boat moved, the fix is wrong. Take them again, one soon after the other.',
    },
  },
} as const;
