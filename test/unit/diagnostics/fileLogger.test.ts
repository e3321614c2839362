import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { createMemoryFiles } from '../../../dev/headless/files';
import { createFileLogger } from '../../../src/services/diagnostics/fileLogger';
import { LOG_PATH, MAX_LOG_BYTES } from '../../../src/services/diagnostics/logFile';
import { readLogEntries } from '../../support/diagnostics';

function setUpLogger() {
  const clock = createManualClock();
  const fakeDevice = createFakeDevice(clock);
  const files = createMemoryFiles(fakeDevice);
  const setDiskFull = (diskFull) => fakeDevice.conditions.setState({ diskFull });
  return { clock, files, setDiskFull, logger: createFileLogger(files, clock) };
}

const logLargeEvent = (logger, index) =>
  logger.logEvent('app', `event ${index}`, { padding: 'x'.repeat(1000) });

test('an error every second for 12 hours is counted in under 30 KB and 80 writes', async () => {
  const { clock, files, logger } = setUpLogger();
  const appendSpy = jest.spyOn(files, 'append');
  const error = new Error('Network Error');
  for (let second = 0; second < 43_200; second += 1) {
    logger.logError('relay', 'send message', error);
    await logger.flush();
    clock.advance(1000);
  }
  await logger.prepareFile();
  const repeats = await readLogEntries(logger, 'error (repeated)');
  const repeatCount = repeats.reduce((sum, entry) => sum + entry.repeatCount, 0);
  expect((await readLogEntries(logger, 'error')).length + repeatCount).toBe(43_200);
  expect((await files.read(LOG_PATH)).length).toBeLessThan(30_000);
  expect(appendSpy.mock.calls.length).toBeLessThan(80);
});

test('a repeating alert does not hide an alert of another kind', async () => {
  const { logger } = setUpLogger();
  for (const kind of [...Array(50).fill('battery'), 'dragging']) {
    logger.logEvent('alarm', 'alert raised', { kind });
  }
  expect(await readLogEntries(logger, 'alert raised')).toContainEqual({ kind: 'dragging' });
});

test('rotation keeps the header and the newest whole lines within the size limit', async () => {
  const { files, logger } = setUpLogger();
  for (let index = 0; index < 1500; index += 1) {
    logLargeEvent(logger, index);
    await logger.flush();
  }
  const text = await files.read(LOG_PATH);
  expect(text.length).toBeLessThanOrEqual(MAX_LOG_BYTES);
  expect(text.slice(0, 38)).toBe('lubberline-diagnostics version=1\n2026-');
  const indexes = [...text.matchAll(/event (\d+)/g)].map((match) => Number(match[1]));
  expect(indexes.slice(-700)).toEqual(Array.from({ length: 700 }, (_, index) => 800 + index));
});

test('entries from a full disk are written once there is space', async () => {
  const { files, logger, setDiskFull } = setUpLogger();
  setDiskFull(true);
  logger.logEvent('app', 'first');
  await logger.flush();
  setDiskFull(false);
  await logger.flush();
  expect(await files.read(LOG_PATH)).toMatch(/^.*version=1\n.*first.*\n.*write log.*ENOSPC.*\n$/);
});

test('entries beyond the memory buffer are counted', async () => {
  const { logger } = setUpLogger();
  for (let index = 0; index < 1000; index += 1) logLargeEvent(logger, index);
  await logger.flush();
  const [{ droppedCount }] = await readLogEntries(logger, 'log entries dropped');
  expect((await logger.readLog()).match(/padding/g)).toHaveLength(1000 - droppedCount);
});

test('a partly written append is completed without duplicates', async () => {
  const { files, logger } = setUpLogger();
  const { append } = files;
  jest.spyOn(files, 'append').mockImplementationOnce(async (path, text) => {
    await append(path, text.slice(0, 45));
    throw new Error('ENOSPC');
  });
  logger.logEvent('app', 'first');
  await logger.flush();
  await logger.flush();
  expect((await files.read(LOG_PATH)).split('\n')[1]).toBe('2026-06-20T18:00:00.000Z app first {}');
});

test('an entry after a line that a kill truncated starts a new line', async () => {
  const { files, logger } = setUpLogger();
  await files.write(LOG_PATH, 'lubberline-diagnostics version=1\n2026-06');
  logger.logEvent('app', 'first');
  await logger.flush();
  expect(await files.read(LOG_PATH)).toContain('2026-06\n2026-06-20T18');
});

test('any thrown value can be logged', async () => {
  const { logger } = setUpLogger();
  const values = [null, undefined, 37.83, Symbol('x'), { name: Object.create(null) }];
  values.forEach((value, index) => logger.logError('app', `operation ${index}`, value));
  expect(await readLogEntries(logger, 'error')).toHaveLength(values.length);
});

test('a version 1 log is read and continued', async () => {
  const { files, logger } = setUpLogger();
  const fixture = readFileSync(
    join(__dirname, '../../fixtures/stored/v1.1/files', LOG_PATH),
    'utf8',
  );
  await files.write(LOG_PATH, fixture);
  expect(await logger.readLastWrittenTimeMs()).toBe(Date.parse('2026-06-20T17:02Z'));
  logger.logEvent('app', 'next');
  await logger.flush();
  expect(await files.read(LOG_PATH)).toBe(`${fixture}2026-06-20T18:00:00.000Z app next {}\n`);
});
