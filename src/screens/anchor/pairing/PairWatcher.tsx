import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { GroupRow } from '../../../components/molecules/GroupRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { PairSheet } from './PairSheet';
import { usePairingStatus } from './usePairingStatus';

/** A row for a `Group`: whether a watcher is listening, and the way to the code. */
export function PairWatcher() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const paired = useAppStore('pairing', ({ pairCode }) => pairCode !== null);
  const { title, icon, tone } = usePairingStatus();
  return (
    <>
      <GroupRow
        icon="qrcode"
        title={t('pairing.pairWatcher')}
        hint={paired ? title : t('pairing.invitation')}
        end={paired && <AppIcon name={icon} color={tone} />}
        onPress={() => setOpen(true)}
      />
      {open && <PairSheet onClose={() => setOpen(false)} />}
    </>
  );
}
