import { pairing } from '../../src/i18n/en/pairing';
import { expect, test } from './support';
import { resumePolling } from './support/watcher';

const AT_ANCHOR = { path: '/anchor', calm: true, boat: { lat: 37.83, lon: -122.44, speedKn: 0 } };

const createSoundReader = (device) => async () => (await device.outputs()).sound;
const getAlarmDialog = ({ page }, name) => page.getByRole('alertdialog', { name });

/** An armed boat that shows its code, and a second phone that asks for one. */
async function openBoatAndWatcher(openDevice) {
  const [boat, watcher] = await Promise.all([
    openDevice(AT_ANCHOR),
    openDevice({ path: '/anchor', grants: { location: 'denied' } }),
  ]);
  await boat.press('Drop anchor here');
  await boat.press('Arm');
  await boat.press(/^Pair watcher/);
  await expect(boat.page.getByRole('img', { name: 'QR code for pairing' })).toBeVisible();
  await watcher.page.getByRole('radio', { name: 'Watcher' }).click();
  return { boat, watcher, code: await boat.page.getByTestId('pair-code').innerText() };
}

test('acceptance 8: a paired watcher rings for the boat’s alarm, and for "Link lost" after 60 s', async ({
  openDevice,
}) => {
  const { boat, watcher, code } = await openBoatAndWatcher(openDevice);
  await watcher.page.getByLabel('Pairing code').fill(code.toLowerCase());
  await watcher.press('Start watching');
  await expect(watcher.page.getByTestId('remote-details')).toContainText('37° 49.800′ N');
  await boat.advance(10);
  await expect(boat.page.getByRole('dialog')).toContainText('Watcher is listening');
  expect(await createSoundReader(watcher)()).toBeNull();

  await boat.sail({ distanceM: 60 });
  await resumePolling(watcher);
  await expect(getAlarmDialog(watcher, 'Anchor dragging')).toBeVisible();
  await expect.poll(createSoundReader(watcher)).toBe('dragging');
  await watcher.press('Acknowledge');
  expect(await createSoundReader(boat)()).toBe('dragging');
  await boat.press('Acknowledge');
  await resumePolling(watcher);
  await expect(watcher.page.getByText('Acknowledged on the boat’s phone.')).toBeVisible();

  await boat.set({ connected: false });
  await watcher.advance(50);
  await expect(watcher.page.getByText('Waiting for the boat')).toBeVisible();
  expect(await createSoundReader(watcher)()).toBeNull();
  await watcher.advance(10);
  await expect(getAlarmDialog(watcher, 'Link lost')).toBeVisible();
  await expect.poll(createSoundReader(watcher)).toBe('link-lost');
});

test('a wrong code is refused, a scanned one pairs, and Disarm ends the watch quietly', async ({
  openDevice,
  expectedMessages,
}) => {
  expectedMessages.push(/status of (404|410)/);
  const { boat, watcher, code } = await openBoatAndWatcher(openDevice);
  await watcher.page.getByLabel('Pairing code').fill('zzz-zzz');
  await watcher.press('Start watching');
  await expect(watcher.page.getByText('Code not valid')).toBeVisible();

  await watcher.press('Scan QR code');
  await showToCamera(watcher, `https://relay.example/pair/${code}`);
  await expect(watcher.page.getByText('not a pairing QR code')).toBeVisible();
  await showToCamera(watcher, code);
  await expect(watcher.page.getByTestId('remote-radius')).toHaveText('40');

  await boat.press('Done');
  await boat.press('Disarm');
  await boat.page.getByRole('dialog').getByRole('button', { name: 'Disarm' }).click();
  await resumePolling(watcher);
  await expect(watcher.page.getByRole('heading', { name: 'Watch ended' })).toBeVisible();
  await watcher.advance(80);
  expect(await watcher.outputs()).toMatchObject({
    sound: null,
    notifications: [{ title: 'Watch ended' }],
  });
});

test('joining lists what could silence the watcher’s alarm', async ({ openDevice }) => {
  const { watcher, code } = await openBoatAndWatcher(openDevice);
  await watcher.grant({ notifications: 'unasked' });
  await watcher.advance(2);
  await watcher.page.getByLabel('Pairing code').fill(code);
  await watcher.press('Start watching');
  await expect(watcher.page.getByRole('dialog')).toContainText('Allow notifications');
});

test('an armed boat warns when its alarm cannot reach the watcher', async ({ openDevice }) => {
  const { boat } = await openBoatAndWatcher(openDevice);
  await boat.press('Done');
  await boat.set({ connected: false });
  await boat.advance(40);
  await expect(boat.page.getByText(pairing.status.unreachable.body)).toBeVisible();
});

/** The browser's camera stand-in sees whatever is pasted. */
function showToCamera({ page }, text) {
  return page.evaluate((pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', pasted);
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, text);
}
