import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { stepRadius, suggestRadius } from '../../../src/domain/anchor/radius';
import { ALARM_PATTERNS_MS, soundFileName } from '../../../src/domain/anchor/alarmPatterns';
import { extendTrail } from '../../../src/domain/anchor/trail';
import { destination } from '../../../src/domain/geodesy';
import { BAY } from '../../support/harness';

test.each([
  // A 50 m rode in 30 m of water reaches 40 m.
  [50, 30, 10, 3, 60],
  [50, 30, 11, null, 65],
  [50, 30, 10, 15, 80],
  [300, 5, 100, 200, 500],
  [10, 10, 10, 3, undefined],
])(
  'rode %s, depth %s, boat %s, GPS %s suggest %s m',
  (rodeM, depthM, boatLengthM, accM, radiusM) => {
    expect(suggestRadius({ rodeM, depthM, boatLengthM }, accM, 'm')?.radiusM).toBe(radiusM);
  },
);

test.each([
  [40, 35, 45],
  [42, 40, 45],
  [10, 10, 15],
  [500, 495, 500],
])('a radius of %s m steps to %s and %s', (radiusM, down, up) => {
  expect([stepRadius(radiusM, -1, 'm'), stepRadius(radiusM, 1, 'm')]).toEqual([down, up]);
});

test('a ten-hour trail is downsampled and keeps its start', () => {
  let trail = [];
  for (let timeS = 0; timeS < 10 * 3600; timeS += 10) {
    trail = extendTrail(trail, { ...destination(BAY, timeS, 30), wallMs: timeS * 1000 });
  }
  expect(trail.length).toBeLessThanOrEqual(1000);
  expect(trail.filter(({ wallMs }) => wallMs < 3_600_000).length).toBeGreaterThan(20);
});

test('the trail drops points older than twelve hours', () => {
  const newPoint = { ...destination(BAY, 0, 30), wallMs: 12 * 3_600_000 + 1 };
  expect(extendTrail([{ ...BAY, wallMs: 0 }], newPoint)).toEqual([newPoint]);
});

test.each(Object.keys(ALARM_PATTERNS_MS))(
  'the file of %s is loud, and follows its pattern',
  (sound) => {
    const wav = new WaveFile(readFileSync(`assets/sounds/${soundFileName(sound)}.wav`));
    const samples = wav.getSamples();
    let endIndex = 0;
    const loudParts = ALARM_PATTERNS_MS[sound].map((durationMs) => {
      const startIndex = endIndex;
      endIndex += (durationMs * wav.fmt.sampleRate) / 1000;
      const part = samples.slice(startIndex, endIndex);
      const rms = Math.sqrt(part.reduce((sum, sample) => sum + sample ** 2, 0) / part.length);
      return rms / 2 ** 15 > 0.8;
    });
    expect(loudParts).toEqual(ALARM_PATTERNS_MS[sound].map((_, index) => index % 2 === 0));
    // iOS plays its default in place of a notification sound of 30 s or more.
    expect(samples.length / wav.fmt.sampleRate).toBeLessThan(30);
  },
);
