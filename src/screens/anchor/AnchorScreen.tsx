import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';
import { BoatActions } from './boat/BoatActions';
import { BoatPanel } from './boat/BoatPanel';

export function AnchorScreen() {
  return (
    <Screen title={t('common.tabs.anchor')} dock={<BoatActions />}>
      <BoatPanel />
    </Screen>
  );
}
