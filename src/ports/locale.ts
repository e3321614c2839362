import type { Dispose } from './dispose';

export interface LocalePort {
  /**
   * Reports the ISO 639 codes of the phone's languages, most preferred first: before it returns,
   * and again after they may have changed.
   */
  watchLanguages(onChange: (languageCodes: string[]) => void): Dispose;
}
