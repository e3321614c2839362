import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import type { AnchorWatch } from '../../../domain/anchor/watch';
import { GOOD_ACCURACY_M } from '../../../domain/fix/fix';
import { bearingDeg } from '../../../domain/geodesy';
import { useAppStore } from '../../../hooks/useAppStore';
import { useBoatSwing } from '../../../hooks/useSwing';
import { useUnits } from '../../../hooks/useUnits';
import { formatDuration, formatElapsed } from '../../../presentation/time';
import { FigureRow } from '../FigureRow';

const ICONS = {
  idle: 'shield-off-outline',
  armed: 'shield-check-outline',
  alarm: 'alarm-light-outline',
  acknowledged: 'bell-sleep-outline',
} as const;

export function WatchFigures({ watch }: { watch: AnchorWatch }) {
  const { t } = useTranslation();
  const { formatDistance, formatTrueDirection } = useUnits();
  const { state, armedAt } = watch;
  const { position, isLive, distM, maxDistM } = useBoatSwing();
  const hasFix = useAppStore('position', ({ live }) => live);
  const accM = useAppStore('position', ({ fix }) => Math.ceil(fix?.accM ?? 0));
  const quietUntilMs = useAppStore('anchor', ({ checkpoint }) => checkpoint?.quietUntilMs ?? 0);
  const duration = useAppStore('time', ({ nowMs }) =>
    state === 'acknowledged'
      ? formatElapsed((quietUntilMs - nowMs) / 1000)
      : formatDuration(armedAt ? (nowMs - Date.parse(armedAt)) / 1000 : 0),
  );
  // Within the position's own error, the anchor could lie in any direction.
  const hasBearing = position !== null && (distM ?? 0) > (position.accM ?? 0);
  const figures = [
    ['distance', formatDistance(distM)],
    ['max', formatDistance(maxDistM)],
    ['bearing', formatTrueDirection(hasBearing ? bearingDeg(position, watch) : null)],
  ] as const;
  const accuracy = accM > 0 && t('anchor.status.accuracy', { accuracy: formatDistance(accM).text });

  return (
    <InstrumentCard
      testID="anchor-figures"
      title={t(`anchor.status.${state}`, { duration })}
      icon={ICONS[state]}
      note={hasFix ? accuracy : t('common.noFix')}
      warn={!hasFix || accM > GOOD_ACCURACY_M}
    >
      <FigureRow
        figures={figures.map(([name, value]) => ({
          testID: `anchor-${name}`,
          label: t(`anchor.figures.${name}`),
          value,
          color: isLive ? 'text' : 'stale',
        }))}
      />
    </InstrumentCard>
  );
}
