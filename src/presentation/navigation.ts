import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { ActiveRoute } from '../domain/navigation/activeRoute';
import type { RoutePoint } from '../domain/navigation/route';
import type { ChartPick } from '../domain/seamarks/pick';
import { truncateText } from '../domain/text';
import { t } from '../i18n';
import { UNKNOWN } from './quantities';
import { formatMarkKind } from './seamarks';

const MAX_SHORT_NAME_LENGTH = 22;

/** For a title or a chart label. */
export const shortenName = (name: string): string => truncateText(name, MAX_SHORT_NAME_LENGTH);

/** A held position has no name. */
export const getPickName = ({ waypoint, mark }: ChartPick): string | undefined =>
  waypoint?.name ?? (mark ? (mark.name ?? formatMarkKind(mark)) : undefined);

export const formatPointName = (point: RoutePoint | undefined, index: number): string =>
  point?.name ?? t('routes.point', { number: index + 1 });

export function formatTargetName({ routeName, points, targetIndex }: ActiveRoute): string {
  const target = points[targetIndex];
  if (routeName === null) return target?.name ?? t('navigation.unnamedTarget');
  return formatPointName(target, targetIndex);
}

/** Short enough for a card's title strip: `2/5 · Point Stuart`. */
export function formatTargetTitle(route: ActiveRoute): string {
  const name = shortenName(formatTargetName(route));
  if (route.routeName === null) return name;
  const position = { number: route.targetIndex + 1, total: route.points.length };
  return t('navigation.routeTarget', { ...position, name });
}

/** The local time of arrival. Its `unit` counts the midnights until then: `+1 d`. */
export function formatEta(fromMs: number | null, timeToGoS: number | null) {
  if (fromMs === null || timeToGoS === null) return { digits: UNKNOWN, unit: '' };
  const etaMs = fromMs + timeToGoS * 1000;
  const days = differenceInCalendarDays(etaMs, fromMs);
  return {
    digits: lightFormat(etaMs, 'HH:mm'),
    unit: days > 0 ? t('navigation.laterDay', { days }) : '',
  };
}
