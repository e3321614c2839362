import { createMemoryAlarm } from '../../../dev/headless/alarm';
import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { soakNight } from '../../../dev/soak/night';

const SEEDS = [1, 2, 3, 4, 5];

test('through troubled nights every alarm rings on both phones, and nothing else does', async () => {
  const nights = [];
  for (const seed of SEEDS) nights.push({ seed, ...(await soakNight(seed)) });
  expect(nights.filter(({ faults }) => faults.length > 0)).toEqual([]);
  for (const what of ['drags', 'alarms', 'relayRestarts', 'deaths']) {
    expect(nights.some(({ tried }) => tried[what] > 0)).toBe(true);
  }
});

test.each([
  ['boat', 'drags that did not ring'],
  ['watcher', 'alarms that reached the watcher late'],
])('the judge notices a %s whose siren cannot be heard', async (phone, fault) => {
  const alarm = createMemoryAlarm(createFakeDevice(createManualClock()));
  const { faults } = await soakNight(1, { [phone]: { alarm } });
  expect(faults).toContainEqual(expect.objectContaining({ fault }));
});
