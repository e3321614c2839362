import { formatCompassPoint } from '../../presentation/quantities';
import type { Step } from './lettering';
import { engrave, EYE_LAT_DEG, line, onBall, type Figure } from './sphere';

/** The scale crosses the centre, about which the ball rolls, so heel never shifts the reading. */
export const SCALE_LAT_DEG = { top: EYE_LAT_DEG + 4.5, bottom: EYE_LAT_DEG - 6.5 };

const NUMERALS = { latDeg: 32.2, heightDeg: 8.7 };
const CARDINALS = { latDeg: 2, heightDeg: 13 };
const INTERCARDINALS = { latDeg: 2.5, heightDeg: 8, gap: 2.8 };
const ROSE_SHOULDER_LAT_DEG = 69;

const listAngles = (stepDeg: number, fromDeg = 0): number[] =>
  Array.from({ length: 360 / stepDeg }, (_, i) => fromDeg + i * stepDeg);

const createTick = (cardDeg: number, lengthDeg: number): Figure =>
  onBall([
    ['M', cardDeg, SCALE_LAT_DEG.top],
    ['L', cardDeg, SCALE_LAT_DEG.top - lengthDeg],
  ]);

/** One side of a point of the rose on the crown. */
function createRoseFacet(cardDeg: number, side: 1 | -1): Figure {
  const tipLatDeg = cardDeg % 90 === 0 ? 42 : 52;
  const spine = [0, 1, 2, 3, 4].map((i): Step => ['L', cardDeg, 90 - ((90 - tipLatDeg) * i) / 4]);
  return onBall([
    ...line(spine),
    ['L', cardDeg + side * 8, (tipLatDeg + ROSE_SHOULDER_LAT_DEG) / 2],
    ['L', cardDeg + side * 22.5, ROSE_SHOULDER_LAT_DEG],
  ]);
}

/** What turns with the ball in every language, grouped by the pen that draws it. */
export const CARD = {
  roseLit: listAngles(45).map((deg) => createRoseFacet(deg, 1)),
  roseShaded: listAngles(45).map((deg) => createRoseFacet(deg, -1)),
  fives: listAngles(10, 5).map((deg) => createTick(deg, 4.8)),
  tens: listAngles(10).map((deg) => createTick(deg, deg % 30 === 0 ? 11 : 7.4)),
  numerals: listAngles(30).flatMap((deg) => engrave(String(deg).padStart(3, '0'), deg, NUMERALS)),
};

/** The compass points in the current language, grouped like `CARD`. */
export const createPointLetters = () => ({
  north: engrave(formatCompassPoint(0), 0, CARDINALS),
  cardinals: [90, 180, 270].flatMap((deg) => engrave(formatCompassPoint(deg), deg, CARDINALS)),
  intercardinals: listAngles(90, 45).flatMap((deg) =>
    engrave(formatCompassPoint(deg), deg, INTERCARDINALS),
  ),
});

/** A pointer that rises from below the scale to the reading `cardDeg`. */
export function createTargetMarker(cardDeg: number): Figure[] {
  const tip: Step = ['L', cardDeg, SCALE_LAT_DEG.top - 2];
  const baseLatDeg = SCALE_LAT_DEG.bottom - 3;
  return [
    onBall(line([tip, ['L', cardDeg - 5.5, baseLatDeg], ['L', cardDeg + 5.5, baseLatDeg], tip])),
  ];
}
