import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';

export function AnchorScreen() {
  return <Screen title={t('common.tabs.anchor')} />;
}
