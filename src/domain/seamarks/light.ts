import { hasDirection, isObscured, isSector, type Light, type SectorLight } from './lightTags';
import type { Flare, Seamark } from './seamark';
import { createValueLookup, joinItems } from './tags';
import { roundToDecimals } from './units';

/** The abbreviations of the international chart legend, INT 1, section P, in its order. */
const COLOUR_LETTERS = Object.entries({
  white: 'W',
  red: 'R',
  green: 'G',
  blue: 'Bu',
  violet: 'Vi',
  yellow: 'Y',
  orange: 'Or',
  amber: 'Am',
});

const getVisibilitySuffix = createValueLookup({
  '(faint)': ['faint', 'low'],
  '(intens)': ['intensified'],
  '(unintens)': ['unintensified'],
  '(part obscd)': ['part_obscured', 'partially_obscured'],
});

const getArrangementSuffix = createValueLookup({ '(vert)': ['vertical'], '(hor)': ['horizontal'] });

const getSingleColourFlare = createValueLookup<Flare>({
  red: ['R'],
  green: ['G'],
  yellow: ['W', 'Y', 'Or', 'Am'],
});

/** The categories that the card names. */
const LISTED_CATEGORIES = ['directional', 'leading', 'front', 'rear', 'aero', 'floodlight'];

const joinWords = (...words: (string | undefined)[]) => words.filter(Boolean).join(' ');

/** Such as `WRG`. */
export function formatColourLetters(lights: Light[]): string {
  let letters = '';
  for (const [colour, letter] of COLOUR_LETTERS)
    if (lights.some(({ colours }) => colours.includes(colour))) letters += letter;
  return letters;
}

export const getFlare = (lights: Light[]): Flare =>
  getSingleColourFlare(formatColourLetters(lights)) ?? 'mixed';

/** Such as `047.5°`. */
export const formatBearing = (trueDeg: number): string =>
  `${String(trueDeg).replace(/^\d+/, (degrees) => degrees.padStart(3, '0'))}°`;

const isDirectional = (light: Light) => light.categories.includes('directional');

/** Sectors that share a rhythm are one light. As on a chart, white alone is omitted. */
function formatCharacter(lights: Light[]): string {
  const characters = lights.map(({ rhythm, periodS }) => {
    const group = lights.filter((other) => other.rhythm === rhythm && other.periodS === periodS);
    const letters = formatColourLetters(group);
    const arranged = group.find(({ categories }) => categories.some(getArrangementSuffix));
    return joinWords(
      group.every(isDirectional) && !rhythm.startsWith('Dir') ? 'Dir' : '',
      rhythm,
      letters === 'W' && rhythm ? '' : letters,
      periodS ? `${periodS}s` : '',
      arranged?.categories.map(getArrangementSuffix).find(Boolean),
    );
  });
  return [...new Set(characters)].filter(Boolean).join(' & ');
}

const formatSector = (sector: SectorLight): string =>
  joinWords(
    isObscured(sector) ? 'Obscd' : formatColourLetters([sector]),
    `${formatBearing(sector.startDeg)}–${formatBearing(sector.endDeg)}`,
    getVisibilitySuffix(sector.visibility),
  );

/** A direction has its colour before it where the mark has more than one light. */
const formatDirections = (lights: Light[]): string =>
  lights
    .filter(hasDirection)
    .map((light) =>
      joinWords(
        lights.length > 1 ? formatColourLetters([light]) : '',
        formatBearing(light.directionDeg),
      ),
    )
    .join(', ');

/** Lists of equal length pair by index: `white;red` and `8;6`. */
function getColourRangesNm({ colours, rangesNm }: Light, colour: string): number[] {
  if (colours.length !== rangesNm.length) return colours.includes(colour) ? rangesNm : [];
  return rangesNm.filter((_, index) => colours[index] === colour);
}

/** Undefined if `greatestRangeNm` holds for every colour. A colour with no range is omitted. */
function formatRangesByColour(lights: Light[], greatestRangeNm: number): string | undefined {
  const hasOtherRange = lights.some(
    ({ colours, rangesNm }) => colours.length > 0 && Math.min(...rangesNm) !== greatestRangeNm,
  );
  if (!hasOtherRange) return undefined;
  return joinItems(
    COLOUR_LETTERS.flatMap(([colour]) => {
      const rangesNm = lights.flatMap((light) => getColourRangesNm(light, colour));
      const limitsNm = new Set([Math.min(...rangesNm), Math.max(...rangesNm)]);
      return rangesNm.length > 0 ? `${colour}:${[...limitsNm].join('-')}` : [];
    }),
  );
}

const findGreatest = (lights: Light[], field: 'heightsM' | 'rangesNm') =>
  lights.reduce((greatest, light) => Math.max(greatest, ...light[field]), 0) || undefined;

/** What a chart says about a mark's lights; nothing for an unlit mark. */
export function describeLights(lights: Light[]): Partial<Seamark> {
  if (lights.length === 0) return {};
  // A light that is mapped with only its obscured sector shows everywhere else.
  const visibleLights = lights.every(isObscured)
    ? lights
    : lights.filter((light) => !isObscured(light));
  const heightM = findGreatest(visibleLights, 'heightsM');
  const rangeNm = findGreatest(visibleLights, 'rangesNm');
  return {
    flare: getFlare(visibleLights),
    light: formatCharacter(visibleLights) || undefined,
    lightCategories: joinItems(
      LISTED_CATEGORIES.filter((name) => lights.some((light) => light.categories.includes(name))),
    ),
    lightHeightM: heightM && roundToDecimals(heightM, 1),
    lightRangeNm: rangeNm,
    lightRangesNm: rangeNm ? formatRangesByColour(visibleLights, rangeNm) : undefined,
    lightDirections: formatDirections(visibleLights) || undefined,
    sectors: lights.filter(isSector).map(formatSector).join(', ') || undefined,
  };
}
