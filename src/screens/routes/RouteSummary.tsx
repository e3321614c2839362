import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { getPathLengthM } from '../../domain/navigation/leg';
import type { RoutePoint } from '../../domain/navigation/route';
import { useUnits } from '../../hooks/useUnits';

/** The number of points and the total distance. */
export function RouteSummary({ points }: { points: RoutePoint[] }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const lengthM = useMemo(() => getPathLengthM(points), [points]);
  return (
    <AppText kind="small" color="primary" testID="route-summary">
      {t('routes.summary', { count: points.length, distance: formatDistance(lengthM).text })}
    </AppText>
  );
}
