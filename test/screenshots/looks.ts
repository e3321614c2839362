import type { SIZES } from '../../dev/browser/device';

/** The conditions under which a state is shown. */
export interface Look {
  name: string;
  size: keyof typeof SIZES;
  theme: string;
  gloveMode?: boolean;
  fontScale?: number;
  /** Safe-area insets in px. */
  insets?: { top?: number; bottom?: number; left?: number; right?: number };
  /** Adds two chips and a compass warning, which stay for any later look. */
  isCrowded?: boolean;
}

/** Between them: every size, every theme, insets, gloves and large text. */
const CHECK_LOOKS: Look[] = [
  { name: 'small', size: 'small', theme: 'day' },
  { name: 'sideways', size: 'sideways', theme: 'red', insets: { left: 47, right: 47, bottom: 21 } },
  { name: 'tablet', size: 'tablet', theme: 'night', insets: { top: 24, bottom: 20 } },
  {
    name: 'large-text',
    size: 'phone',
    theme: 'red',
    fontScale: 1.5,
    insets: { top: 47, bottom: 34 },
  },
  {
    name: 'tiny-glove',
    size: 'tiny',
    theme: 'red',
    gloveMode: true,
    insets: { top: 20, bottom: 16 },
    isCrowded: true,
  },
  {
    name: 'short-glove',
    size: 'short',
    theme: 'night',
    gloveMode: true,
    insets: { top: 24, bottom: 16, left: 24 },
    isCrowded: true,
  },
].map((look) => ({ gloveMode: false, fontScale: 1, ...look }));

/** The looks of the screen checks that the comma-separated `names` select, or all of them. */
export function selectCheckLooks(names?: string): Look[] {
  const knownNames = CHECK_LOOKS.map(({ name }) => name);
  const selectedNames = names ? names.split(',') : knownNames;
  if (!selectedNames.every((name) => knownNames.includes(name))) {
    throw new Error(`LOOK=${names} is not a list of ${knownNames}`);
  }
  return CHECK_LOOKS.filter(({ name }) => selectedNames.includes(name));
}
