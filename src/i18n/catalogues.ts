import type { Language } from '../domain/language';
import { en } from './en';

type Texts<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Texts<Section[Key]>;
};

/** Functions, so that Metro's inline requires evaluate a catalogue only when it is used. */
export const CATALOGUE_LOADERS: Record<Language, () => Texts<typeof en>> = {
  en: () => en,
  de: () => en,
  fr: () => en,
  es: () => en,
  it: () => en,
};
