import type { Body, MarkColour, MarkKind, Seamark, Sign, Topmark } from './seamark';
import { byTagValue, keysFor, wordOf, wordsOf, type Tags } from './tags';

type Appearance = Pick<Seamark, 'symbol'> & Partial<Seamark>;
type Identity = Pick<Seamark, 'kind' | 'type' | 'category'>;

const keysOf = keysFor('shape', 'colour', 'colour_pattern', 'water_level');

const colourOf = byTagValue<MarkColour>({
  white: ['white'],
  black: ['black'],
  red: ['red'],
  green: ['green'],
  blue: ['blue'],
  yellow: ['yellow'],
  orange: ['orange', 'amber'],
});

const buoyBodyOf = byTagValue<Body>({
  can: ['can', 'cylinder', 'cylindrical'],
  cone: ['conical', 'cone', 'nun'],
  sphere: ['spherical', 'sphere'],
  spar: ['spar', 'ice-buoy', 'ice_buoy'],
  barrel: ['barrel'],
  float: ['super-buoy', 'super_buoy'],
});

const topmarkOf = byTagValue<Topmark>({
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
const handOf = byTagValue<Topmark>({
  can: ['port', 'preferred_channel_starboard'],
  coneUp: ['starboard', 'preferred_channel_port'],
});

const quadrantOf = byTagValue<Topmark>({
  north: ['north'],
  east: ['east'],
  south: ['south'],
  west: ['west'],
});

const KIND_TOPMARKS: Partial<Record<MarkKind, Topmark>> = {
  isolatedDanger: 'twoSpheres',
  safeWater: 'sphere',
  special: 'saltire',
};

/** The colours that IALA gives, the world over, to the marks that carry these topmarks. */
const STANDARD_COLOURS: Partial<Record<Topmark, MarkColour[]>> = {
  north: ['black', 'yellow'],
  east: ['black', 'yellow', 'black'],
  south: ['yellow', 'black'],
  west: ['yellow', 'black', 'yellow'],
  twoSpheres: ['black', 'red', 'black'],
  sphere: ['red', 'white'],
};

/** The topmark that says what a mark is for. */
function meaningOf({ kind, category }: Identity): Topmark | undefined {
  if (kind === 'lateral') return handOf(category);
  return kind === 'cardinal' ? quadrantOf(category) : KIND_TOPMARKS[kind];
}

function bodyOf(type: string, shape: string | undefined): Body | null {
  if (type === 'light_float' || type === 'light_vessel') return 'float';
  if (type.startsWith('buoy')) return buoyBodyOf(shape) ?? 'pillar';
  if (type.startsWith('beacon'))
    return shape === 'tower' || shape === 'lattice' ? 'tower' : 'stake';
  return null;
}

function paint(colours: string[], striped: boolean): Partial<Seamark> {
  const [colour = 'grey', ...others] = colours.map((name) => colourOf(name) ?? 'grey');
  const secondColour = others.find((other) => other !== colour);
  if (!secondColour) return { colour };
  const banding = colours.length === 2 ? 'foot' : 'band';
  return { colour, secondColour, pattern: striped ? 'stripe' : banding };
}

/**
 * A mark with no topmark of its own is drawn with that of its kind, unless its body already has the
 * shape, so that no two kinds differ by colour alone.
 */
function dress(body: Body, identity: Identity, tags: Tags): Appearance {
  const standardTopmark = meaningOf(identity);
  const taggedColours = wordsOf(tags, keysOf(identity.type).colour);
  const colours =
    taggedColours.length > 0
      ? taggedColours
      : ((standardTopmark && STANDARD_COLOURS[standardTopmark]) ?? []);
  const [pattern] = wordsOf(tags, keysOf(identity.type).colour_pattern);
  const painted = paint(colours, pattern ? pattern === 'vertical' : identity.kind === 'safeWater');

  const topmarkPrefix = wordOf(tags, 'seamark:topmark:shape') ? 'topmark' : 'daymark';
  const taggedTopmark = topmarkOf(wordOf(tags, keysOf(topmarkPrefix).shape));
  const bodyMatchesTopmark = standardTopmark === (body === 'cone' ? 'coneUp' : body);
  const alwaysBlack = identity.kind === 'cardinal' || identity.kind === 'isolatedDanger';
  // The category overrides the tagged shape: Norway tags port-hand beacons with a starboard triangle.
  const hasStandardShape = alwaysBlack || identity.kind === 'lateral';
  const correctedTopmark =
    taggedTopmark && hasStandardShape ? (standardTopmark ?? taggedTopmark) : taggedTopmark;
  const topmark = correctedTopmark ?? (bodyMatchesTopmark ? undefined : standardTopmark);
  const topmarkColour = alwaysBlack
    ? 'black'
    : colourOf(wordsOf(tags, keysOf(topmarkPrefix).colour)[0]);
  return {
    symbol: body,
    colour: painted.colour,
    secondColour: painted.secondColour,
    pattern: painted.pattern,
    topmark,
    topmarkColour: topmark && (topmarkColour ?? painted.colour),
    colours: taggedColours.join(';') || undefined,
  };
}

/** A wreck or rock of which nothing more is known is drawn as the dangerous, hidden sort. */
function signOf({ kind, type, category }: Identity, tags: Tags): Sign {
  const level = wordOf(tags, keysOf(type).water_level) ?? '';
  const shows = ['covers', 'dry', 'always_dry', 'part-submerged'].includes(level);
  switch (kind) {
    case 'light':
      return type === 'light_major' ? 'majorLight' : 'minorLight';
    case 'wreck':
      if (shows || category === 'hull_showing') return 'visibleWreck';
      return category === 'non-dangerous' ? 'wreck' : 'dangerousWreck';
    case 'rock':
      if (shows) return 'dryingRock';
      return level === 'awash' ? 'rockAwash' : 'rock';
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
  const body = bodyOf(identity.type, wordOf(tags, keysOf(identity.type).shape));
  return body ? dress(body, identity, tags) : { symbol: signOf(identity, tags) };
}
