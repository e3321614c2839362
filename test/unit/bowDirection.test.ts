import { getBowDeg } from '../../src/domain/attitude/bowDirection';

/** The true heading is 270°. */
const createAttitude = (headingQuality, mount = null) => ({
  hdgMagDeg: 260,
  variationDeg: 10,
  headingQuality,
  mount,
});
const MOUNT = {};
const DRIFTING_ASTERN = { sogKn: 1.6, cogDeg: 66 };

test.each([
  ['never levelled', createAttitude('good')],
  ['off its mount', createAttitude('offMount', MOUNT)],
])('is unknown in a drift that contradicts a phone that is %s', (_, attitude) => {
  expect(getBowDeg(attitude, DRIFTING_ASTERN)).toBeNull();
});

test('is the heading of a levelled phone in a drift', () => {
  expect(getBowDeg(createAttitude('good', MOUNT), DRIFTING_ASTERN)).toBe(270);
});

test('is the heading at low speed if COG roughly agrees', () => {
  expect(getBowDeg(createAttitude('good'), { sogKn: 2, cogDeg: 300 })).toBe(270);
});

test('is the heading with no COG', () => {
  expect(getBowDeg(createAttitude('good'), { sogKn: 0, cogDeg: null })).toBe(270);
});

test('is COG under way with a phone that was never levelled', () => {
  expect(getBowDeg(createAttitude('good'), { sogKn: 5, cogDeg: 66 })).toBe(66);
});

test('is COG at any speed under interference, as the arrow is', () => {
  expect(getBowDeg(createAttitude('interference'), DRIFTING_ASTERN)).toBe(66);
});
