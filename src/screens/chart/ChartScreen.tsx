import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';

export function ChartScreen() {
  return <Screen title={t('common.tabs.chart')} />;
}
