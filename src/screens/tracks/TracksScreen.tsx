import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';

export function TracksScreen() {
  return <Screen title={t('common.tabs.tracks')} />;
}
