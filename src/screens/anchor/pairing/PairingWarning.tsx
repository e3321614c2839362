import { Callout } from '../../../components/molecules/Callout';
import { useAppStore } from '../../../hooks/useAppStore';
import { isPaired } from '../../../store/pairingStore';
import { usePairingStatus } from './usePairingStatus';

/** Shown while a paired watcher would not receive this boat's alarm. */
export function PairingWarning() {
  const hasCode = useAppStore('pairing', isPaired);
  const { title, body, icon, tone } = usePairingStatus();
  const isLinkFaulty = tone === 'warning' || tone === 'danger';
  if (!hasCode || !isLinkFaulty) return null;
  return <Callout title={title} body={body} icon={icon} tone={tone} />;
}
