import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../../../components/molecules/Reading';
import { getLowBatteryLevel } from '../../../domain/anchor/battery';
import { distanceM } from '../../../domain/geodesy';
import { getMessageAgeMs, type RemoteWatchState } from '../../../domain/relay/remoteWatch';
import { getBoatBattery, getDistanceFromAnchorM, hasLiveFix } from '../../../domain/relay/message';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatPosition } from '../../../presentation/position';
import { formatValue, UNKNOWN, type FormattedValue } from '../../../presentation/quantities';
import { formatDuration } from '../../../presentation/time';
import { makeStyles, space, useFrame, useTheme } from '../../../theme';
import type { ColorRole } from '../../../theme/palettes';

/** What the boat last said, under how long ago it said it. */
export function RemoteFigures({
  remoteWatch,
  late,
}: {
  remoteWatch: RemoteWatchState;
  late: boolean;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const styles = useStyles();
  const { width, height } = useFrame();
  const isLandscapeTablet = useTheme().tablet && width > height;
  const { message } = remoteWatch;
  const { pos } = message;
  const age = useAppStore('time', ({ monoMs }) =>
    formatDuration(getMessageAgeMs(remoteWatch, monoMs) / 1000),
  );
  const distanceToBoat = useAppStore(
    'position',
    ({ fix }) => fix && pos && formatDistance(distanceM(fix, pos)).text,
  );
  const battery = getBoatBattery(message);
  const textColor = late ? 'stale' : 'text';
  const noFix = !hasLiveFix(message);

  const renderReading = (
    name: 'distance' | 'radius' | 'battery',
    value: FormattedValue,
    color: ColorRole,
  ) => (
    <View style={styles.figure}>
      <Reading
        digits={value.digits}
        unit={value.unit}
        label={t(`pairing.watching.${name}`)}
        color={color}
        chars={4}
        minHeight={40}
        testID={`remote-${name}`}
      />
    </View>
  );
  const distanceReading = renderReading(
    'distance',
    formatDistance(getDistanceFromAnchorM(message)),
    noFix ? 'stale' : textColor,
  );

  return (
    <InstrumentCard
      testID="remote-figures"
      title={t('pairing.watching.lastUpdate', { age })}
      icon="sail-boat"
      note={noFix ? t('common.noFix') : battery?.charging && t('pairing.watching.charging')}
      warn={noFix}
      lesser={
        <>
          <LesserReading
            label={t('pairing.watching.position')}
            digits={pos ? formatPosition(pos) : UNKNOWN}
          />
          {distanceToBoat ? (
            <LesserReading label={t('pairing.watching.fromHere')} digits={distanceToBoat} />
          ) : null}
        </>
      }
    >
      {isLandscapeTablet && <View style={[styles.row, styles.tall]}>{distanceReading}</View>}
      <View style={styles.row}>
        {!isLandscapeTablet && distanceReading}
        {renderReading('radius', formatDistance(message.radius), textColor)}
        {renderReading(
          'battery',
          formatValue(battery?.pct, 0, '%'),
          getLowBatteryLevel(battery) > 0 ? 'warning' : textColor,
        )}
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  tall: { flexGrow: 2 },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.sm, paddingVertical: 2 },
  figure: { flex: 1 },
}));
