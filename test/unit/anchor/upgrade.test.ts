import { readFileSync } from 'node:fs';

import { startPair } from '../../support/pairedHarnesses';

const readRecord = (key) => readFileSync(`test/fixtures/stored/v1/records/${key}.json`, 'utf8');

/** Both phones restart on the records of version 1.0, where the boat lies outside a 55 m circle. */
async function startUpgradedPair() {
  const pair = await startPair({ joined: false });
  const { boat, watcher } = pair;
  for (const [harness, key] of [
    [boat, 'anchor'],
    [boat, 'pairing'],
    [watcher, 'watcher'],
  ]) {
    harness.app.stop();
    await harness.adapters.storage.set(key, readRecord(key));
  }
  await boat.restart();
  await watcher.restart();
  await pair.acknowledge(watcher);
  await pair.lieAt(10);
  await pair.pass(130);
  return pair;
}

describe('after an upgrade with the watch armed and paired', () => {
  test('both phones are silent while the boat lies inside', async () => {
    const { boat, watcher } = await startUpgradedPair();
    expect([boat.outputs.sound, watcher.outputs.sound]).toEqual([null, null]);
  });

  test('a drag rings both phones', async () => {
    const { boat, watcher, lieAt } = await startUpgradedPair();
    await lieAt(70);
    expect([boat.outputs.sound, watcher.outputs.sound]).toEqual(['dragging', 'dragging']);
  });

  test('Disarm ends the watch on the watcher', async () => {
    const { boat, watcher, pass } = await startUpgradedPair();
    boat.services.anchor.disarm();
    await pass(1);
    expect(watcher.state('watcher').endedAt).not.toBeNull();
  });
});
