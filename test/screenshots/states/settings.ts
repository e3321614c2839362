import { t } from '../../../src/i18n';
import type { ScreenState } from '../catalogue';

export const states: ScreenState[] = [
  { name: 'top', options: { path: '/settings' } },
  {
    name: 'language',
    options: { path: '/settings' },
    settle: (device) => device.page.getByText('Italiano').scrollIntoViewIfNeeded(),
  },
  {
    name: 'units-feet',
    options: { path: '/settings' },
    reach: (device) => device.page.getByRole('radio', { name: 'US', exact: true }).click(),
    settle: (device) => device.page.getByText('Fahrenheit').scrollIntoViewIfNeeded(),
  },
  {
    name: 'advanced',
    options: { path: '/settings' },
    settle: (device) => device.page.getByText('Cache limit').scrollIntoViewIfNeeded(),
  },
  {
    name: 'boat-details',
    options: { path: '/settings' },
    async reach(device) {
      await device.page.getByText('Boat details', { exact: true }).click();
      await device.page.getByLabel('Boat name').fill('Sea Holly');
      await device.page.getByLabel('MMSI').fill('235 000');
      await device.press('Save');
    },
  },
  { name: 'about', options: { path: '/settings/about' } },
  {
    name: 'about-start-failed-toast',
    options: { path: '/settings/about' },
    async settle(device) {
      await device.run(
        ({ app }, { text, label }) =>
          app.services.notify({ text, tone: 'warning', action: { label, run() {} } }),
        {
          text: t('diagnostics.startFailed.criticalToast', {
            features: t('diagnostics.features.background'),
          }),
          label: t('diagnostics.startFailed.silence'),
        },
      );
      // A trial click waits until the toast has slid in.
      await device.page.getByTestId('toast').click({ trial: true });
    },
  },
];
