import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';

export function PictureScreen() {
  return <Screen title={t('common.tabs.tracks')} />;
}
