import type { Language } from '../domain/language';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';

type Texts<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Texts<Section[Key]>;
};

/** Functions, so that Metro's inline requires evaluate a catalogue only when it is used. */
export const CATALOGUE_LOADERS: Record<Language, () => Texts<typeof en>> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  es: () => es,
  it: () => it,
};
