import {
  createKeyLookup,
  readItems,
  readNumber,
  readText,
  readWord,
  readWords,
  type Tags,
} from './tags';
import { parseLengthsM, parseRangesNm } from './units';

const getKeys = createKeyLookup(
  'character',
  'group',
  'multiple',
  'colour',
  'period',
  'height',
  'range',
  'sector_start',
  'sector_end',
  'orientation',
  'visibility',
  'category',
  'exhibition',
  'status',
);

type LightKeys = ReturnType<typeof getKeys>;

/** The rhythm with its group, which belongs to the first part: `Q+LFl` and 6 are `Q(6)+LFl`. */
function readRhythm(tags: Tags, keys: LightKeys): string {
  const character = readText(tags, keys.character);
  if (!character) return '';
  const group = readText(tags, keys.group)?.replace(/[()\s]/g, '');
  const count = readNumber(tags, keys.multiple) ?? 1;
  const needsGroup = group && group !== '1' && !character.includes('(');
  const rhythm = needsGroup ? character.replace(/(?=\+)|$/, () => `(${group})`) : character;
  return count > 1 && !/^\d/.test(rhythm) ? `${count}${rhythm}` : rhythm;
}

function readBearingDeg(tags: Tags, key: string): number | undefined {
  const bearingDeg = readNumber(tags, key);
  return bearingDeg !== undefined && bearingDeg >= 0 && bearingDeg <= 360 ? bearingDeg : undefined;
}

const readLight = (tags: Tags, keys: LightKeys) => ({
  rhythm: readRhythm(tags, keys),
  colours: readWords(tags, keys.colour),
  periodS: readNumber(tags, keys.period),
  heightsM: parseLengthsM(readText(tags, keys.height)),
  rangesNm: parseRangesNm(readText(tags, keys.range)),
  // All three are true bearings from seaward.
  startDeg: readBearingDeg(tags, keys.sector_start),
  endDeg: readBearingDeg(tags, keys.sector_end),
  directionDeg: readBearingDeg(tags, keys.orientation),
  visibility: readWord(tags, keys.visibility),
  categories: readWords(tags, keys.category),
  exhibition: readWord(tags, keys.exhibition) ?? '',
  statuses: readItems(tags, [keys.status]),
});

/** One light of a mark, or one sector of a light. */
export type Light = ReturnType<typeof readLight>;

/** Each N of the `seamark:light:N:*` keys, ascending, or null if there is no light key at all. */
function findLightNumbers(tags: Tags): number[] | null {
  let numbers: number[] | null = null;
  for (const key in tags) {
    if (!/^seamark:light:/.test(key)) continue;
    numbers ??= [];
    const match = /^seamark:light:(\d+):/.exec(key);
    if (match && !numbers.includes(Number(match[1]))) numbers.push(Number(match[1]));
  }
  return numbers && numbers.sort((a, b) => a - b);
}

const isSpecified = ({ rhythm, colours }: Light) => rhythm !== '' || colours.length > 0;

const inheritList = <Item>(own: Item[], shared: Item[]) => (own.length > 0 ? own : shared);

/** A numbered light takes what it lacks from the unnumbered tags, unless both have a character. */
function inheritAttributes(light: Light, shared: Light): Light {
  if (light.rhythm && shared.rhythm) return light;
  return {
    ...light,
    rhythm: light.rhythm || shared.rhythm,
    periodS: light.periodS ?? shared.periodS,
    colours: inheritList(light.colours, shared.colours.length === 1 ? shared.colours : []),
    rangesNm: inheritList(light.rangesNm, shared.rangesNm.length === 1 ? shared.rangesNm : []),
    heightsM: inheritList(light.heightsM, shared.heightsM),
    categories: inheritList(light.categories, shared.categories),
    statuses: inheritList(light.statuses, shared.statuses),
  };
}

function readAllLights(tags: Tags): Light[] {
  const numbers = findLightNumbers(tags);
  if (!numbers) return [];
  const unnumbered = readLight(tags, getKeys('light'));
  const numbered = numbers.map((number) =>
    inheritAttributes(readLight(tags, getKeys(`light:${number}`)), unnumbered),
  );
  return [unnumbered, ...numbered].filter(
    (light) => isSpecified(light) || light.startDeg !== undefined,
  );
}

/** Values of `category` and `exhibition` for lights that do not identify the mark on a clear night. */
const AUXILIARY_CATEGORIES = ['floodlight', 'air_obstruction', 'emergency', 'fog_detector'];
const AUXILIARY_EXHIBITIONS = ['day', 'fog', 'storm'];

const PART_TIME_EXHIBITIONS = [...AUXILIARY_EXHIBITIONS, 'occasional'];

const isAuxiliary = ({ categories, exhibition }: Light): boolean =>
  categories.some((category) => AUXILIARY_CATEGORIES.includes(category)) ||
  AUXILIARY_EXHIBITIONS.includes(exhibition);

const UNLIT_STATUSES = ['extinguished', 'not_in_use', 'disused', 'discontinued', 'destroyed'];

const hasUnlitStatus = (statuses: string[]) =>
  statuses.some((status) => UNLIT_STATUSES.includes(status));

/** The lights that show on a clear night, and `markStatuses` extended by those of the lights. */
export function readLights(tags: Tags, markStatuses: string[]) {
  const allLights = readAllLights(tags);
  if (allLights.length === 0) return { lights: allLights, statuses: markStatuses };
  const mainLights = allLights.every(isAuxiliary)
    ? allLights
    : allLights.filter((light) => !isAuxiliary(light));
  const lights = hasUnlitStatus(markStatuses)
    ? []
    : mainLights.filter((light) => !hasUnlitStatus(light.statuses));

  const statuses = [...markStatuses];
  for (const light of lights.length > 0 ? lights : mainLights) statuses.push(...light.statuses);
  if (lights.length < mainLights.length) {
    statuses.push(lights.length > 0 ? 'partly_extinguished' : 'extinguished');
  }
  if (lights.every(({ exhibition }) => PART_TIME_EXHIBITIONS.includes(exhibition))) {
    statuses.push(...lights.map(({ exhibition }) => exhibition));
  }
  return { lights, statuses };
}

export const isObscured = (light: Light): boolean => light.visibility === 'obscured';

export type SectorLight = Light & { startDeg: number; endDeg: number };

/** Limits that coincide, such as 0° and 360°, describe an all-round light. */
export const isSector = (light: Light): light is SectorLight =>
  light.startDeg !== undefined &&
  light.endDeg !== undefined &&
  (light.endDeg - light.startDeg) % 360 !== 0;

export const hasDirection = (light: Light): light is Light & { directionDeg: number } =>
  light.directionDeg !== undefined && !light.categories.includes('floodlight');
