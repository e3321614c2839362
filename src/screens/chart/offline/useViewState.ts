import { cellsOfView, type ViewedArea } from '../../../domain/chartCache/cells';
import { useAppStore } from '../../../hooks/useAppStore';
import { outOfReach } from '../../../store/chartCacheStore';

export const VIEW_LOOKS = {
  saved: { icon: 'check-circle-outline', tone: 'good' },
  saving: { icon: 'progress-download', tone: 'primary' },
  unsaved: { icon: 'download-off-outline', tone: 'warning' },
  wide: { icon: 'download-outline', tone: 'primary' },
} as const;

/** Whether a view would draw with no network. A `wide` one is zoomed out beyond every pack. */
export function useViewState(view: ViewedArea): keyof typeof VIEW_LOOKS {
  const cells = cellsOfView(view);
  return useAppStore('chartCache', (cache) => {
    const missing = cells.filter((cell) => !cache.packs[cell]);
    if (missing.length === 0) return cells.length > 0 ? 'saved' : 'wide';
    const noRoom = missing.every((cell) => cache.crowdedOut.includes(cell));
    return noRoom || cache.failing || outOfReach(cache) ? 'unsaved' : 'saving';
  });
}
