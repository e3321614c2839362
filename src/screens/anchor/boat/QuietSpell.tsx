import { Callout } from '../../../components/molecules/Callout';
import { CAUSE_ICONS } from '../../../components/organisms/causeIcons';
import type { WatchCause } from '../../../domain/anchor/watch';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { elapsedText } from '../../../presentation/time';

/** What was acknowledged, and how long the quiet will last. */
export function QuietSpell({ cause }: { cause: WatchCause }) {
  const untilMs = useAppStore('anchor', ({ checkpoint }) => checkpoint?.quietUntilMs ?? 0);
  const time = useAppStore('time', ({ nowMs }) => elapsedText((untilMs - nowMs) / 1000));
  return (
    <Callout
      tone="danger"
      icon={CAUSE_ICONS[cause]}
      title={t(`alarm.title.${cause}`)}
      body={t(`anchor.quiet.${cause}`, { time })}
    />
  );
}
