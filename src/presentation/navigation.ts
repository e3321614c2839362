import type { ActiveRoute } from '../domain/navigation/activeRoute';
import type { RoutePoint } from '../domain/navigation/route';
import { t } from '../i18n';

export const formatPointName = (point: RoutePoint | undefined, index: number): string =>
  point?.name ?? t('routes.point', { number: index + 1 });

export function formatTargetName({ routeName, points, targetIndex }: ActiveRoute): string {
  const target = points[targetIndex];
  if (routeName === null) return target?.name ?? t('navigation.unnamedTarget');
  return formatPointName(target, targetIndex);
}
