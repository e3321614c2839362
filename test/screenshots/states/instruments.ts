import type { ScreenState } from '../catalogue';

export const states: ScreenState[] = [
  { name: 'sailing', reach: (device) => device.advance(20) },
  {
    name: 'no-fix',
    async reach(device) {
      await device.set({ receiver: 'lost', compass: 'disturbed' });
      await device.advance(8);
    },
  },
  {
    name: 'mayday-stale-position',
    async reach(device) {
      await device.advance(5);
      await device.set({ receiver: 'lost' });
      await device.advance(70);
      await device.page.getByTestId('tile-position').click();
    },
  },
  {
    name: 'fresh-install',
    options: { grants: { location: 'unasked' } },
    mainContent: ['Allow location'],
  },
  {
    name: 'denied',
    options: { grants: { location: 'denied' }, set: { compass: 'none' } },
    reach: (device) => device.advance(5),
    mainContent: ['Open Settings'],
  },
  {
    name: 'approximate',
    options: { grants: { preciseLocation: 'denied' } },
    mainContent: ['Open Settings'],
  },
  {
    name: 'all-running',
    options: { scenario: 'at-rest' },
    async reach(device) {
      await device.tab('Tracks');
      await device.press('Start');
      await device.tab('Anchor');
      await device.press('Drop anchor here');
      await device.press('Arm');
      await device.tab('Instruments');
      await device.page.getByTestId('mob-button').click();
      await device.press('Back to the app; MOB stays active');
      await device.advance(20);
    },
  },
  {
    name: 'toast',
    async reach(device) {
      await device.set({ diskFull: true });
      await device.changeSettings({ speedUnit: 'km/h' });
      await device.page.getByTestId('toast').waitFor();
    },
  },
  { name: 'light', reach: (device) => device.press('Theme and dimmer') },
];
