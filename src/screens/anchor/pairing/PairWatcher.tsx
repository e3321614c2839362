import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { Button } from '../../../components/atoms/Button';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { isPaired } from '../../../store/pairingStore';
import { useTheme } from '../../../theme';
import { usePairingStatus } from './usePairingStatus';

/** For the dock of a phone in landscape, where a row would be out of view. */
export function PairWatcherButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Button grow icon="qrcode" label={t('pairing.pairWatcher')} onPress={onPress} />;
}

/** Whether a watcher is listening and, unless the dock has the button, the way to the code. */
export function PairWatcherRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { sideways } = useTheme();
  const hasCode = useAppStore('pairing', isPaired);
  const { title, icon, tone } = usePairingStatus();
  if (sideways && !hasCode) return null;

  const statusIcon = hasCode && <AppIcon name={icon} color={tone} />;
  return (
    <Group>
      {sideways ? (
        <GroupRow title={title} end={statusIcon} />
      ) : (
        <GroupRow
          icon="qrcode"
          title={t('pairing.pairWatcher')}
          hint={hasCode ? title : t('pairing.invitation')}
          end={statusIcon}
          onPress={onPress}
        />
      )}
    </Group>
  );
}
