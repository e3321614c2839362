import { describeAppearance } from './appearance';
import {
  hasConditionTags,
  readClearances,
  readConditions,
  readNameAndNote,
  readStatuses,
  readWaterLevel,
} from './details';
import { describeLights } from './light';
import { readLights, type Light } from './lightTags';
import type { MarkKind, Seamark } from './seamark';
import {
  createKeyLookup,
  createValueLookup,
  readText,
  readWord,
  readWords,
  type Tags,
} from './tags';

const getKeys = createKeyLookup('category');

const getKindByType = createValueLookup<MarkKind>({
  lateral: ['buoy_lateral', 'beacon_lateral'],
  cardinal: ['buoy_cardinal', 'beacon_cardinal'],
  isolatedDanger: ['buoy_isolated_danger', 'beacon_isolated_danger'],
  safeWater: ['buoy_safe_water', 'beacon_safe_water'],
  special: ['buoy_special_purpose', 'beacon_special_purpose'],
  light: ['light', 'light_major', 'light_minor', 'light_float', 'light_vessel'],
  wreck: ['wreck'],
  rock: ['rock'],
  obstruction: ['obstruction'],
  mooring: ['mooring'],
  anchorage: ['anchorage', 'anchor_berth'],
});

function getKind(type: string, isLit: boolean, restrictions = ''): MarkKind {
  // A lighthouse is often mapped as a landmark that has a light.
  if (type === 'landmark' && isLit) return 'light';
  const kind = getKindByType(type) ?? 'other';
  return kind === 'anchorage' && restrictions.includes('no_anchoring') ? 'other' : kind;
}

/** A light with at least this range is used to make a landfall. */
const LANDFALL_RANGE_NM = 15;

function getMinZoom(kind: MarkKind, type: string, { flare, lightRangeNm = 0 }: Partial<Seamark>) {
  if (type === 'light_major' || type === 'light_vessel' || lightRangeNm >= LANDFALL_RANGE_NM)
    return 6;
  return (kind === 'mooring' || kind === 'other') && !flare ? 12 : 9;
}

const readMarkConditions = (type: string, tags: Tags, statuses: string[]): Partial<Seamark> =>
  Object.assign(readConditions(type, tags, statuses), readClearances(type, tags), {
    waterLevel: readWaterLevel(type, tags),
  });

/** The properties of a mark whose `seamark:type` is `type`, and its working lights. */
export function readMark(type: string, tags: Tags): { mark: Seamark; lights: Light[] } {
  const hasConditions = hasConditionTags(type, tags);
  const { lights, statuses } = readLights(tags, hasConditions ? readStatuses(type, tags) : []);
  const light = describeLights(lights);
  const conditions =
    hasConditions || statuses.length > 0 ? readMarkConditions(type, tags, statuses) : {};
  const { restrictions, waterLevel } = conditions;
  const kind = getKind(type, lights.length > 0, restrictions);
  const { name, note } = readNameAndNote(type, tags);
  const [category] = readWords(tags, getKeys(type).category);
  const appearance = describeAppearance(
    { kind, type, category, waterLevel, light: lights[0] },
    tags,
  );
  const hasRacon = readWord(tags, 'seamark:radar_transponder:category') === 'racon';
  // Field by field: spreading the parts makes a large extract take several times as long.
  const mark = {
    kind,
    type,
    category: appearance.category ?? category,
    name,
    minZoom: getMinZoom(kind, type, light),
    hasConflict: appearance.hasConflict || undefined,
    symbol: appearance.symbol,
    colour: appearance.colour,
    secondColour: appearance.secondColour,
    pattern: appearance.pattern,
    topmark: appearance.topmark,
    topmarkColour: appearance.topmarkColour,
    colours: appearance.colours,
    flare: light.flare,
    light: light.light,
    lightCategories: light.lightCategories,
    lightHeightM: light.lightHeightM,
    lightRangeNm: light.lightRangeNm,
    lightRangesNm: light.lightRangesNm,
    lightDirections: light.lightDirections,
    sectors: light.sectors,
    fogSignal: readWord(tags, 'seamark:fog_signal:category'),
    racon: hasRacon ? (readText(tags, 'seamark:radar_transponder:group') ?? '') : undefined,
    note,
  };
  return { mark: Object.assign(mark, conditions), lights };
}
