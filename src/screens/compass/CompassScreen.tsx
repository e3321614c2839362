import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';

export function CompassScreen() {
  return <Screen title={t('common.tabs.compass')} />;
}
