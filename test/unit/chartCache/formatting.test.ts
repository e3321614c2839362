import {
  formatAreaCenter,
  formatAreaExtent,
  formatByteSize,
  formatCacheTotals,
} from '../../../src/presentation/chartCache';

test.each([
  [0, '0 MB'],
  [900, '0.1 MB'],
  [2_449_000, '2.4 MB'],
  [9_960_000, '10 MB'],
  [500e6, '500 MB'],
  [10_000e6, '10,000 MB'],
  [46e9, '46 GB'],
])('%d bytes read %s', (bytes, text) => expect(formatByteSize(bytes)).toBe(text));

test('tiles are counted by the band of each pack', () => {
  const cells = ['passage-1-1', 'passage-1-2', 'coastal-1-1', 'harbour-1-1'];
  const packs = Object.fromEntries(cells.map((cell) => [cell, { sizeBytes: 3e6 }]));
  expect(formatCacheTotals(packs)).toEqual({ tiles: '1,087 tiles', size: '12 MB' });
});

test('an area across 180° has its true width and middle', () => {
  const bounds = { west: 179.5, south: 59.5, east: 181.5, north: 60.5 };
  expect(formatAreaExtent(bounds)).toBe('60 × 60 nm');
  expect(formatAreaCenter(bounds)).toMatch(/^60° 00.000′ N\s+179° 30.000′ W$/);
});
