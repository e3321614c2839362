import { useAppStore } from '../../hooks/useAppStore';

export const useIsFollowed = (routeId: string): boolean =>
  useAppStore(
    'navigation',
    ({ activeRoute }) => activeRoute?.sourceId === routeId && !activeRoute.finish,
  );
