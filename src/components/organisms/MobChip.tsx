import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMobElapsed } from '../../hooks/useMobElapsed';
import { t } from '../../i18n';
import { followedMob } from '../../store/mobStore';
import { StatusChip } from '../molecules/StatusChip';

export function MobChip() {
  const { mob } = useApp().services;
  const elapsed = useMobElapsed(useAppStore('mob', followedMob));
  return (
    <StatusChip
      icon="lifebuoy"
      tone="danger"
      name={t('mob.short')}
      text={elapsed}
      label={t('mob.open', { elapsed })}
      onPress={mob.open}
    />
  );
}
