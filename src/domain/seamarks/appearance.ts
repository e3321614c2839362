import { resolveQuadrant } from './cardinal';
import type { Light } from './lightTags';
import type { Body, MarkColour, Seamark, Sign, Topmark } from './seamark';
import { createKeyLookup, createValueLookup, readWord, readWords, type Tags } from './tags';

type Appearance = Pick<Seamark, 'symbol'> & Partial<Seamark>;
type Identity = Pick<Seamark, 'kind' | 'type' | 'category' | 'waterLevel'> & { light?: Light };

const getKeys = createKeyLookup('shape', 'colour', 'colour_pattern');

const getColour = createValueLookup<MarkColour>({
  white: ['white'],
  black: ['black'],
  red: ['red'],
  green: ['green'],
  blue: ['blue'],
  yellow: ['yellow'],
  orange: ['orange', 'amber'],
});

const getBuoyBody = createValueLookup<Body>({
  can: ['can', 'cylinder', 'cylindrical'],
  cone: ['conical', 'cone', 'nun'],
  sphere: ['spherical', 'sphere'],
  spar: ['spar', 'ice-buoy', 'ice_buoy'],
  barrel: ['barrel'],
  float: ['super-buoy', 'super_buoy'],
});

const getTopmark = createValueLookup<Topmark>({
  can: ['cylinder', 'square', 'cube', 'board', 'rectangle, horizontal', 'rectangle, vertical'],
  coneUp: ['cone, point up', 'triangle, point up'],
  coneDown: ['cone, point down', 'triangle, point down'],
  north: ['2 cones up'],
  east: ['2 cones base together'],
  south: ['2 cones down'],
  west: ['2 cones point together'],
  sphere: ['sphere', 'circle'],
  twoSpheres: ['2 spheres'],
  saltire: ['x-shape', 'saltire'],
  cross: ['cross', 'upright cross'],
  diamond: ['rhombus', 'diamond'],
});

/** These shapes mean the same in both IALA regions. The lateral colours do not. */
const getLateralTopmark = createValueLookup<Topmark>({
  can: ['port', 'preferred_channel_starboard'],
  coneUp: ['starboard', 'preferred_channel_port'],
});

/** The colours that IALA gives these marks in both regions. */
const STANDARD_COLOURS = {
  north: ['black', 'yellow'],
  east: ['black', 'yellow', 'black'],
  south: ['yellow', 'black'],
  west: ['yellow', 'black', 'yellow'],
  isolatedDanger: ['black', 'red', 'black'],
  safeWater: ['red', 'white'],
};

function getBody(type: string, shape: string | undefined): Body | null {
  if (type === 'light_float' || type === 'light_vessel') return 'float';
  if (type.startsWith('buoy')) return getBuoyBody(shape) ?? 'pillar';
  if (type.startsWith('beacon'))
    return shape === 'tower' || shape === 'lattice' ? 'tower' : 'stake';
  return null;
}

function describePaint(colours: string[], isStriped: boolean): Partial<Seamark> {
  const [colour = 'grey', ...others] = colours.map((name) => getColour(name) ?? 'grey');
  const secondColour = others.find((other) => other !== colour);
  if (!secondColour) return { colour };
  const banding = colours.length === 2 ? 'foot' : 'band';
  return { colour, secondColour, pattern: isStriped ? 'stripe' : banding };
}

/** What tells a sailor by day how to pass a mark. */
interface DaySignal {
  colours: string[];
  topmark?: Topmark;
  /** Replaces the mapped category. */
  category?: string;
  hasConflict?: boolean;
}

