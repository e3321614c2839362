export const routes = {
  deleted: 'Route deleted: {{name}}',
  full: 'Not saved. The limit is {{max}} points in all routes. Delete a route first.',
} as const;
