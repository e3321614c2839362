import { startHarness } from '../support/harness';

test('the camera permission is not checked at start-up', async () => {
  const harness = await startHarness();
  const check = jest.spyOn(harness.adapters.permissions, 'check');
  await harness.restart();
  expect(check).not.toHaveBeenCalledWith('camera');
});

test('the camera permission is rechecked once it has been requested', async () => {
  const harness = await startHarness({ grants: { camera: 'denied' } });
  await harness.services.permissions.request('camera');
  await harness.grant({ camera: 'granted' });
  expect(harness.state('permissions').camera).toBe('granted');
});
