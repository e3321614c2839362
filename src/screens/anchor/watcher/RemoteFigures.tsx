import { View } from 'react-native';

import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../../../components/molecules/Reading';
import { batteryWorry } from '../../../domain/anchor/battery';
import { distanceM } from '../../../domain/geodesy';
import { silenceMs, type Lookout } from '../../../domain/relay/lookout';
import { batteryOf, distanceFromAnchorM, hasLiveFix } from '../../../domain/relay/message';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { positionText } from '../../../presentation/position';
import { showDistance, shown, UNKNOWN, type Shown } from '../../../presentation/quantities';
import { durationText } from '../../../presentation/time';
import { makeStyles, space, useFrame, useTheme } from '../../../theme';
import type { ColorRole } from '../../../theme/palettes';

/** What the boat last said, under how long ago it said it. */
export function RemoteFigures({ lookout, late }: { lookout: Lookout; late: boolean }) {
  const styles = useStyles();
  const { width, height } = useFrame();
  const isLandscapeTablet = useTheme().tablet && width > height;
  const { message } = lookout;
  const { pos } = message;
  const age = useAppStore('time', ({ monoMs }) => durationText(silenceMs(lookout, monoMs) / 1000));
  const distanceToBoat = useAppStore(
    'position',
    ({ fix }) => fix && pos && showDistance(distanceM(fix, pos)).text,
  );
  const battery = batteryOf(message);
  const textColor = late ? 'stale' : 'text';
  const noFix = !hasLiveFix(message);

  const renderReading = (
    name: 'distance' | 'radius' | 'battery',
    value: Shown,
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
    showDistance(distanceFromAnchorM(message)),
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
            digits={pos ? positionText(pos) : UNKNOWN}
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
        {renderReading('radius', showDistance(message.radius), textColor)}
        {renderReading(
          'battery',
          shown(battery?.pct, 0, '%'),
          batteryWorry(battery) > 0 ? 'warning' : textColor,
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
