import type { Flare, Seamark } from './seamark';
import { byTagValue, type Tags } from './tags';

/** The abbreviations of the international chart legend, INT 1, section P. */
const letterOf = byTagValue({
  W: ['white'],
  R: ['red'],
  G: ['green'],
  Bu: ['blue'],
  Vi: ['violet'],
  Y: ['yellow'],
  Or: ['orange'],
  Am: ['amber'],
});
const LETTER_ORDER = ['W', 'R', 'G', 'Bu', 'Vi', 'Y', 'Or', 'Am'] as const;

const flareOf = byTagValue<Flare>({ red: ['R'], green: ['G'], yellow: ['W', 'Y', 'Or', 'Am'] });

/** The rhythm with its group, which belongs to the first part: `Q+LFl` and 6 are `Q(6)+LFl`. */
function rhythmOf(tags: Tags, key: string): string {
  const character = tags.text(`${key}:character`);
  if (!character) return '';
  const group = tags.text(`${key}:group`)?.replace(/[()\s]/g, '');
  const count = tags.number(`${key}:multiple`) ?? 1;
  const grouped = group && group !== '1' && !character.includes('(');
  const rhythm = grouped ? character.replace(/(?=\+)|$/, () => `(${group})`) : character;
  return count > 1 ? `${count}${rhythm}` : rhythm;
}

function readLight(tags: Tags, key: string) {
  const rhythm = rhythmOf(tags, key);
  const colours = tags.words(`${key}:colour`);
  if (!rhythm && colours.length === 0) return null;
  return {
    rhythm,
    letters: colours.map(letterOf),
    periodS: tags.number(`${key}:period`),
    heightM: tags.number(`${key}:height`),
    rangeNm: tags.number(`${key}:range`),
    fromDeg: tags.number(`${key}:sector_start`),
    toDeg: tags.number(`${key}:sector_end`),
  };
}

type Light = NonNullable<ReturnType<typeof readLight>>;

/** A mark has one plain light, or several that are numbered from 1. */
function readLights(tags: Tags): Light[] {
  const plain = readLight(tags, 'light');
  const lights = plain ? [plain] : [];
  for (let number = 1; ; number += 1) {
    const light = readLight(tags, `light:${number}`);
    if (!light) return lights;
    lights.push(light);
  }
}

const lettersOf = (lights: Light[]): string =>
  LETTER_ORDER.filter((letter) => lights.some(({ letters }) => letters.includes(letter))).join('');

/** Sectors that share a rhythm are one light. As on a chart, white alone goes unwritten. */
function characterOf(lights: Light[]): string {
  const characters = lights.map(({ rhythm, periodS }) => {
    const letters = lettersOf(
      lights.filter((other) => other.rhythm === rhythm && other.periodS === periodS),
    );
    const parts = [rhythm, letters === 'W' && rhythm ? '' : letters, periodS && `${periodS}s`];
    return parts.filter(Boolean).join(' ');
  });
  return [...new Set(characters)].join(' & ');
}

const limit = (trueDeg: number) => `${String(trueDeg).replace(/^\d+/, (n) => n.padStart(3, '0'))}°`;

const sectorsOf = (lights: Light[]): string =>
  lights
    .flatMap(({ letters, fromDeg, toDeg }) =>
      fromDeg === undefined || toDeg === undefined
        ? []
        : `${letters.join('')} ${limit(fromDeg)}–${limit(toDeg)}`.trim(),
    )
    .join(', ');

/** What a chart says about a mark's light; nothing for an unlit mark. */
export function describeLight(tags: Tags): Partial<Seamark> {
  const lights = readLights(tags);
  if (lights.length === 0) return {};
  const greatest = (field: 'heightM' | 'rangeNm') =>
    Math.max(...lights.map((light) => light[field] ?? 0)) || undefined;
  return {
    flare: flareOf(lettersOf(lights)) ?? 'mixed',
    light: characterOf(lights) || undefined,
    lightHeightM: greatest('heightM'),
    lightRangeNm: greatest('rangeNm'),
    sectors: sectorsOf(lights) || undefined,
  };
}
