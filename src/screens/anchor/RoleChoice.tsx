import { Pills } from '../../components/molecules/Pills';
import { ROLES } from '../../domain/anchor/watch';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { isRoleInUse } from '../../services/anchor';

const ICONS = { boat: 'sail-boat', watcher: 'binoculars' } as const;

/** It gives its room to the chart once the phone is armed, paired or watching. */
export function RoleChoice() {
  const { anchor } = useApp().services;
  const role = useAppStore('anchor', (state) => state.role);
  const inUse = useAppStore('duties', isRoleInUse);
  if (inUse) return null;

  return (
    <Pills
      label={t('anchor.role.label')}
      options={ROLES.map((value) => ({ value, label: t(`anchor.role.${value}`), icon: ICONS[value] }))}
      value={role}
      onChange={anchor.setRole}
    />
  );
}
