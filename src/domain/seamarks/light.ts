import type { Flare, Seamark } from './seamark';
import { byTagValue, keysFor, numberOf, textOf, wordOf, wordsOf, type Tags } from './tags';

const keysOf = keysFor(
  'character',
  'group',
  'multiple',
  'colour',
  'period',
  'height',
  'range',
  'sector_start',
  'sector_end',
  'visibility',
  'category',
  'exhibition',
);

type LightKeys = ReturnType<typeof keysOf>;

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
function rhythmOf(tags: Tags, keys: LightKeys): string {
  const character = textOf(tags, keys.character);
  if (!character) return '';
  const group = textOf(tags, keys.group)?.replace(/[()\s]/g, '');
  const count = numberOf(tags, keys.multiple) ?? 1;
  const grouped = group && group !== '1' && !character.includes('(');
  const rhythm = grouped ? character.replace(/(?=\+)|$/, () => `(${group})`) : character;
  return count > 1 ? `${count}${rhythm}` : rhythm;
}

/** Values of `category` and `exhibition` for lights that do not identify the mark on a clear night. */
const AUXILIARY_CATEGORIES = ['floodlight', 'air_obstruction', 'emergency', 'fog_detector'];
const AUXILIARY_EXHIBITIONS = ['day', 'fog', 'storm'];

const isAuxiliary = (tags: Tags, keys: LightKeys): boolean =>
  wordsOf(tags, keys.category).some((category) => AUXILIARY_CATEGORIES.includes(category)) ||
  AUXILIARY_EXHIBITIONS.includes(wordOf(tags, keys.exhibition) ?? '');

function readLight(tags: Tags, keys: LightKeys) {
  const rhythm = rhythmOf(tags, keys);
  const colours = wordsOf(tags, keys.colour);
  if (!rhythm && colours.length === 0) return null;
  return {
    rhythm,
    letters: colours.map(letterOf),
    periodS: numberOf(tags, keys.period),
    heightM: numberOf(tags, keys.height),
    rangeNm: numberOf(tags, keys.range),
    fromDeg: numberOf(tags, keys.sector_start),
    toDeg: numberOf(tags, keys.sector_end),
    obscured: wordOf(tags, keys.visibility) === 'obscured',
    auxiliary: isAuxiliary(tags, keys),
  };
}

type Light = NonNullable<ReturnType<typeof readLight>>;

/** Each N of the `seamark:light:N:*` keys, ascending. The numbering may have gaps. */
function findLightNumbers(tags: Tags): number[] {
  const numbers = new Set<number>();
  for (const key in tags) {
    const match = /^seamark:light:(\d+):/.exec(key);
    if (match) numbers.add(Number(match[1]));
  }
  return [...numbers].sort((a, b) => a - b);
}

/** A numbered light without a character inherits the rhythm of the unnumbered light. */
function readLights(tags: Tags): Light[] {
  const unnumbered = readLight(tags, keysOf('light'));
  const lights = unnumbered ? [unnumbered] : [];
  for (const number of findLightNumbers(tags)) {
    const light = readLight(tags, keysOf(`light:${number}`));
    if (!light) continue;
    if (unnumbered && !light.rhythm) {
      light.rhythm = unnumbered.rhythm;
      light.periodS ??= unnumbered.periodS;
    }
    lights.push(light);
  }
  return lights;
}

function lettersOf(lights: Light[]): string {
  let text = '';
  for (const letter of LETTER_ORDER)
    if (lights.some(({ letters }) => letters.includes(letter))) text += letter;
  return text;
}

const greatest = (lights: Light[], field: 'heightM' | 'rangeNm') =>
  lights.reduce((most, light) => Math.max(most, light[field] ?? 0), 0) || undefined;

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
    .flatMap(({ letters, obscured, fromDeg, toDeg }) =>
      fromDeg === undefined || toDeg === undefined
        ? []
        : `${obscured ? 'Obscd' : letters.join('')} ${limit(fromDeg)}–${limit(toDeg)}`.trim(),
    )
    .join(', ');

/** What a chart says about a mark's light; nothing for an unlit mark. */
export function describeLight(tags: Tags): Partial<Seamark> {
  const allLights = readLights(tags);
  if (allLights.length === 0) return {};
  const mainLights = allLights.filter((light) => !light.auxiliary);
  const lights = mainLights.length > 0 ? mainLights : allLights;
  return {
    flare: flareOf(lettersOf(lights)) ?? 'mixed',
    light: characterOf(lights) || undefined,
    lightHeightM: greatest(lights, 'heightM'),
    lightRangeNm: greatest(lights, 'rangeNm'),
    sectors: sectorsOf(lights) || undefined,
  };
}
