import { destination } from '../../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../../support/harness';
import { trayOf } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

const REMINDER = 'The anchor watch is not armed';

async function startWithAnchorDown() {
  const harness = await startHarness();
  await harness.sail(3, { sogKn: 0 });
  harness.services.anchor.dropAnchor();
  await settle();
  return harness;
}

test('an unarmed anchor gives a notification after five minutes, even if the app is killed', async () => {
  const harness = await startWithAnchorDown();
  harness.app.stop();
  await harness.wait(299);
  expect(trayOf(harness)).toEqual([]);
  await harness.wait(1);
  expect(trayOf(harness)).toEqual([REMINDER]);
});

test('the reminder is not repeated, even after a restart', async () => {
  const harness = await startWithAnchorDown();
  const scheduleSpy = jest.spyOn(harness.adapters.notifications, 'schedule');
  await harness.wait(310);
  await harness.restart();
  await harness.wait(310);
  expect(scheduleSpy).not.toHaveBeenCalled();
});

test.each(['arm', 'weighAnchor'])('%s after a restart cancels the reminder', async (action) => {
  const harness = await startWithAnchorDown();
  await harness.restart();
  harness.services.anchor[action]();
  await harness.sail(310, { sogKn: 0 });
  expect(trayOf(harness)).not.toContain(REMINDER);
});

test('an old anchor is removed once the boat has left, and its anchorage stays', async () => {
  const harness = await anchored();
  harness.services.anchor.disarm();
  await harness.restart();
  await harness.lie(1425, 3);
  expect(harness.state('anchor')).toMatchObject({ watch: null, trail: [] });
  expect(await harness.services.anchorHistory.listAnchorages()).toHaveLength(1);
});

test('an armed anchor stays however far the boat drags', async () => {
  const harness = await anchored();
  await harness.lie(1425, 5);
  expect(harness.watch().state).toBe('alarm');
});

test('one wild fix does not remove an unarmed anchor', async () => {
  const harness = await startWithAnchorDown();
  await harness.wait(60);
  harness.fix(destination(BAY, 0, 900));
  await harness.sail(5, { sogKn: 0 });
  expect(harness.state('anchor').watch).not.toBeNull();
});

test('an anchor point set far ahead of the boat stays', async () => {
  const harness = await startWithAnchorDown();
  harness.services.anchor.placeAnchor(destination(BAY, 90, 450));
  await harness.sail(10);
  expect(harness.state('anchor').watch).not.toBeNull();
});

test('a watcher who goes ashore with an old anchor point is not told that the boat has left', async () => {
  const harness = await startWithAnchorDown();
  harness.services.anchor.setRole('watcher');
  await harness.sail(120);
  expect(harness.state('anchor').watch).toBeNull();
  expect(harness.notices()).toEqual([]);
});
