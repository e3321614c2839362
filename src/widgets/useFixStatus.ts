import { useAppStore } from '../hooks/useAppStore';
import { t } from '../i18n';

/** How a tile that reads the GPS looks: grey, and marked "No fix", unless the fix is live. */
export function useFixStatus() {
  const live = useAppStore('position', (position) => position.live);
  return {
    card: { note: !live && t('common.noFix'), warn: true },
    color: live ? 'text' : 'stale',
  } as const;
}
