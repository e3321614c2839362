import { readFile } from 'node:fs/promises';

import { de } from '../../src/i18n/de';
import { expect, test } from './support';

test('About states that the chart is not an official one', async ({ openDevice }) => {
  const device = await openDevice();
  await device.press('Settings');
  await device.press('About and privacy');
  await expect(
    device.page.getByText(/no depths.*does not replace an official chart/),
  ).toBeVisible();
});

test('About shares the diagnostics log', async ({ openDevice }) => {
  const { page } = await openDevice({ path: '/settings/about' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Share diagnostics/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('app started');
});

test('About states what reaches Mapbox and the relay', async ({ openDevice }) => {
  const { page } = await openDevice({ path: '/settings/about' });
  await expect(page.getByText(/chart areas that you view.*Usage reports are off/)).toBeVisible();
  await expect(
    page.getByText(/While a watcher is paired.*never your exact position/),
  ).toBeVisible();
});

test("a chosen language replaces the phone's on every tab, and survives a restart", async ({
  openDevice,
}) => {
  const device = await openDevice({
    calm: true,
    boat: { lat: 37.83, lon: -122.44, speedKn: 6.5 },
    set: { languageCodes: ['nl', 'de'] },
  });
  const { page } = device;
  await expect(page.getByTestId('sog')).toHaveText(/^6,50?$/);

  await device.press(de.settings.title);
  await page.getByRole('radio', { name: 'English' }).click();
  await device.tab('Instruments');
  await expect(page.getByTestId('sog')).toHaveText(/^6\.50?$/);

  await device.restart();
  await expect(page.getByRole('tab', { name: 'Compass' })).toBeVisible();
});
