import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';

/** On first use, what the chart is not. After that, why the boat is missing, if she is. */
export function useChartAdvice() {
  const { t } = useTranslation();
  const { chart } = useApp().services;
  const noticeRead = useAppStore('chart', (state) => state.noticeRead);
  const remedy = useLocationRemedy();
  if (noticeRead) return remedy;
  return {
    title: t('settings.about.safety.chart.title'),
    body: t('settings.about.safety.chart.body'),
    action: { label: t('chart.notice.accept'), onPress: chart.acceptNotice },
  };
}
