import type { SIZES } from '../../dev/browser/device';
import { LANGUAGES, type Language } from '../../src/domain/language';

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
  /** Switched to once the state is reached and settled in English. */
  language?: Language;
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

/** The looks in which a longer text is most likely not to fit. */
const TIGHT_LOOK_NAMES = ['small', 'large-text', 'tiny-glove', 'short-glove'];

const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en');

/** Each look, followed by its translations, such as `small-de`. */
const ALL_LOOKS: Look[] = CHECK_LOOKS.flatMap((look) => [
  look,
  ...TRANSLATIONS.map((language) => ({ ...look, name: `${look.name}-${language}`, language })),
]);

const listDefaultNames = (languages: string[]) => [
  ...CHECK_LOOKS.map(({ name }) => name),
  ...TIGHT_LOOK_NAMES.flatMap((name) => languages.map((language) => `${name}-${language}`)),
];

/**
 * The looks that the comma-separated `names` select. By default: every English look, and the tight
 * ones in each of the comma-separated `languages`.
 */
export function selectCheckLooks(names?: string, languages = 'de'): Look[] {
  const selectedNames = names ? names.split(',') : listDefaultNames(languages.split(','));
  const unknownName = selectedNames.find((name) => !ALL_LOOKS.some((look) => look.name === name));
  if (unknownName !== undefined) {
    const knownNames = CHECK_LOOKS.map(({ name }) => name);
    throw new Error(
      `Unknown look=${unknownName}: expected one of ${knownNames}, optionally with a hyphen and one of ${TRANSLATIONS}`,
    );
  }
  return ALL_LOOKS.filter(({ name }) => selectedNames.includes(name));
}
