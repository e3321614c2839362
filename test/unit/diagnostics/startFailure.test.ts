import { launchApp } from '../../../dev/headless/launch';
import { de } from '../../../src/i18n/de';
import { readLogEntries } from '../../support/diagnostics';
import { settle, startHarness } from '../../support/harness';

async function startWithFailingService(name) {
  const harness = await startHarness();
  harness.app.stop();
  harness.app = launchApp(harness.fakeDevice, harness.adapters);
  jest.spyOn(harness.services[name], 'start').mockRejectedValue(new Error('Module not found'));
  await harness.app.ready;
  await settle();
  return harness;
}

async function silenceAlarm(harness) {
  harness.state('notice').waiting[0].action.run();
  await settle();
}

test('a start failure is logged with its cause', async () => {
  const harness = await startWithFailingService('weather');
  expect(await readLogEntries(harness.adapters.logger, 'error')).toMatchObject([
    { operation: 'start service weather', cause: 'Module not found' },
  ]);
});

test('a feature that no alarm depends on is named without a sound', async () => {
  const harness = await startWithFailingService('chartCache');
  expect(harness.notices()).toEqual([expect.stringContaining('Did not start: Offline charts')]);
  expect(harness.outputs.sound).toBeNull();
});

test.each([
  ['anchor', 'Did not start: Anchor watch'],
  ['watcher', 'Did not start: Watching a boat'],
  ['alarm', 'Did not start: Alarms'],
  ['feed', 'Did not start: GPS'],
])('a start failure of %s still sounds after two minutes', async (name, title) => {
  const harness = await startWithFailingService(name);
  await harness.wait(120);
  expect(harness.outputs.sound).not.toBeNull();
  expect(harness.outputs.notifications).toMatchObject([{ kind: 'alarm', title }]);
});

test('the toast returns while the alarm sounds', async () => {
  const harness = await startWithFailingService('anchor');
  harness.services.dismissNotice(harness.state('notice').waiting[0]);
  expect(harness.notices()).toEqual([expect.stringContaining('Did not start: Anchor watch')]);
});

test('Silence ends the sound and the toast', async () => {
  const harness = await startWithFailingService('alarm');
  await silenceAlarm(harness);
  expect(harness.outputs.sound).toBeNull();
  expect(harness.notices()).toEqual([]);
});

test('arming raises a silenced start failure again', async () => {
  const harness = await startWithFailingService('alarm');
  await silenceAlarm(harness);
  await harness.sail(3, { sogKn: 0 });
  harness.services.anchor.dropAnchor();
  harness.services.anchor.arm();
  await settle();
  expect(harness.state('alarm').activeAlerts).toMatchObject([{ kind: 'start-failed' }]);
});

test('a sounding start failure follows a change of language', async () => {
  const harness = await startWithFailingService('anchor');
  harness.services.settings.change({ language: 'de' });
  await settle();
  const features = de.diagnostics.features.anchor;
  expect(harness.state('alarm').activeAlerts).toMatchObject([{ features }]);
  expect(harness.notices()).toEqual([expect.stringContaining(features)]);
});
