import type { ScreenState } from '../catalogue';

const onCompass = (set = {}, boat = {}) => ({
  path: '/compass',
  calm: true,
  boat: { headingDeg: 26, heelDeg: 12, speedKn: 6, ...boat },
  set,
});
const inSettings = { path: '/settings', calm: true, set: { mount: 'askew' }, boat: { heelDeg: 0 } };

async function steer(device) {
  await device.page.getByTestId('compass-ball').waitFor();
  await device.advance(3);
}

async function aim(device) {
  await device.page.getByRole('radio', { name: 'Bearing' }).click();
  await device.page.getByTestId('sight').waitFor();
  await device.advance(3);
}

async function takeBearings(device) {
  await aim(device);
  const labels = [
    '',
    'Golden Gate Bridge, south tower, in line with the old fort',
    'Alcatraz light',
    '',
  ];
  for (const [i, label] of labels.entries()) {
    await device.place({ headingDeg: 300 - i * 83 });
    await device.advance(20);
    await device.press('Take bearing');
    await device.run(({ app }, text) => {
      app.services.bearings.setLabel(app.stores.bearings.getState().taken[0].id, text);
    }, label);
  }
}

const showLevel = ({ page }) =>
  page.getByTestId('level-heel').evaluate((heel) => heel.scrollIntoView({ block: 'center' }));

export const states: ScreenState[] = [
  { name: 'steering', options: onCompass(), reach: steer },
  { name: 'interference', options: onCompass({ compass: 'disturbed' }), reach: steer },
  { name: 'following COG', options: onCompass({ compass: 'none' }), reach: steer },
  { name: 'no direction', options: onCompass({ compass: 'none' }, { speedKn: 0 }), reach: steer },
  {
    name: 'far from COG',
    options: { ...onCompass(), settings: { variationDeg: 80 } },
    async reach(device) {
      await steer(device);
      await device.advance(70);
    },
  },
  {
    name: 'turned since Set level',
    options: onCompass({ mount: 'flat' }, { heelDeg: 0, speedKn: 0 }),
    async reach(device) {
      await steer(device);
      await device.run(({ app }) => app.services.attitude.setLevel());
      await device.advance(1);
      await device.place({ headingDeg: 116 });
      await device.advance(3);
    },
  },
  {
    name: 'disturbed bearing',
    options: onCompass({ compass: 'disturbed' }),
    async reach(device) {
      await aim(device);
      await device.press('Take bearing');
    },
  },
  {
    name: 'off its mount',
    options: onCompass({ mount: 'upright' }, { heelDeg: 0 }),
    async reach(device) {
      await steer(device);
      await device.run(({ app }) => app.services.attitude.setLevel());
      await device.set({ mount: 'flat' });
      await device.advance(3);
    },
  },
  { name: 'no bearings', options: onCompass(), reach: aim },
  {
    name: 'bearings',
    options: onCompass(),
    reach: takeBearings,
    mainContent: ['sight', 'Take bearing', 'Steering'],
  },
  {
    name: 'bearing label',
    options: onCompass(),
    async reach(device) {
      await takeBearings(device);
      await device.page.getByText('Alcatraz light').click();
    },
  },
  {
    name: 'delete all bearings',
    options: onCompass(),
    reach: (device) => takeBearings(device).then(() => device.press('Delete all')),
  },
  {
    name: 'bearing with no fix',
    options: onCompass({ receiver: 'lost' }),
    reach: (device) => aim(device).then(() => device.press('Take bearing')),
  },
  { name: 'bearing with no compass', options: onCompass({ compass: 'none' }), reach: aim },
  {
    name: 'settings',
    options: { ...inSettings, settings: { variationDeg: -4.5 } },
    async reach(device) {
      await showLevel(device);
      await device.advance(2);
      await device.press('Set level');
      await device.advance(3);
    },
    settle: showLevel,
  },
  {
    name: 'manual variation',
    options: inSettings,
    reach: ({ page }) => page.getByRole('radio', { name: 'Manual' }).click(),
  },
];
