import type { FeatureDetails, Seamark } from './seamark';
import {
  createValueLookup,
  joinItems,
  memoizeKeys,
  readFirstText,
  readItems,
  readText,
  type Tags,
} from './tags';
import { parseLengthsM, roundToDecimals } from './units';

/** An attribute may be mapped on the feature's own object, on `seamark:` or as a general tag. */
const getKeys = memoizeKeys((prefix) => {
  const listKeys = (...attributes: string[]) =>
    attributes.flatMap((attribute) => [`${prefix}:${attribute}`, `seamark:${attribute}`]);
  const listOwnKeys = (...attributes: string[]) =>
    attributes.map((attribute) => `${prefix}:${attribute}`);
  const conditionKeys = {
    disused: ['disused', 'abandoned'],
    seasonal: ['seasonal'],
    status: [...listKeys('status'), `${prefix}:condition`],
    restrictions: listKeys('restriction'),
    seasonStart: [...listKeys('period_start'), 'seamark:light:period_start'],
    seasonEnd: [...listKeys('period_end'), 'seamark:light:period_end'],
    waterLevel: listKeys('water_level'),
    depth: [...listKeys('depth'), `${prefix}:minimum_depth`, 'depth', 'wreck:depth'],
    clearance: listOwnKeys(
      'clearance_height',
      'clearance_height_closed',
      'clearance_height_safe',
      'vertical_clearance',
      'vertical_clearance_safe',
    ),
    openClearance: listOwnKeys('clearance_height_open'),
    clearanceWidth: listOwnKeys('clearance_width'),
  };
  return {
    ...conditionKeys,
    allConditions: new Set(Object.values(conditionKeys).flat()),
    name: ['seamark:name', 'name', 'ref'],
    note: ['seamark:information', `${prefix}:information`],
  };
});

/** Most marks have none of these tags, and one pass over their keys is faster than each lookup. */
export function hasConditionTags(type: string, tags: Tags): boolean {
  const { allConditions } = getKeys(type);
  for (const key in tags) if (allConditions.has(key)) return true;
  return false;
}

export function readNameAndNote(type: string, tags: Tags): FeatureDetails {
  const keys = getKeys(type);
  return { name: readFirstText(tags, keys.name), note: readFirstText(tags, keys.note) };
}

/** Where the tags give several depths or clearances, only the least is safe. */
function readLeastLengthM(tags: Tags, keys: string[]): number | undefined {
  let leastM = Infinity;
  for (const key of keys) {
    const text = readText(tags, key);
    if (text) leastM = Math.min(leastM, ...parseLengthsM(text));
  }
  return leastM < Infinity ? roundToDecimals(leastM, 2) : undefined;
}

/** `--MMDD`, `--MM-DD` or `--MM`, also with a year or nothing in place of the dashes. */
const SEASON_DATE = /^(?:-*|(?:19|20)\d\d-?)(0[1-9]|1[0-2])(?:-?(0[1-9]|[12]\d|3[01]))?$/;

function readSeasonDate(tags: Tags, keys: string[]): string | undefined {
  const text = readFirstText(tags, keys);
  const match = text && SEASON_DATE.exec(text);
  return match ? match.slice(1).filter(Boolean).join('-') : text;
}

/** The statuses of the feature as a whole. Each of its lights may have more. */
export function readStatuses(type: string, tags: Tags): string[] {
  const keys = getKeys(type);
  const statuses = readItems(tags, keys.status);
  if (readItems(tags, keys.disused).includes('yes')) statuses.push('not_in_use');
  if (readItems(tags, keys.seasonal).some((value) => value !== 'no')) statuses.push('seasonal');
  return statuses;
}

export const readRestrictions = (type: string, tags: Tags): string[] =>
  readItems(tags, getKeys(type).restrictions);

/** These statuses make no difference to a sailor. */
const OMITTED_STATUSES = ['permanent', 'public', 'watched', 'unwatched'];

export function readConditions(type: string, tags: Tags, statuses: string[]): FeatureDetails {
  const keys = getKeys(type);
  return {
    status: joinItems(statuses.filter((status) => !OMITTED_STATUSES.includes(status))),
    restrictions: joinItems(readRestrictions(type, tags)),
    seasonStart: readSeasonDate(tags, keys.seasonStart),
    seasonEnd: readSeasonDate(tags, keys.seasonEnd),
    depthM: readLeastLengthM(tags, keys.depth),
  };
}

export function readClearances(type: string, tags: Tags): Partial<Seamark> {
  const keys = getKeys(type);
  return {
    clearanceM: readLeastLengthM(tags, keys.clearance),
    openClearanceM: readLeastLengthM(tags, keys.openClearance),
    clearanceWidthM: readLeastLengthM(tags, keys.clearanceWidth),
  };
}

const getStandardWaterLevel = createValueLookup({
  dry: ['always_dry'],
  submerged: ['always_submerged', 'underwater'],
  covers: ['covers_and_uncovers'],
  'part-submerged': ['part_submerged', 'partly_submerged'],
});

export function readWaterLevel(type: string, tags: Tags): string | undefined {
  const [waterLevel] = readItems(tags, getKeys(type).waterLevel);
  return getStandardWaterLevel(waterLevel) ?? waterLevel;
}
