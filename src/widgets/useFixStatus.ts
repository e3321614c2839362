import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { getFixStatus } from '../store/positionSelectors';

const APPEARANCES = {
  good: { noteKey: null, color: 'text' },
  // Every start begins with an unconfirmed fix, so its digits do not change colour.
  unconfirmed: { noteKey: 'instruments.fix.unconfirmed', color: 'text' },
  coarse: { noteKey: 'instruments.fix.coarse', color: 'warning' },
  stale: { noteKey: 'common.noFix', color: 'stale' },
} as const;

/** The note and the digit colour of a tile that reads the GPS. Only a good, live fix has no note. */
export function useFixStatus() {
  const { t } = useTranslation();
  const { noteKey, color } = APPEARANCES[useAppStore('position', getFixStatus)];
  return { card: { note: noteKey && t(noteKey), warn: true }, color };
}
