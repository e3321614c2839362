import { turnDeg } from '../../src/domain/angles';
import { expect, test } from './support';
import { holdUntil } from './support/hold';

const arrowDeg = (page) =>
  page.getByTestId('mob-arrow').evaluate((arrow) => {
    const { a, b } = new DOMMatrix(getComputedStyle(arrow).transform);
    return (Math.atan2(b, a) * 180) / Math.PI;
  });

const expectArrow = (page, relativeDeg) =>
  expect.poll(async () => Math.abs(turnDeg(relativeDeg, await arrowDeg(page)))).toBeLessThan(15);

test('acceptance 6: 100 m after MOB, the distance is right and the arrow points back', async ({
  openDevice,
}) => {
  const device = await openDevice({ boat: { headingDeg: 40, speedKn: 6, heelDeg: 15 } });
  const { page } = device;
  await page.getByTestId('mob-button').click();
  await page.getByRole('img', { name: 'Arrow' }).waitFor();
  await device.sail({ distanceM: 100, headingDeg: 40 });

  await expect(page.getByTestId('mob-distance')).toHaveText(/^(9\d|10\d|110)$/);
  await expect(page.getByTestId('mob-elapsed')).toHaveText(/^00:3[23]$/);
  await expectArrow(page, 180);
  await device.place({ headingDeg: 130, speedKn: 0 });
  await device.advance(5);
  await expectArrow(page, 90);
});

for (const compass of ['none', 'disturbed']) {
  test(`with compass=${compass} the arrow follows COG and says so`, async ({ openDevice }) => {
    const device = await openDevice({
      calm: true,
      boat: { headingDeg: 300, speedKn: 6 },
      set: { compass },
    });
    await device.page.getByTestId('mob-button').click();
    await device.sail({ distanceM: 100, headingDeg: 300 });
    await expect(device.page.getByText('the arrow follows your course over ground')).toBeVisible();
    await expectArrow(device.page, 180);
  });
}

test('a held button marks at touch-down, and offers nothing at release', async ({ openDevice }) => {
  const { page, advance } = await openDevice();
  await page.getByTestId('mob-button').hover();
  await page.mouse.down();
  await expect(page.getByRole('alertdialog', { name: 'Man overboard' })).toBeVisible();
  await advance(4);
  await page.mouse.up();
  await advance(1);
  await expect(page.getByTestId('mob-elapsed')).toHaveText(/^00:0[45]$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('MOB works over a sheet, survives a restart, and takes a hold and a yes to cancel', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.press('Theme and dimmer');
  await page.getByTestId('mob-button').click();
  await device.advance(10);
  await page.getByTestId('mob-button').click();
  await device.press('Add MOB 2');
  await device.restart();

  const cancel = page.getByRole('button', { name: 'Hold for 2 s' });
  await cancel.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const point of ['MOB 2', 'MOB 1']) {
    await holdUntil(cancel, page.getByRole('dialog', { name: `Cancel ${point}?` }));
    await device.press(`Cancel ${point}`);
  }
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect.poll(() => device.outputs()).toMatchObject({ backgroundGps: 'off' });
});

test('a toast covers neither the MOB dial nor the way back', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByTestId('mob-button').click();
  await device.run(({ app }) =>
    app.services.notify({ text: 'The anchor watch is not saved', tone: 'warning' }),
  );
  // A trial click waits until the toast has slid in.
  await page.getByTestId('toast').click({ trial: true });

  const toast = await page.getByTestId('toast').boundingBox();
  const dial = await page.getByRole('img', { name: 'Arrow' }).boundingBox();
  const back = await page.getByRole('button', { name: 'Back to the app' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual(dial.y);
  expect(toast.x).toBeGreaterThanOrEqual(back.x + back.width);
});
