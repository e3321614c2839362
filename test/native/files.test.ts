import { createFiles } from '../../src/native/files';
import { disk } from './libraries/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./libraries/reactNativeFs'));

beforeEach(disk.wipe);

test('appends land in order, in a directory created for them', async () => {
  const files = createFiles();
  await Promise.all(['a', 'b', 'c'].map((text) => files.append('tracks/one', text)));
  expect(await files.read('tracks/one')).toBe('abc');
  expect(await files.list('tracks')).toEqual([{ name: 'one', sizeBytes: 3 }]);
});

test('only tracks, waypoints and routes go into the backup', async () => {
  const files = createFiles();
  await files.append('tracks/one', 'a');
  await files.write('navigation/waypoints.json', '{}');
  await files.write('weather/cache', 'Fjörd ⛵');
  expect(await files.read('weather/cache')).toBe('Fjörd ⛵');
  expect(disk.directories.get('/app/Documents/tracks').NSURLIsExcludedFromBackupKey).toBe(false);
  expect(disk.directories.get('/app/Documents/navigation').NSURLIsExcludedFromBackupKey).toBe(
    false,
  );
  expect(disk.directories.get('/app/Documents/weather').NSURLIsExcludedFromBackupKey).toBe(true);
});

test.each([
  [0, 4, '0123'],
  [8, 4, '89'],
  [10, 4, ''],
  [3, 0, ''],
])('reading from byte %i, %i long, gives "%s"', async (offset, length, text) => {
  const files = createFiles();
  await files.append('tracks/one', '0123456789');
  expect(await files.readPart('tracks/one', offset, length)).toBe(text);
});

test('what is missing reads as nothing and can be removed', async () => {
  const files = createFiles();
  expect(await files.read('tracks/none')).toBeNull();
  expect(await files.readPart('tracks/none', 0, 10)).toBe('');
  expect(await files.list('tracks')).toEqual([]);
  await expect(files.remove('tracks/none')).resolves.toBeUndefined();
});

test.each([0, 1, 2, 3, 4, 5])(
  'a kill after step %i of a replacement leaves one whole file',
  async (steps) => {
    await createFiles().write('charts/ledger', 'old');
    disk.remainingChangeCount = steps;
    await Promise.allSettled([createFiles().write('charts/ledger', 'new')]);
    disk.remainingChangeCount = Infinity;

    const files = createFiles();
    expect(await files.list('charts')).toEqual([{ name: 'ledger', sizeBytes: 3 }]);
    expect(await files.read('charts/ledger')).toBe(steps < 4 ? 'old' : 'new');
    await files.write('charts/ledger', 'newer');
    expect(await files.read('charts/ledger')).toBe('newer');
    await files.remove('charts/ledger');
    expect(disk.files.size).toBe(0);
  },
);

test('a replacement on a full disk keeps the old text, and frees what it wrote', async () => {
  const files = createFiles();
  await files.write('charts/index', 'old');
  disk.freeBytes = 4;
  await expect(files.write('charts/index', 'new and longer')).rejects.toThrow('ENOSPC');
  expect(await files.read('charts/index')).toBe('old');
  expect(disk.freeBytes).toBe(4);
});
