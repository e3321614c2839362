import { listViewCells, type ViewedArea } from '../../../domain/chartCache/cells';
import { useAppStore } from '../../../hooks/useAppStore';
import { getViewStatus } from '../../../store/chartCacheStore';

export const VIEW_STATUS_STYLES = {
  saved: { icon: 'check-circle-outline', tone: 'good' },
  saving: { icon: 'progress-clock', tone: 'primary' },
  unsaved: { icon: 'alert-outline', tone: 'warning' },
  wide: { icon: 'magnify-plus-outline', tone: 'primary' },
  noChart: { icon: 'alert-outline', tone: 'warning' },
} as const;

export function useViewStatus(view: ViewedArea) {
  const cells = listViewCells(view);
  return useAppStore('chartCache', (cache) => getViewStatus(cache, cells));
}
