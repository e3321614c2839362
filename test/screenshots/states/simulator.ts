import type { ScreenState } from '../catalogue';

export const states: ScreenState[] = [
  { name: 'date-line', options: { scenario: 'date-line' }, reach: (device) => device.advance(90) },
];
