import { destination, distanceM } from '../../src/domain/geodesy';
import { expect, test } from './support';
import { chartRecord, drawnBy, getPagePoint, pressAt } from './support/chart';
import { openList } from './support/navigation';

const MIDBAY_BUOY = { lat: 37.8265, lon: -122.4445 };
const START = destination(MIDBAY_BUOY, 0, 500);
const UNDER_WAY = {
  path: '/chart',
  calm: true,
  boat: { ...START, headingDeg: 180, speedKn: 15 },
  settings: { headingRef: 'true' },
  records: chartRecord(),
};

const findVisible = ({ page }, testId) => page.getByTestId(testId).filter({ visible: true }).last();

async function dragPointer({ page }, from, to, holdMs = 0) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.mouse.up();
}

test('going to a buoy guides on three tabs, and arriving chimes with the screen off', async ({
  openDevice,
}) => {
  const device = await openDevice(UNDER_WAY);
  const { page } = device;
  await pressAt(device, MIDBAY_BUOY);
  await device.press('Go to');
  await expect(page.getByText('It knows nothing of land or depth')).toBeVisible();
  await device.press('Understood');

  await device.sail({ distanceM: 200, headingDeg: 195, speedKn: 15 });
  const card = page.getByTestId('tile-guidance');
  await expect(card).toContainText(/Midbay 10.*Steer to port/);
  await expect(page.getByTestId('guidance-xte')).toHaveText('52');
  await expect(page.getByTestId('guidance-bearing')).toHaveText(/^17[01]°$/);
  await expect(page.getByTestId('guidance-distance')).toHaveText(/^31[0-2]$/);
  await expect(page.getByTestId('guidance-eta')).toHaveText(/^\d\d:\d\d$/);
  await expect.poll(() => drawnBy(device, 'overlay-active-route')).toContainEqual({ role: 'leg' });

  await device.tab('Compass');
  await device.advance(1);
  await expect(page.getByTestId('compass-target-marker')).toBeVisible();
  await expect(page.getByTestId('compass-target')).toContainText(/Turn 2[45]° to port/);

  await device.tab('Instruments');
  await device.restart();
  await expect(findVisible(device, 'tile-guidance')).toContainText('Midbay 10');
  await device.set({ foreground: false });
  await device.sail({ distanceM: 256, headingDeg: 170, speedKn: 15 });
  expect(await device.outputs()).toMatchObject({ sound: 'arrival' });
  await device.set({ foreground: true });
  await expect(findVisible(device, 'tile-guidance')).toContainText('Arrived');
});

test('a route is built by tapping, edited, reversed and followed', async ({ openDevice }) => {
  const device = await openDevice({ ...UNDER_WAY, path: '/tracks' });
  const { page } = device;
  const near = destination(START, 90, 300);
  const middle = destination(near, 0, 400);
  const far = destination(middle, 270, 600);
  const legs = page.getByTestId('route-leg');
  const getPoints = async () => (await device.state('routes')).items[0].points;

  await openList(device, 'Routes');
  await device.press('New route');
  for (const position of [middle, far, near]) await pressAt(device, position);
  await expect(legs).toHaveCount(3);

  const { x, y, height } = await legs.first().boundingBox();
  const row = { x: x + 100, y: y + height / 2 };
  await dragPointer(device, row, { ...row, y: row.y + 1.3 * height }, 500);
  await expect(legs).toHaveText([/Start/, /(089|090|091)°T · \d{3}\sm/, /(179|180|181)°T/]);

  await pressAt(device, far);
  await device.press('Insert');
  const inserted = (await getPoints())[1];
  const moved = destination(inserted, 0, 300);
  await dragPointer(
    device,
    await getPagePoint(device, inserted),
    await getPagePoint(device, moved),
  );
  await expect(legs).toHaveCount(4);
  expect(distanceM((await getPoints())[1], moved)).toBeLessThan(60);
  await pressAt(device, moved);
  await device.press('Remove');
  await device.press('Done');
  await device.press('Reverse');
  await expect(findVisible(device, 'route-summary')).toHaveText(/^3 points · (99\d|10[01]\d)\sm$/);

  await device.press('Follow');
  await device.press('Understood');
  const card = page.getByTestId('tile-guidance');
  await expect(card).toContainText('1/3');
  await device.sail({ distanceM: 290, headingDeg: 90, speedKn: 25 });
  await expect(card).toContainText('2/3');
  await device.press('Previous, Next or Stop');
  await device.press('Next');
  await expect(card).toContainText('3/3');
  await device.press('Previous');
  await expect(card).toContainText('2/3');
  await device.press('Stop navigation');
  await expect(card).toBeHidden();
});
