import type { Light } from './lightTags';
import { createValueLookup } from './tags';

const QUADRANTS = ['north', 'east', 'south', 'west'] as const;

type Quadrant = (typeof QUADRANTS)[number];

const parseQuadrant = (value: string | undefined): Quadrant | undefined =>
  QUADRANTS.find((quadrant) => quadrant === value);

const getQuadrantByColours = createValueLookup<Quadrant>({
  north: ['black;yellow'],
  east: ['black;yellow;black'],
  south: ['yellow;black'],
  west: ['yellow;black;yellow'],
});

const getQuadrantByRhythm = createValueLookup<Quadrant>({
  north: ['Q', 'VQ'],
  east: ['Q(3)', 'VQ(3)'],
  south: ['Q(6)+LFl', 'VQ(6)+LFl', 'Q(6)', 'VQ(6)', 'Q+LFl', 'VQ+LFl'],
  west: ['Q(9)', 'VQ(9)'],
});

/** A quick light with a longer period is not continuous: its group is missing from the tags. */
const MAX_CONTINUOUS_PERIOD_S = 2;

function getQuadrantByLight({ rhythm, periodS = 0 }: Light): Quadrant | undefined {
  const quadrant = getQuadrantByRhythm(rhythm);
  return quadrant === 'north' && periodS > MAX_CONTINUOUS_PERIOD_S ? undefined : quadrant;
}

interface CardinalAttributes {
  category?: string;
  topmark?: string;
  colours: string[];
  light?: Light;
}

/** The quadrant that most attributes indicate. A tie goes to the first, in the order of `votes`. */
export function resolveQuadrant({ category, topmark, colours, light }: CardinalAttributes) {
  const colourQuadrant = getQuadrantByColours(colours.join(';'));
  const votes = [
    parseQuadrant(category),
    parseQuadrant(topmark),
    colourQuadrant,
    light && getQuadrantByLight(light),
  ].filter((vote) => vote !== undefined);
  const countVotes = (candidate: Quadrant) => votes.filter((vote) => vote === candidate).length;
  const [quadrant] = [...votes].sort((a, b) => countVotes(b) - countVotes(a));
  return {
    quadrant,
    hasConflict: votes.some((vote) => vote !== quadrant),
    hasWrongColours: colourQuadrant !== undefined && colourQuadrant !== quadrant,
  };
}
