import { createMemoryAlarm } from '../../../dev/headless/alarm';
import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { createMemoryNotifications } from '../../../dev/headless/notifications';
import { runNight } from '../../../dev/soak/night';

const SEEDS = [1, 2, 3, 4, 5];

const createUnobservedDevice = () => createFakeDevice(createManualClock());

test('every alarm sounds in time on both phones, and nothing else does', async () => {
  const nights = [];
  for (const seed of SEEDS) nights.push({ seed, ...(await runNight(seed)) });
  expect(nights.filter(({ violations }) => violations.length > 0)).toEqual([]);
  const isUnexercised = (name) => nights.every(({ counts }) => counts[name] === 0);
  expect(Object.keys(nights[0].counts).filter(isUnexercised)).toEqual([]);
});

test.each([
  ['boat', 'drags that did not ring'],
  ['watcher', 'alarms that reached the watcher late'],
])('the oracle detects a %s whose siren cannot be heard', async (role, kind) => {
  const alarm = createMemoryAlarm(createUnobservedDevice());
  const { violations } = await runNight(4, { [`${role}Overrides`]: { alarm } });
  expect(violations).toContainEqual(expect.objectContaining({ kind }));
});

test.each([
  ['boat', 'boats silent too long in deep sleep or killed', 3],
  ['watcher', 'watchers silent too long in deep sleep', 5],
])('the oracle detects a %s whose watchdog cannot be heard', async (role, kind, seed) => {
  const notifications = createMemoryNotifications(createUnobservedDevice());
  const { violations } = await runNight(seed, { [`${role}Overrides`]: { notifications } });
  expect(violations).toContainEqual(expect.objectContaining({ kind }));
});
