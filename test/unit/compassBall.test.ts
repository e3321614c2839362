import { LANGUAGES } from '../../src/domain/language';
import { setLanguage } from '../../src/i18n';
import { CARD, createPointLetters } from '../../src/widgets/compassBall/card';
import { BALL_RADIUS, EYE_LAT_DEG, onBall, project } from '../../src/widgets/compassBall/sphere';

const pointsOf = (path) =>
  [...path.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

const markAt = (cardDeg, headingDeg) =>
  pointsOf(project([onBall([['M', cardDeg, EYE_LAT_DEG]])], headingDeg))[0];

test.each([0, 47, 359, -20, 725])(
  'heading %d is at the centre, with higher numbers left',
  (deg) => {
    expect(markAt(deg, deg)).toEqual({ x: 0, y: 0 });
    expect(markAt(deg + 10, deg).x).toBeLessThan(0);
    expect(markAt(deg - 10, deg).x).toBeGreaterThan(0);
  },
);

test('marks crowd toward the rim, and those on the far side are not drawn', () => {
  const spacing = (deg) => markAt(deg, 0).x - markAt(deg + 10, 0).x;
  expect(spacing(60)).toBeLessThan(spacing(0) / 2);
  expect(markAt(120, 0)).toBeUndefined();
  expect(project(createPointLetters().north, 180)).toBe('');
});

test('letters are not mirrored: N starts at its lower left and ends at its upper right', () => {
  const stroke = pointsOf(project(createPointLetters().north, 0));
  expect(stroke[0].x).toBeLessThan(stroke.at(-1).x);
  expect(stroke[0].y).toBeGreaterThan(stroke.at(-1).y);
});

test('nothing leaves the ball at any heading', () => {
  for (let deg = 0; deg < 360; deg += 7) {
    const path = project(Object.values({ ...CARD, ...createPointLetters() }).flat(), deg);
    expect(path).toMatch(/^M[-\d,MLC ]+$/);
    const reach = Math.max(...pointsOf(path).map(({ x, y }) => Math.hypot(x, y)));
    expect(reach).toBeLessThan(BALL_RADIUS + 1);
  }
});

describe('the compass points', () => {
  afterEach(() => setLanguage('en'));

  test.each(LANGUAGES)('have a stroke for every letter in %s', (language) => {
    setLanguage(language);
    const figures = Object.values(createPointLetters()).flat();
    expect(figures.filter(({ commands }) => commands.length === 0)).toEqual([]);
  });
});