/** Only cardinal and isolated danger marks, which always carry a topmark, get an unmapped one. */
function resolveDaySignal({ kind, category, light }: Identity, mapped: DaySignal): DaySignal {
  const { colours, topmark } = mapped;
  const hasColours = colours.length > 0;
  switch (kind) {
    case 'cardinal': {
      const resolved = resolveQuadrant({ category, topmark, colours, light });
      const { quadrant, hasConflict, hasWrongColours } = resolved;
      if (!quadrant) return mapped;
      return {
        colours: hasColours && !hasWrongColours ? colours : STANDARD_COLOURS[quadrant],
        topmark: quadrant,
        category: quadrant,
        hasConflict,
      };
    }
    case 'isolatedDanger':
      return { colours: hasColours ? colours : STANDARD_COLOURS[kind], topmark: 'twoSpheres' };
    case 'safeWater':
      return { colours: hasColours ? colours : STANDARD_COLOURS[kind], topmark };
    case 'lateral': {
      // Norway's port-hand beacons are tagged with a triangle, which would read as starboard-hand.
      const expected = getLateralTopmark(category);
      const isLateralShape = topmark === 'can' || topmark === 'coneUp';
      const hasConflict = isLateralShape && expected !== undefined && topmark !== expected;
      return hasConflict ? { colours, hasConflict } : mapped;
    }
    default:
      return mapped;
  }
}

function describeBody(body: Body, identity: Identity, tags: Tags): Appearance {
  const keys = getKeys(identity.type);
  const topmarkKeys = getKeys(readWord(tags, 'seamark:topmark:shape') ? 'topmark' : 'daymark');
  const mappedColours = readWords(tags, keys.colour);
  const { colours, topmark, category, hasConflict } = resolveDaySignal(identity, {
    colours: mappedColours,
    topmark: getTopmark(
      readWord(tags, topmarkKeys.shape)
        ?.replace(',', ', ')
        .replace(/[\s_]+/g, ' '),
    ),
  });
  const [pattern] = readWords(tags, keys.colour_pattern);
  const isStriped = pattern ? pattern === 'vertical' : identity.kind === 'safeWater';
  const paint = describePaint(colours, isStriped);
  const hasBlackTopmark = identity.kind === 'cardinal' || identity.kind === 'isolatedDanger';
  const topmarkColour = hasBlackTopmark
    ? 'black'
    : getColour(readWords(tags, topmarkKeys.colour)[0]);
  return {
    symbol: body,
    category,
    hasConflict,
    colour: paint.colour,
    secondColour: paint.secondColour,
    pattern: paint.pattern,
    topmark,
    topmarkColour: topmark && (topmarkColour ?? paint.colour),
    colours: mappedColours.join(';') || undefined,
  };
}

const EXPOSED_WATER_LEVELS = ['covers', 'dry', 'part-submerged'];

/** Where category and water level disagree, the wreck is drawn as the dangerous, hidden sort. */
function describeWreck({ category, waterLevel = '' }: Identity): Appearance {
  if (EXPOSED_WATER_LEVELS.includes(waterLevel)) return { symbol: 'visibleWreck' };
  const hasConflict =
    (category === 'hull_showing' && waterLevel === 'submerged') ||
    (category === 'non-dangerous' && waterLevel === 'awash');
  if (hasConflict) return { symbol: 'dangerousWreck', hasConflict };
  if (category === 'hull_showing') return { symbol: 'visibleWreck' };
  return { symbol: category === 'non-dangerous' ? 'wreck' : 'dangerousWreck' };
}

function getSign({ kind, type, category, waterLevel = '' }: Identity): Sign {
  switch (kind) {
    case 'light':
      return type === 'light_major' ? 'majorLight' : 'minorLight';
    case 'rock':
      if (EXPOSED_WATER_LEVELS.includes(waterLevel)) return 'dryingRock';
      return waterLevel === 'awash' ? 'rockAwash' : 'rock';
    case 'mooring':
      return !category || category === 'buoy' ? 'mooringBuoy' : 'mooringPost';
    case 'obstruction':
    case 'anchorage':
      return kind;
    default:
      return 'plain';
  }
}

/** How a mark is drawn. */
export function describeAppearance(identity: Identity, tags: Tags): Appearance {
  if (identity.kind === 'wreck') return describeWreck(identity);
  const body = getBody(identity.type, readWord(tags, getKeys(identity.type).shape));
  return body ? describeBody(body, identity, tags) : { symbol: getSign(identity) };
}
