import { useTranslation } from 'react-i18next';

import { Pills } from '../../components/molecules/Pills';
import { isWatching, ROLES } from '../../domain/anchor/watch';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { hasWatcherJoined } from '../../store/pairingStore';

const ICONS = { boat: 'sail-boat', watcher: 'binoculars' } as const;

/** It gives its room to the chart once the phone is armed, has a watcher or is watching. */
export function RoleChoice() {
  const { t } = useTranslation();
  const { anchor } = useApp().services;
  const role = useAppStore('anchor', (state) => state.role);
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));
  const hasWatcher = useAppStore('pairing', hasWatcherJoined);
  const isWatchingBoat = useAppStore('watcher', ({ link }) => link !== null);
  if (isArmed || hasWatcher || isWatchingBoat) return null;

  return (
    <Pills
      label={t('anchor.role.label')}
      options={ROLES.map((value) => ({
        value,
        label: t(`anchor.role.${value}`),
        icon: ICONS[value],
      }))}
      value={role}
      onChange={anchor.setRole}
    />
  );
}
