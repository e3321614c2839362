import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Pills } from '../../components/molecules/Pills';
import { isActive } from '../../domain/mob';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { formatMobEvent } from '../../presentation/mob';

/** Chooses which point the arrow leads to, when there are several. The newest comes first. */
export function PointChoice({ followedId }: { followedId: string }) {
  const { t } = useTranslation();
  const { mob } = useApp().services;
  const activeEvents = useAppStore('mob', (state) => state.events).filter(isActive);
  if (activeEvents.length < 2) return null;
  const options = activeEvents
    .reverse()
    .map((event) => ({ value: event.id, label: formatMobEvent(event).point }));
  return (
    <ScrollView
      horizontal
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1, flexDirection: 'column' }}
    >
      <Pills
        label={t('mob.points')}
        options={options}
        value={followedId}
        onChange={mob.followPoint}
      />
    </ScrollView>
  );
}
