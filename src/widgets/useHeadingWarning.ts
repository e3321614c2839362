import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';

/** Why the heading is missing or unreliable, in a few words, or null. */
export function useHeadingWarning(): string | null {
  const { t } = useTranslation();
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  return quality === 'good' || quality === 'waiting' ? null : t(`instruments.heading.${quality}`);
}
