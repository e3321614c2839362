import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useElapsed } from '../../hooks/useElapsed';
import { t } from '../../i18n';
import { followedMob } from '../../store/mobStore';
import { StatusChip } from '../molecules/StatusChip';

export function MobChip() {
  const { mob } = useApp().services;
  const elapsed = useElapsed(useAppStore('mob', (state) => followedMob(state)?.at));
  return (
    <StatusChip
      icon="lifebuoy"
      tone="danger"
      text={`${t('mob.short')} ${elapsed}`}
      label={t('mob.open', { elapsed })}
      onPress={mob.open}
    />
  );
}
