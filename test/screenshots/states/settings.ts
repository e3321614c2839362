import type { ScreenState } from '../catalogue';

export const states: ScreenState[] = [
  { name: 'top', options: { path: '/settings' } },
  {
    name: 'end',
    options: { path: '/settings' },
    settle: (device) => device.page.getByText('About and privacy').scrollIntoViewIfNeeded(),
  },
  { name: 'about', options: { path: '/settings/about' } },
];
