import { LOG_PATH } from '../../../src/services/diagnostics/logFile';
import { readLogEntries } from '../../support/diagnostics';
import { startHarness } from '../../support/harness';

const readEntries = (harness, event) => readLogEntries(harness.adapters.logger, event);
const stayAtAnchor = (harness, seconds) => harness.sail(seconds, { sogKn: 0 });

async function startArmedHarness() {
  const harness = await startHarness();
  await stayAtAnchor(harness, 3);
  harness.services.anchor.dropAnchor();
  harness.services.anchor.arm();
  return harness;
}

test('an unbroken watch logs a summary every two minutes', async () => {
  const harness = await startArmedHarness();
  await stayAtAnchor(harness, 240);
  expect((await readEntries(harness, 'summary'))[1]).toEqual({
    tasks: 'anchor',
    periodS: 120,
    longestTickGapS: 1,
    fixCount: 120,
    longestFixGapS: 1,
  });
});

test('a summary counts the fixes that were coarse', async () => {
  const harness = await startArmedHarness();
  await harness.sail(20, { sogKn: 0, accM: 500 });
  await stayAtAnchor(harness, 100);
  expect(await readEntries(harness, 'summary')).toMatchObject([{ coarseFixCount: 20 }]);
});

test('a quiet armed hour writes the log at most 32 times', async () => {
  const harness = await startArmedHarness();
  const appendSpy = jest.spyOn(harness.adapters.files, 'append');
  await stayAtAnchor(harness, 3600);
  const logWrites = appendSpy.mock.calls.filter(([path]) => path.startsWith('diagnostics'));
  expect(logWrites.length).toBeGreaterThanOrEqual(29);
  expect(logWrites.length).toBeLessThanOrEqual(32);
});

test('a summary includes a fix gap that has not ended', async () => {
  const harness = await startArmedHarness();
  await harness.wait(120);
  expect(await readEntries(harness, 'summary')).toMatchObject([
    { fixCount: 0, longestFixGapS: 120 },
  ]);
});

test.each([
  ['fix gap', (harness) => harness.wait(39)],
  ['deep sleep or clock set forward', (harness) => harness.sleep(40)],
  ['clock set back', ({ clock }) => clock.setWall(clock.nowMs() - 40_000)],
])('logs "%s" with its duration', async (event, injectFault) => {
  const harness = await startArmedHarness();
  await injectFault(harness);
  await stayAtAnchor(harness, 1);
  expect(await readEntries(harness, event)).toEqual([{ durationS: 40 }]);
});

test('logs a late timer even though fixes keep arriving', async () => {
  const harness = await startArmedHarness();
  const { clock } = harness.adapters;
  const { after } = clock;
  jest.spyOn(clock, 'after').mockImplementationOnce((_delayMs, run) => after(20_000, run));
  await stayAtAnchor(harness, 25);
  expect(await readEntries(harness, 'timer gap')).toEqual([{ durationS: 20 }]);
});

test('a restart logs what resumed and the downtime', async () => {
  const harness = await startArmedHarness();
  await harness.app.flush();
  await harness.restart(45);
  expect(await readEntries(harness, 'ready')).toEqual([
    { resumedTasks: '', maxDowntimeS: null },
    { resumedTasks: 'anchor', maxDowntimeS: 45 },
  ]);
});

test('sharing offers the file with the newest entries', async () => {
  const { adapters, services } = await startArmedHarness();
  await services.diagnostics.shareLog();
  expect(adapters.share.offered).toEqual([{ path: LOG_PATH, mimeType: 'text/plain' }]);
  expect(await adapters.files.read(LOG_PATH)).toContain('"state":"armed"');
});

test('sharing on a full disk offers what was written, and says what is missing', async () => {
  const harness = await startHarness();
  await harness.set({ diskFull: true });
  await harness.services.diagnostics.shareLog();
  expect(harness.adapters.share.offered).toHaveLength(1);
  expect(harness.notices()).toEqual([expect.stringContaining('newest events are missing')]);
});

test('sharing says so if no log could ever be written', async () => {
  const harness = await startHarness({ conditions: { diskFull: true } });
  await harness.services.diagnostics.shareLog();
  expect(harness.notices()).toContainEqual(
    expect.stringContaining('Could not save the diagnostics'),
  );
});

test('sharing says so if the sheet does not open', async () => {
  const harness = await startHarness();
  jest.spyOn(harness.adapters.share, 'offerFile').mockRejectedValue(new Error('No activity'));
  await harness.services.diagnostics.shareLog();
  expect(harness.notices()).toEqual(['Could not share the diagnostics. Try again.']);
});
