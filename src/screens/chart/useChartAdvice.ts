import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useActiveRoute } from '../../hooks/useGuidance';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';

/** On first use, what a leg and the chart are not. After that, why the boat is missing, if she is. */
export function useChartAdvice() {
  const { t } = useTranslation();
  const { chart, navigation } = useApp().services;
  const noticeRead = useAppStore('chart', (state) => state.noticeRead);
  const remedy = useLocationRemedy();
  const hasRoute = useActiveRoute() !== null;
  const hasReadLegNotice = useAppStore('navigation', (state) => state.hasReadNotice);
  const hasPositionLines = useAppStore('bearings', ({ plot }) => plot !== null);
  if (hasRoute && !hasReadLegNotice) {
    return {
      title: t('navigation.notice.title'),
      body: t('navigation.notice.body'),
      action: { label: t('chart.notice.accept'), onPress: navigation.acceptNotice },
    };
  }
  // The advice to turn location on would cover the fix that is being taken without it.
  if (noticeRead) return hasPositionLines ? null : remedy;
  return {
    title: t('settings.about.safety.chart.title'),
    body: t('settings.about.safety.chart.body'),
    action: { label: t('chart.notice.accept'), onPress: chart.acceptNotice },
  };
}
