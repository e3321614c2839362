import { CATALOGUE_LOADERS } from '../../src/i18n/catalogues';
import { flattenCatalogue } from '../support/catalogue';

/**
 * Each screen's main readings and main action, by test ID or by a control's name. Whichever of them
 * a state renders must be wholly in view. A state's own `mainContent` replaces this list.
 */
const MAIN_CONTENT_BY_SCREEN = {
  docksAndSheets: ['main-actions'],
  instruments: ['heading', 'sog', 'cog'],
  compass: ['compass-heading', 'sight', 'take-bearing'],
  chart: ['chart-sog', 'chart-cog'],
  navigation: ['guidance-bearing', 'guidance-distance', 'guidance-xte', 'guidance-eta'],
  tracks: ['recording-distance'],
  anchor: ['anchor-distance', 'remote-distance', 'pair-code', 'Start watching'],
  mob: ['mob-distance', 'mob-bearing', 'Cancel MOB'],
  mayday: ['Copy position', 'Share position'],
  settings: ['back-button'],
  alarm: ['alarm-distance', 'Acknowledge'],
};

export const USUAL_MAIN_CONTENT = Object.values(MAIN_CONTENT_BY_SCREEN).flat();

const PLACEHOLDER = /\{\{\w+\}\}/;

const ENGLISH_TEXTS = Object.entries(flattenCatalogue(CATALOGUE_LOADERS.en()));

/** For each of `ids`: itself, and the names in `language` of a control that has it as its name. */
export function listAlternatives(ids, language = 'en') {
  const translations = flattenCatalogue(CATALOGUE_LOADERS[language]());
  return ids.map((id) => {
    // `Snooze 15 min` is the text `Snooze {{duration}}`.
    const [value = ''] = id.match(/\d.*/) ?? [];
    const matches = ENGLISH_TEXTS.filter(([, text]) => text.replace(PLACEHOLDER, value) === id);
    return [
      ...new Set([id, ...matches.map(([key]) => translations[key].replace(PLACEHOLDER, value))]),
    ];
  });
}
