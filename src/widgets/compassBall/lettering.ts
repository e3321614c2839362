/** A path command, or a space to continue one, and its point. */
export type Step = [command: string, x: number, y: number];

const HEIGHT = 10;

/**
 * Single-stroke letters, as an engraver cuts them, ten units high. They are paths because text
 * cannot be bent round a sphere.
 */
const LETTERS: Record<string, string> = {
  0: 'M2.5,0C0.8,0 0,1.2 0,3L0,7C0,8.8 0.8,10 2.5,10C4.2,10 5,8.8 5,7L5,3C5,1.2 4.2,0 2.5,0',
  1: 'M0,1.9L2.5,0L2.5,10',
  2: 'M0.1,2.2C0.3,0.8 1.2,0 2.6,0C4.8,0 5.6,2.3 4.4,4.1L0,10L5,10',
  3: 'M0.3,0L4.7,0L2,4C4,3.9 5,5.1 5,7C5,10.6 0.7,10.9 0,8.1',
  4: 'M3.9,10L3.9,0L0,7.3L5.2,7.3',
  5: 'M4.6,0L0.7,0L0.3,4.6C1.9,3.1 5,3.5 5,6.9C5,10.6 0.7,10.9 0,8.1',
  6: 'M3.7,0C1.6,1.4 0,4.4 0,7C0,11 5,11 5,7C5,3.6 1.4,3.4 0.2,5.6',
  7: 'M0,0L5,0L1.6,10',
  8: 'M2.5,4.6C-0.4,4.6 -0.4,0 2.5,0C5.4,0 5.4,4.6 2.5,4.6C-0.85,4.6 -0.85,10 2.5,10C5.85,10 5.85,4.6 2.5,4.6',
  9: 'M1.3,10C3.4,8.6 5,5.6 5,3C5,-1 0,-1 0,3C0,6.4 3.6,6.6 4.8,4.4',
  B: 'M0,4.7L2.4,4.7C5.6,4.7 5.6,0 2.4,0L0,0L0,10L2.5,10C6.1,10 6.1,4.7 2.4,4.7',
  E: 'M5,0L0,0L0,10L5,10M0,4.8L4.2,4.8',
  I: 'M0,0L0,10',
  L: 'M0,0L0,10L5,10',
  N: 'M0,10L0,0L6.4,10L6.4,0',
  O: 'M3.3,0C1.1,0 0,1.6 0,5C0,8.4 1.1,10 3.3,10C5.5,10 6.6,8.4 6.6,5C6.6,1.6 5.5,0 3.3,0',
  R: 'M0,10L0,0L2.4,0C5.9,0 5.9,5.3 2.4,5.3L0,5.3M2.6,5.3L5.1,10',
  S: 'M5.5,1.4C4.2,-0.6 0.3,-0.6 0.3,2.5C0.3,5.6 5.8,4 5.8,7.4C5.8,10.7 1.4,10.7 0,8.4',
  U: 'M0,0L0,6.8C0,11.1 5.8,11.1 5.8,6.8L5.8,0',
  W: 'M0,0L2.2,10L4.7,1.5L7.2,10L9.4,0',
};
const WIDTHS: Record<string, number> = { 1: 3, I: 0, N: 6.4, O: 6.6, S: 5.8, U: 5.8, W: 9.4 };
const USUAL_WIDTH = 5;

/** The steps of each letter of a text, centred on the origin, with y downward. */
export function letter(text: string, height: number, gap = 2.4): Step[][] {
  const advances = [...text].map((char) => (WIDTHS[char] ?? USUAL_WIDTH) + gap);
  const advanceOf = (count: number) => advances.slice(0, count).reduce((a, b) => a + b, 0);
  const width = advanceOf(text.length) - gap;
  const scale = height / HEIGHT;
  return [...text].map((char, i) =>
    [...(LETTERS[char] ?? '').matchAll(/([MLC ])([-\d.]+),([-\d.]+)/g)].map(
      ([, command = ' ', x, y]): Step => [
        command,
        (Number(x) + advanceOf(i) - width / 2) * scale,
        (Number(y) - HEIGHT / 2) * scale,
      ],
    ),
  );
}
