import { router } from 'expo-router';

import { distanceM } from '../../domain/geodesy';
import { causeOf, isLinkLost } from '../../domain/relay/lookout';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { showDistance } from '../../presentation/quantities';
import { StatusChip } from '../molecules/StatusChip';
import { CAUSE_ICONS } from './causeIcons';

const LOOKS = {
  idle: { icon: 'shield-off-outline', tone: 'warning' },
  armed: { icon: 'anchor', tone: 'good' },
  watching: { icon: 'binoculars', tone: 'good' },
  dragging: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  'no-fix': { icon: CAUSE_ICONS['no-fix'], tone: 'danger' },
  'link-lost': { icon: CAUSE_ICONS['link-lost'], tone: 'danger' },
} as const;

function useStatus(): keyof typeof LOOKS | null {
  const state = useAppStore('anchor', ({ watch }) => watch?.state);
  const cause = useAppStore('anchor', ({ watch }) => watch?.cause);
  const paired = useAppStore('pairing', ({ pairCode }) => pairCode !== null);
  const lookout = useAppStore('watcher', (watcher) => watcher.lookout);
  const lost = useAppStore('time', ({ monoMs }) => lookout && isLinkLost(lookout, monoMs));

  if (lost) return 'link-lost';
  if (lookout)
    return causeOf(lookout.message) ?? (lookout.message.state === 'idle' ? 'idle' : 'watching');
  if (state === 'armed') return state;
  return cause ?? (paired ? 'idle' : null);
}

/** How the watch stands, in either role. While all is well aboard it gives the distance. */
export function WatchChip() {
  const status = useStatus();
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const distance = useAppStore('position', ({ fix, live }) =>
    status === 'armed' && watch && fix && live
      ? ` ${showDistance(distanceM(watch, fix)).text}`
      : '',
  );
  if (!status) return null;

  const text = t(`anchor.chip.${status}`) + distance;
  return (
    <StatusChip
      {...LOOKS[status]}
      text={text}
      label={t('anchor.chip.label', { status: text })}
      onPress={() => router.navigate('/anchor')}
    />
  );
}
