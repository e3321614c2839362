import { startPair } from '../../support/pairedHarnesses';
import { startHarness } from '../../support/harness';

test('a boat with a watcher cannot become a watcher', async () => {
  const { boat } = await startPair({ armed: false });
  boat.services.anchor.setRole('watcher');
  expect(boat.state('anchor').role).toBe('boat');
});

test('a watcher that has joined cannot become a boat', async () => {
  const { watcher } = await startPair();
  watcher.services.anchor.setRole('boat');
  expect(watcher.state('anchor').role).toBe('watcher');
});

test('changing the role cancels a pending request for a code', async () => {
  const harness = await startHarness();
  const pendingPairing = harness.services.pairing.pair();
  harness.services.anchor.setRole('watcher');
  await pendingPairing;
  expect(harness.state('pairing').pairCode).toBeNull();
});

test('changing the role cancels a pending join', async () => {
  const { watcher, join } = await startPair({ joined: false });
  const pendingJoin = join();
  watcher.services.anchor.setRole('boat');
  await pendingJoin;
  expect(watcher.state('watcher').link).toBeNull();
});
