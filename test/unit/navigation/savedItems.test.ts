import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_ROUTE_POINTS } from '../../../src/domain/navigation/route';
import { BAY, startHarness } from '../../support/harness';

const COVE = { name: 'Cove', lat: 37.8688, lon: -122.4358 };
const BUOY = { name: 'Buoy', lat: 37.8168, lon: -122.4365 };

const listNames = (harness) => harness.state('waypoints').items.map(({ name }) => name);

async function startWithWaypoints(...drafts) {
  const harness = await startHarness();
  await harness.services.waypoints.addItems(drafts);
  return harness;
}

test('a waypoint survives a restart', async () => {
  const harness = await startHarness();
  const saved = await harness.services.waypoints.addItem({ ...COVE, note: 'Mud\n4 m' });
  await harness.restart();
  expect(harness.state('waypoints').items).toEqual([saved]);
});

test('waypoints and routes stay out of the key-value storage', async () => {
  const harness = await startHarness();
  const setSpy = jest.spyOn(harness.adapters.storage, 'set');
  await harness.services.waypoints.addItems([COVE]);
  await harness.services.routes.addItems([{ name: 'Out', points: [BAY, COVE] }]);
  expect(setSpy).not.toHaveBeenCalled();
});

test('a name over 120 characters is shortened, and kept whole in the note', async () => {
  const name = '🇳🇴'.repeat(121);
  const harness = await startWithWaypoints({ ...COVE, name, note: 'Mud' });
  expect(harness.state('waypoints').items[0]).toMatchObject({
    name: `${'🇳🇴'.repeat(119)}…`,
    note: `${name}\nMud`,
  });
});

test('a bulk add skips a draft with the name and position of a stored item', async () => {
  const harness = await startWithWaypoints(COVE);
  const result = await harness.services.waypoints.addItems([COVE, BUOY]);
  expect(result).toMatchObject({ status: 'added', added: [BUOY], duplicateCount: 1 });
});

test('a bulk add keeps the edits to a stored item with the same id', async () => {
  const harness = await startWithWaypoints({ ...COVE, id: 'cove' });
  harness.services.waypoints.updateItem('cove', { name: 'Renamed' });
  await harness.services.waypoints.addItems([{ ...COVE, id: 'cove' }]);
  expect(listNames(harness)).toEqual(['Renamed']);
});

test('a bulk add that cannot be written adds nothing, also once the disk has space', async () => {
  const harness = await startWithWaypoints(COVE);
  await harness.set({ diskFull: true });
  expect(await harness.services.waypoints.addItems([BUOY])).toEqual({ status: 'writeFailed' });
  await harness.set({ diskFull: false });
  await harness.wait(11);
  await harness.restart();
  expect(listNames(harness)).toEqual(['Cove']);
});

test('a bulk add past the limit adds nothing', async () => {
  const harness = await startHarness();
  const result = await harness.services.routes.addItems([
    { name: 'Short', points: [BAY, COVE] },
    { name: 'Long', points: Array(MAX_ROUTE_POINTS - 1).fill(BAY) },
  ]);
  expect(result).toEqual({ status: 'limitExceeded' });
  expect(harness.state('routes').items).toEqual([]);
});

test('a waypoint saved on a full disk is written once the disk has space', async () => {
  const harness = await startHarness();
  await harness.set({ diskFull: true });
  await harness.services.waypoints.addItem(COVE);
  await harness.wait(1);
  await harness.set({ diskFull: false });
  await harness.wait(11);
  await harness.restart();
  expect(listNames(harness)).toEqual(['Cove']);
});

test('a second waypoint saved on a full disk is reported as unsaved too', async () => {
  const harness = await startHarness();
  await harness.set({ diskFull: true });
  await harness.services.waypoints.addItem(COVE);
  await harness.wait(1);
  harness.state('notice').waiting.forEach(harness.services.dismissNotice);
  await harness.services.waypoints.addItem(BUOY);
  await harness.services.waypoints.confirmSaved('Waypoint saved');
  expect(harness.notices()).toEqual([expect.stringMatching(/^Could not save/)]);
});

test('deleting the destination says that navigation continues', async () => {
  const harness = await startWithWaypoints(COVE);
  const [waypoint] = harness.state('waypoints').items;
  harness.services.navigation.goTo(waypoint);
  harness.services.waypoints.deleteItem(waypoint.id);
  expect(harness.notices()).toEqual(['Waypoint deleted: Cove. Navigation continues.']);
});

test('Undo puts a deleted waypoint back at its index', async () => {
  const harness = await startWithWaypoints({ ...COVE, id: 'cove' }, BUOY);
  harness.services.waypoints.deleteItem('cove');
  expect(listNames(harness)).toEqual(['Buoy']);
  harness.state('notice').waiting.at(-1).action.run();
  expect(listNames(harness)).toEqual(['Cove', 'Buoy']);
});

test('a route keeps its own copy of a waypoint', async () => {
  const harness = await startWithWaypoints({ ...COVE, id: 'cove' });
  await harness.services.routes.addItem({ name: 'In', points: harness.state('waypoints').items });
  harness.services.waypoints.updateItem('cove', BUOY);
  expect(harness.state('routes').items[0].points).toEqual([COVE]);
});

test('a damaged file is copied aside before anything replaces it', async () => {
  const harness = await startHarness();
  const { files } = harness.adapters;
  await files.write('navigation/waypoints.json', '{"version":1,"da');
  await harness.restart();
  await harness.services.waypoints.addItems([COVE]);
  expect(await files.read('navigation/waypoints.json.unreadable.1')).toBe('{"version":1,"da');
});

test.each(['waypoints', 'routes'])('the version 1 %s file loads in full', async (name) => {
  const path = `navigation/${name}.json`;
  const text = readFileSync(join(__dirname, '../../fixtures/stored/v1.1/files', path), 'utf8');
  const harness = await startHarness();
  await harness.adapters.files.write(path, text);
  await harness.restart();
  expect(harness.state(name).items).toEqual(JSON.parse(text).data.items);
});
