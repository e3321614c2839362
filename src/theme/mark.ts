const CENTRE = 50;
const BALL = 34;

/** Where the tick for a bearing lies on a compass card seen from the side. */
const tick = (deg: number) => {
  const rad = (deg * Math.PI) / 180;
  const x = CENTRE + BALL * Math.sin(rad);
  const y = CENTRE + 9 * Math.cos(rad);
  return `M${x.toFixed(1)} ${y.toFixed(1)}v-${deg % 40 === 0 ? 13 : 8}`;
};

/** The Lubberline mark, a compass ball behind its lubber line, as paths on a square of 100. */
export const MARK = {
  ball: `M16 50a${BALL} ${BALL} 0 1 0 68 0a${BALL} ${BALL} 0 1 0-68 0`,
  bowl: `M16 50a${BALL} ${BALL} 0 0 0 68 0a${BALL} 9 0 0 1-68 0z`,
  ticks: [-40, -20, 20, 40].map(tick).join(''),
  lubber: 'M50 4l5 9h-2.6v57a2.4 2.4 0 0 1-4.8 0v-57h-2.6z',
  strokeWidth: 4,
  lubberColor: '#FF3B30',
};
