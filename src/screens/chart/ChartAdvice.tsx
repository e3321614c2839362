import { memo } from 'react';

import { Callout } from '../../components/molecules/Callout';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { t } from '../../i18n';

/** On first use, what the chart is not. After that, why the boat is missing, if she is. */
export const ChartAdvice = memo(function ChartAdvice() {
  const { chart } = useApp().services;
  const noticeRead = useAppStore('chart', (state) => state.noticeRead);
  const remedy = useLocationRemedy();
  if (noticeRead) return remedy && <Callout {...remedy} icon="map-marker-off-outline" />;
  return (
    <Callout
      title={t('settings.about.safety.chart.title')}
      body={t('settings.about.safety.chart.body')}
      action={{ label: t('chart.notice.accept'), onPress: chart.acceptNotice }}
    />
  );
});
