/** Synthesises the alarm sounds into assets/sounds: `npm run sounds`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { ALARM_PATTERNS_MS, soundFileName, type Sound } from '../src/domain/anchor/alarmPatterns';

const RATE_HZ = 16_000;
const PEAK = 32_000;
/** A blast that starts or stops faster than this clicks. */
const EDGE_SAMPLES = RATE_HZ * 0.005;
/** Flattens the sine toward a square wave, which is louder at the same peak. */
const DRIVE = 3;

/**
 * Each blast sweeps through the band in which a phone's speaker is loudest. iOS plays a
 * notification's sound only once, so a siren's file holds several bars.
 */
const VOICES: { sound: Sound; fromHz: number; toHz: number; bars: number }[] = [
  { sound: 'dragging', fromHz: 900, toHz: 2600, bars: 4 },
  { sound: 'no-fix', fromHz: 2400, toHz: 700, bars: 4 },
  { sound: 'link-lost', fromHz: 1500, toHz: 1900, bars: 4 },
  { sound: 'warning', fromHz: 1320, toHz: 1320, bars: 1 },
  { sound: 'mob', fromHz: 1800, toHz: 2200, bars: 1 },
  { sound: 'arrival', fromHz: 880, toHz: 880, bars: 1 },
];

function blast(length: number, fromHz: number, toHz: number): number[] {
  return Array.from({ length }, (_, i) => {
    const meanHz = fromHz + ((toHz - fromHz) * i) / (2 * length);
    const wave = Math.tanh(DRIVE * Math.sin((2 * Math.PI * meanHz * i) / RATE_HZ));
    return Math.round(PEAK * wave * Math.min(1, i / EDGE_SAMPLES, (length - i) / EDGE_SAMPLES));
  });
}

for (const { sound, fromHz, toHz, bars } of VOICES) {
  const bar = ALARM_PATTERNS_MS[sound].flatMap((ms, i) => {
    const length = (ms * RATE_HZ) / 1000;
    return i % 2 === 0 ? blast(length, fromHz, toHz) : Array<number>(length).fill(0);
  });
  const wav = new WaveFile();
  wav.fromScratch(1, RATE_HZ, '16', Array<number[]>(bars).fill(bar).flat());
  writeFileSync(join(__dirname, '../assets/sounds', `${soundFileName(sound)}.wav`), wav.toBuffer());
}
