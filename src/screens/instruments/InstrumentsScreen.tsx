import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/organisms/Screen';
import { useMotion } from '../../hooks/useMotion';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { LocationNotice } from './LocationNotice';
import { TileGrid } from './TileGrid';

export function InstrumentsScreen() {
  const { t } = useTranslation();
  useMotion('digits');
  useScreenAwake('instruments');
  return (
    <Screen title={t('common.tabs.instruments')} layout="bleed">
      <TileGrid header={<LocationNotice />} />
    </Screen>
  );
}
