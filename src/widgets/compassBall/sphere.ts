import { toDeg, toRad } from '../../domain/angles';
import { letter, type Step } from './lettering';

/** In drawing units, which are fine enough that whole numbers move smoothly. */
export const BALL_RADIUS = 4000;
export const BEZEL_RADIUS = 5200;

/** The eye is this far above the equator, so this latitude crosses the centre of the dome. */
export const EYE_LAT_DEG = 20;
const SIN_EYE = Math.sin(toRad(EYE_LAT_DEG));
const COS_EYE = Math.cos(toRad(EYE_LAT_DEG));

/** A figure that starts with a point needing this much stretch to reach the rim is skipped whole. */
const FAR_ROUND_THE_BACK = 1.02;

/** A figure on the ball: its path commands, and east, north and up for the point of each. */
export interface Figure {
  commands: string[];
  points: number[];
}

/** Takes steps whose x is the card's reading and whose y is latitude, both in degrees. */
export const onBall = (steps: Step[]): Figure => ({
  commands: steps.map(([command]) => command),
  points: steps.flatMap(([, cardDeg, latDeg]) => {
    const ring = BALL_RADIUS * Math.cos(toRad(latDeg));
    return [
      ring * Math.sin(toRad(cardDeg)),
      ring * Math.cos(toRad(cardDeg)),
      BALL_RADIUS * Math.sin(toRad(latDeg)),
    ];
  }),
});

/** A text along a parallel, one figure a letter. */
export const engrave = (
  text: string,
  cardDeg: number,
  { latDeg, heightDeg, gap }: { latDeg: number; heightDeg: number; gap?: number },
): Figure[] =>
  letter(text, heightDeg, gap).map((steps) =>
    onBall(
      steps.map(([command, x, y]) => [command, cardDeg - x / Math.cos(toRad(latDeg)), latDeg - y]),
    ),
  );

/**
 * The path of the figures in view at a heading, by orthographic projection. The ball holds still
 * to north and is read from aft, so higher numbers lie to the left.
 */
export function project(figures: Figure[], headingDeg: number): string {
  'worklet';
  const sin = Math.sin((headingDeg * Math.PI) / 180);
  const cos = Math.cos((headingDeg * Math.PI) / 180);
  let path = '';
  for (const { commands, points } of figures) {
    let figure = '';
    let inView = false;
    for (let i = 0; i < commands.length; i += 1) {
      const east = points[3 * i] ?? 0;
      const north = points[3 * i + 1] ?? 0;
      const up = points[3 * i + 2] ?? 0;
      const near = north * cos + east * sin;
      const x = north * sin - east * cos;
      const y = near * SIN_EYE - up * COS_EYE;
      const hidden = near * COS_EYE + up * SIN_EYE < 0;
      // A point that has gone round the back waits at the rim for the rest of its figure.
      const reach = hidden ? BALL_RADIUS / Math.hypot(x, y) : 1;
      inView ||= !hidden;
      if (!inView && reach > FAR_ROUND_THE_BACK) break;
      figure += `${commands[i]}${Math.round(x * reach)},${Math.round(y * reach)}`;
    }
    if (inView) path += figure;
  }
  return path;
}

/** The part of a parallel that is in view, from rim to rim. */
function nearSide(latDeg: number): Step[] {
  const rimDeg = toDeg(Math.acos((-Math.tan(toRad(latDeg)) * SIN_EYE) / COS_EYE));
  return Array.from({ length: 65 }, (_, i) => ['L', rimDeg * (i / 32 - 1), latDeg]);
}

export const line = (steps: Step[]): Step[] =>
  steps.map(([, x, y], i) => [i === 0 ? 'M' : 'L', x, y]);

/** The outline of the zone between two latitudes, which looks the same at every heading. */
export const zonePath = (fromLatDeg: number, toLatDeg: number): string =>
  project([onBall(line([...nearSide(fromLatDeg), ...nearSide(toLatDeg).reverse()]))], 0);

/** The outline of all that lies below a latitude. */
export const bowlPath = (latDeg: number): string =>
  project([onBall(line(nearSide(latDeg)))], 0) +
  project([onBall(nearSide(latDeg).slice(0, 1))], 0).replace(
    'L',
    `A${BALL_RADIUS},${BALL_RADIUS} 0 0 0 `,
  );

/** A square view box about the centre of the ball. */
export const viewBoxOf = (radius: number): string =>
  `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
