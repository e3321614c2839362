import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { LesserReading } from '../../../components/molecules/Reading';
import { getLowBatteryLevel } from '../../../domain/anchor/battery';
import { distanceM, type LatLon } from '../../../domain/geodesy';
import { getBoatBattery, hasLiveFix } from '../../../domain/relay/message';
import { getMessageAgeMs, isLate, type RemoteWatchState } from '../../../domain/relay/remoteWatch';
import { useAppStore } from '../../../hooks/useAppStore';
import type { Swing } from '../../../hooks/useSwing';
import { useUnits } from '../../../hooks/useUnits';
import { formatPosition } from '../../../presentation/position';
import { formatValue } from '../../../presentation/quantities';
import { formatDuration } from '../../../presentation/time';
import { FigureRow } from '../FigureRow';

/** The boat's last message, under its age. */
export function RemoteFigures({
  remoteWatch,
  swing,
}: {
  remoteWatch: RemoteWatchState;
  swing: Swing;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const { message } = remoteWatch;
  const age = useAppStore('time', ({ monoMs }) =>
    formatDuration(getMessageAgeMs(remoteWatch, monoMs) / 1000),
  );
  const color = useAppStore('time', ({ monoMs }) =>
    isLate(remoteWatch, monoMs) ? 'stale' : 'text',
  );
  const battery = getBoatBattery(message);
  const hasFix = hasLiveFix(message);

  return (
    <InstrumentCard
      testID="remote-figures"
      title={t('pairing.watching.lastUpdate', { age })}
      icon="sail-boat"
      note={hasFix ? battery?.charging && t('pairing.watching.charging') : t('common.noFix')}
      warn={!hasFix}
    >
      <FigureRow
        figures={[
          {
            testID: 'remote-distance',
            label: t('pairing.watching.distance'),
            value: formatDistance(swing.distM),
            color: swing.isLive ? 'text' : 'stale',
          },
          {
            testID: 'remote-radius',
            label: t('pairing.watching.radius'),
            value: formatDistance(message.radius),
            color,
          },
          {
            testID: 'remote-battery',
            label: t('pairing.watching.battery'),
            value: formatValue(battery?.pct, 0, '%'),
            color: getLowBatteryLevel(battery) > 0 ? 'warning' : color,
          },
        ]}
      />
    </InstrumentCard>
  );
}

/** The boat's position, its greatest distance from the anchor, and its distance from this phone. */
export function RemoteDetails({ swing, position }: { swing: Swing; position: LatLon }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const hasOwnFix = useAppStore('position', ({ live }) => live);
  const distance = useAppStore(
    'position',
    ({ fix }) => fix && formatDistance(distanceM(fix, position)).text,
  );
  const isDistanceCurrent = hasOwnFix && swing.isLive;

  return (
    <InstrumentCard
      testID="remote-details"
      title={t(swing.isLive ? 'pairing.watching.position' : 'pairing.watching.lastKnown')}
      icon="map-marker-outline"
      note={distance && !hasOwnFix && t('pairing.watching.noOwnFix')}
      warn
    >
      <LesserReading label={t('pairing.watching.coordinates')} digits={formatPosition(position)} />
      {swing.maxDistM !== null && (
        <LesserReading
          testID="remote-max"
          label={t('anchor.figures.max')}
          digits={formatDistance(swing.maxDistM).text}
        />
      )}
      {distance ? (
        <LesserReading
          testID="remote-from-here"
          label={t('pairing.watching.fromHere')}
          digits={isDistanceCurrent ? distance : t('pairing.watching.stale', { distance })}
          color={isDistanceCurrent ? 'secondary' : 'warning'}
        />
      ) : null}
    </InstrumentCard>
  );
}
