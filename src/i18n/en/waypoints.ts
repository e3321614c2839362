export const waypoints = {
  deleted: 'Waypoint deleted: {{name}}',
  full: 'Not saved. The limit is {{max}} waypoints. Delete some first.',
} as const;
