import { bearingDeg, distanceM } from '../../src/domain/geodesy';
import { expect, test } from './support';

const AT_REST = { path: '/anchor', calm: true, boat: { speedKn: 0, headingDeg: 60 } };

const getWatch = async (device) => (await device.state('anchor')).watch;
const getDialogButton = ({ page }, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** The file that the page's speaker is really playing. */
const pollSpeakerFile = ({ page }) =>
  expect.poll(() =>
    page
      .locator('#speaker')
      .evaluate((audio) => (!audio.paused && audio.currentTime > 0 ? audio.src : '')),
  );

test('acceptance 7: 30 m from a 20 m circle it sounds within 3 fixes, in the background too', async ({
  openDevice,
}) => {
  const device = await openDevice(AT_REST);
  const { page } = device;
  await device.press('Radius 40 m. Change it');
  await page.getByLabel('Radius (m)').fill('5');
  await device.press('Save');
  await expect(page.getByText('Enter a whole number from 10 to 500')).toBeVisible();
  await page.getByLabel('Radius (m)').fill(' 20 ');
  await device.press('Save');

  await device.press('Drop anchor here');
  await device.press('Arm');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await device.sail({ distanceM: 19, headingDeg: 0, speedKn: 3 });
  await expect(page.getByTestId('anchor-distance')).toHaveText('19');
  expect((await device.outputs()).sound).toBeNull();

  await device.tab('Instruments');
  await device.sail({ distanceM: 11, headingDeg: 0, speedKn: 3 });
  const { lat, lon } = (await device.state('position')).fix;
  await expect(page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
  await expect(page.getByTestId('alarm-distance')).toHaveText('30 m');
  await pollSpeakerFile(device).toContain('dragging');
  await device.press('Acknowledge');
  await pollSpeakerFile(device).toBe('');
  await device.sail({ distanceM: 30, headingDeg: 180, speedKn: 3 });
  await expect(page.getByTestId('anchor-figures')).toContainText('Armed');
  await expect(page.getByTestId('anchor-max')).toHaveText('30');

  await device.set({ foreground: false });
  await device.place({ lat, lon, speedKn: 0 });
  await device.advance(3);
  await pollSpeakerFile(device).toContain('dragging');
  expect(await device.outputs()).toMatchObject({
    vibrating: true,
    notifications: expect.arrayContaining([expect.objectContaining({ title: 'Anchor dragging' })]),
  });
});

test('the anchor is set afterwards off the bow, and arming outside or disarming asks first', async ({
  openDevice,
}) => {
  const device = await openDevice(AT_REST);
  const { page } = device;
  await page.getByTestId('swing-chart').waitFor();
  await device.advance(3);
  await page.getByRole('button', { name: 'Anchor already down?' }).click();
  await page.getByLabel('Distance to the anchor').fill('45,5');
  await device.press('Set anchor');
  await expect(page.getByTestId('anchor-figures')).toContainText('Not armed');
  const boat = (await device.state('position')).fix;
  expect(distanceM(boat, await getWatch(device))).toBeCloseTo(45.5);
  expect(Math.abs(bearingDeg(boat, await getWatch(device)) - 60)).toBeLessThan(1);

  await device.press('Arm');
  await expect(page.getByRole('dialog')).toContainText('The boat is outside the circle');
  await device.press('Cancel');
  await device.press('Suggest');
  await page.getByLabel('Chain or rope out').fill('50');
  await page.getByLabel('Depth').fill('80');
  await page.getByLabel('Boat length').fill('10');
  await device.press('Use it');
  await expect(page.getByText('Must be more than the depth')).toBeVisible();
  await page.getByLabel('Depth').fill('8');
  await device.press('Use it');
  await expect.poll(() => getWatch(device)).toMatchObject({ state: 'idle', radiusM: 70 });

  await device.press('Arm');
  await device.press('Disarm');
  expect((await getWatch(device)).state).toBe('armed');
  await getDialogButton(device, 'Disarm').click();
  expect((await getWatch(device)).state).toBe('idle');
});

test('dragging the pin sets the anchor, and asks first once armed', async ({ openDevice }) => {
  const device = await openDevice(AT_REST);
  const { page } = device;
  async function dragEast() {
    const pin = page.getByRole('img', { name: 'Anchor point' });
    await pin.hover();
    const { x, y, width, height } = await pin.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + 60, y + height / 2, { steps: 6 });
    await page.mouse.up();
  }

  await dragEast();
  const boat = (await device.state('position')).fix;
  const first = await getWatch(device);
  expect(bearingDeg(boat, first)).toBeCloseTo(90, 0);
  expect(distanceM(boat, first)).toBeGreaterThan(8);

  await device.press('Arm');
  await expect(page.getByRole('img', { name: 'Anchor point' })).toHaveCount(0);
  await device.press('Adjust');
  await dragEast();
  await expect(page.getByRole('dialog')).toContainText('Move the anchor point?');
  expect((await getWatch(device)).lon).toBe(first.lon);
  await getDialogButton(device, 'Move').click();
  expect(distanceM(first, await getWatch(device))).toBeGreaterThan(8);
  expect((await getWatch(device)).state).toBe('armed');
});

test('a handle turns one edge of the keep-out sector', async ({ openDevice }) => {
  const device = await openDevice(AT_REST);
  const { page } = device;
  await device.press('Drop anchor here');
  await device.press('Adjust');
  await page.getByRole('switch', { name: 'Keep-out sector' }).click();
  const chart = page.getByTestId('swing-chart');
  const { height } = await chart.boundingBox();
  await page
    .getByRole('slider', { name: 'End of the keep-out sector' })
    .dragTo(chart, { targetPosition: { x: 20, y: height / 2 }, steps: 20 });
  const { sector } = await device.state('anchor');
  expect(sector).toEqual({ fromDeg: 135, toDeg: expect.closeTo(270, -1) });
});

test('a panned anchor chart stays put until the circle is asked for', async ({ openDevice }) => {
  const device = await openDevice(AT_REST);
  const { page } = device;
  await device.press('Drop anchor here');
  const chart = page.getByTestId('swing-chart');
  const pin = page.getByRole('img', { name: 'Anchor point' });
  const getPinX = async () => (await pin.boundingBox()).x;
  const centeredX = await getPinX();
  await chart.dragTo(chart, {
    sourcePosition: { x: 20, y: 60 },
    targetPosition: { x: 70, y: 60 },
    steps: 10,
  });
  await page.getByRole('button', { name: 'Show the whole circle' }).waitFor();
  await device.advance(3);
  expect(await getPinX()).toBeGreaterThan(centeredX + 20);
  await device.press('Show the whole circle');
  await expect.poll(getPinX).toBeCloseTo(centeredX, 0);
});

test('"Pair watcher" is wholly in view in landscape, in glove mode', async ({ openDevice }) => {
  const device = await openDevice({ ...AT_REST, size: 'short', settings: { gloveMode: true } });
  await device.press('Drop anchor here');
  await device.press('Arm');
  await expect(device.page.getByRole('button', { name: 'Pair watcher' })).toBeInViewport({
    ratio: 1,
  });
});

test('arming lists what could silence the alarm, with remedies and the sound test', async ({
  openDevice,
}) => {
  const device = await openDevice({
    ...AT_REST,
    grants: { backgroundLocation: 'denied', notifications: 'unasked' },
  });
  const { page } = device;
  await device.press('Drop anchor here');
  await device.press('Arm');
  await expect(page.getByRole('dialog')).toContainText(/only works with the screen on.*sound-only/);
  await device.press('Allow notifications');
  await expect(page.getByRole('dialog')).not.toContainText('sound-only');

  await getDialogButton(device, 'Test sound').click();
  await pollSpeakerFile(device).toContain('dragging');
  await device.advance(5);
  await pollSpeakerFile(device).toBe('');
  await device.press('Done');
  await expect(page.getByText('only works with the screen on')).toBeVisible();
  expect((await getWatch(device)).state).toBe('armed');
});

test('Undo on a drop does not move an anchor point that has since been armed', async ({
  openDevice,
}) => {
  const device = await openDevice(AT_REST);
  await device.press('Drop anchor here');
  await device.sail({ distanceM: 10 });
  await device.press('Drop anchor here');
  // Read the action from the store, because the toast can time out on a slow machine.
  const armedWatch = await device.run(({ app }) => {
    const { action } = app.stores.notice.getState().waiting[0];
    app.services.anchor.arm();
    const { watch } = app.stores.anchor.getState();
    action.run();
    return watch;
  });
  expect(await getWatch(device)).toMatchObject({ lat: armedWatch.lat, lon: armedWatch.lon });
});
