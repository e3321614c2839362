import { useAppStore } from '../../hooks/useAppStore';
import { BoatScreen } from './boat/BoatScreen';
import { WatcherScreen } from './watcher/WatcherScreen';

export function AnchorScreen() {
  const role = useAppStore('anchor', (anchor) => anchor.role);
  const isWatchingBoat = useAppStore('watcher', ({ link }) => link !== null);
  return role === 'boat' && !isWatchingBoat ? <BoatScreen /> : <WatcherScreen />;
}
