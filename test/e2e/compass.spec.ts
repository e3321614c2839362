import { expect, test } from './support';

const AT_THE_HELM = {
  path: '/compass',
  calm: true,
  startMs: Date.UTC(2026, 5, 20, 18),
  boat: { lat: 37.83, lon: -122.44, headingDeg: 100, heelDeg: 20, speedKn: 0 },
  settings: { variationDeg: 13 },
};

async function swipe(page, row, pixels) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + pixels, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** How far the card's N lies to the right of the lubber line, or null if it is round the back. */
const northOffset = (page) =>
  page.getByTestId('compass-north').evaluate((north) => {
    const { x, width } = north.getBBox();
    return width === 0 ? null : Math.round(x + width / 2);
  });

test('acceptance 11: a bearing shows degrees, time and position, and a swipe deletes it', async ({
  openDevice,
}) => {
  const { page, advance, press } = await openDevice(AT_THE_HELM);
  await page.getByRole('radio', { name: 'Bearing' }).click();
  await expect(page.getByText('No bearings yet')).toBeVisible();
  await advance(5);
  await expect(page.getByTestId('steadiness')).toHaveText('Steady');
  await press('Take bearing');

  const row = page.getByTestId('bearing');
  await expect(row).toContainText('087°M');
  await expect(row).toContainText('11:00:05');
  await expect(row).toContainText('37° 49.800′ N 122° 26.400′ W');

  await swipe(page, row, -150);
  await expect(row).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press('Undo');

  await row.click();
  await page.getByLabel('Label (optional)').fill('Фарос ⚓ <b>');
  await press('Save');
  await expect(row).toContainText('Фарос ⚓ <b>');
  await row.click();
  await press('Delete bearing');
  await expect(page.getByText('No bearings yet')).toBeVisible();
});

test('the ball stays level, turns the short way through north, and falls back on COG', async ({
  openDevice,
}) => {
  const device = await openDevice({
    ...AT_THE_HELM,
    boat: { headingDeg: 353, heelDeg: 20, speedKn: 6 },
  });
  const { page } = device;
  const ball = page.getByTestId('compass-ball');
  await ball.waitFor();
  await device.advance(2);
  await expect(page.getByTestId('compass-heading')).toHaveText('340°');
  await expect(page.getByTestId('compass-heel')).toHaveText('+20°');
  await expect(ball).toHaveAttribute('style', /rotate\(-(20|19\.9)/);
  expect(await northOffset(page)).toBeLessThan(-1000);

  await device.place({ headingDeg: 33 });
  await device.advance(3);
  const offsets = [];
  await expect
    .poll(async () => offsets[offsets.push(await northOffset(page)) - 1], { intervals: [10] })
    .toBeGreaterThan(1000);
  expect(offsets).not.toContain(null);
  await expect(page.getByTestId('compass-heading')).toHaveText('020°');

  await device.set({ compass: 'none' });
  await device.place({ headingDeg: 343 });
  await device.advance(5);
  await expect(page.getByText('No compass: following COG')).toBeVisible();
  await expect(page.getByTestId('compass-heading')).toHaveText('330°');
  await expect.poll(() => northOffset(page)).toBeLessThan(-1800);

  await device.tab('Tracks');
  await expect.poll(async () => (await device.outputs()).motionIntervalMs).toBeNull();
});

test('Set level and a westerly variation reach the compass', async ({ openDevice }) => {
  const device = await openDevice({
    ...AT_THE_HELM,
    path: '/settings',
    boat: { ...AT_THE_HELM.boat, heelDeg: 0 },
    set: { mount: 'askew' },
    settings: { headingRef: 'true' },
  });
  const { page } = device;
  await expect(page.getByText(/12\.\d° E here/)).toBeVisible();
  await device.advance(2);
  await expect(page.getByTestId('level-heel')).toHaveText(/8°/);
  await device.press('Set level');

  await page.getByRole('radio', { name: 'Manual' }).click();
  await page.getByLabel('Variation (degrees)').fill('200');
  await device.press('Save');
  await expect(page.getByText('Enter a number from 0 to 180')).toBeVisible();
  await page.getByLabel('Variation (degrees)').fill(' 7,0 ');
  await page.getByRole('radio', { name: 'West' }).click();
  await device.press('Save');
  await expect(page.getByText('7.0° W')).toBeVisible();

  await device.tab('Compass');
  await page.getByTestId('compass-ball').waitFor();
  await device.advance(3);
  await expect(page.getByTestId('compass-heading')).toHaveText('080°');
  await expect(page.getByTestId('compass-heel')).toHaveText('0°');
});
