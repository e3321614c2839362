import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMobElapsed } from '../../hooks/useMobElapsed';
import { followedMob } from '../../store/mobStore';
import { StatusChip } from '../molecules/StatusChip';

export function MobChip() {
  const { t } = useTranslation();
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
