import { describeError } from '../../../src/services/diagnostics/describeError';

test.each([
  ['ENOSPC: no space left on device', 'ENOSPC no space left on device'],
  ['No result within timeoutMs=3000', 'No result within timeoutMs=3000'],
  ['java.lang.SecurityException: not allowed', 'java.lang.SecurityException not allowed'],
  ['Error Domain=kCLErrorDomain Code=1', 'Error Domain=kCLErrorDomain Code=1'],
  ['Request to https://relay.example/pair/7KQ2MX failed', 'Request to * failed'],
  ['Unknown code EKQRMX', 'Unknown code *'],
  ['Invalid position 37.83, -122.44', 'Invalid position *'],
  ['Invalid position 37° 49.8′ N', 'Invalid position *'],
  ['Pack 12/654/1582 was cancelled', 'Pack * was cancelled'],
  ['Bad token pk.eyJ1IjoiYSJ9.abc', 'Bad token *'],
  ['Cannot open /files/exports/Out of time.gpx (ENOENT)', 'Cannot open * ENOENT'],
  ['The file “Out of time” couldn’t be saved.', "The file * couldn't be saved"],
  ['Cannot save Fjörd with Anna', 'Cannot save * with *'],
  ['Unexpected end of {"name":"Out of\ntime', 'Unexpected end of *'],
])('the message %j is logged as %j', (message, expected) => {
  expect(describeError(new Error(message)).cause).toBe(expected);
});

test('a library error keeps its code', () => {
  const error = Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
  expect(describeError(error).code).toBe('ERR_NETWORK');
});

test('a programming error keeps its top frames without paths', () => {
  const createError = () => new TypeError('undefined is not a function');
  expect(describeError(createError()).stack).toMatch(/^createError:\d+:\d+ [^/]+$/);
});
