import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { isLocationUnasked } from '../store/permissionsStore';
import { getFixStatus } from '../store/positionSelectors';

const APPEARANCES = {
  good: { noteKey: null, color: 'text' },
  // Every start begins with an unconfirmed fix, so its digits do not change colour.
  unconfirmed: { noteKey: 'instruments.fix.unconfirmed', color: 'text' },
  coarse: { noteKey: 'instruments.fix.coarse', color: 'warning' },
  stale: { noteKey: 'common.noFix', color: 'stale' },
  unasked: { noteKey: null, color: 'stale' },
} as const;

/** The note and the digit colour of a tile that reads the GPS. */
export function useFixStatus() {
  const { t } = useTranslation();
  const status = useAppStore('position', getFixStatus);
  const hasFix = useAppStore('position', ({ fix }) => fix !== null);
  // A one-time permission returns to `unasked`, and the fix that it leaves is still marked.
  const isUnasked = useAppStore('permissions', isLocationUnasked) && !hasFix;
  const { noteKey, color } = APPEARANCES[isUnasked ? 'unasked' : status];
  return { card: { note: noteKey && t(noteKey), warn: true }, color };
}
