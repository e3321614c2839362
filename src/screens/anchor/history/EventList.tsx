import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/atoms/AppIcon';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import {
  listNotableEvents,
  type Anchorage,
  type AnchorageEvent,
} from '../../../domain/anchor/anchorage';
import { useUnits } from '../../../hooks/useUnits';
import { formatDayTime } from '../../../presentation/dates';
import { formatDuration } from '../../../presentation/time';

const PAGE_SIZE = 20;

const ICONS: Record<AnchorageEvent['type'], IconName> = {
  area: 'radius-outline',
  alarm: 'bell-ring-outline',
  acknowledged: 'bell-sleep-outline',
  'gps-gap': 'crosshairs-off',
  'not-running': 'cellphone-off',
  'not-recorded': 'help-circle-outline',
};

/** The events of an anchorage, newest first. */
export function EventList({ anchorage }: { anchorage: Anchorage }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const events = listNotableEvents(anchorage).reverse();
  const armEvent = events.findLast(({ type }) => type === 'area');

  function describeEvent(event: AnchorageEvent): { title: string; hint?: string } {
    switch (event.type) {
      case 'area':
        return {
          title: t(event === armEvent ? 'anchorHistory.events.armed' : 'anchorHistory.events.area'),
          hint: t('alarm.radius', { radius: formatDistance(event.area.radiusM).text }),
        };
      case 'alarm':
        return {
          title: t('anchorHistory.events.alarm', { title: t(`alarm.title.${event.cause}`) }),
        };
      case 'acknowledged':
        return { title: t('anchorHistory.events.acknowledged') };
      default:
        return {
          title: t(`anchorHistory.events.${event.type}`),
          hint: formatDuration((event.endMs - event.wallMs) / 1000),
        };
    }
  }

  return (
    <Group title={t('anchorHistory.events.title')}>
      {events.slice(0, shownCount).map((event, index) => (
        <GroupRow
          key={events.length - index}
          icon={ICONS[event.type]}
          value={formatDayTime(event.wallMs)}
          {...describeEvent(event)}
        />
      ))}
      {events.length > shownCount && (
        <GroupRow
          title={t('anchorHistory.events.more')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Group>
  );
}
