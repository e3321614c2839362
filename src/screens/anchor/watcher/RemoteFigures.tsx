import { View } from 'react-native';

import { Words } from '../../../components/atoms/Words';
import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { LesserReading, Reading } from '../../../components/molecules/Reading';
import { batteryWorry } from '../../../domain/anchor/battery';
import { STALE_AFTER_MS } from '../../../domain/fix/fix';
import { distanceM } from '../../../domain/geodesy';
import {
  distanceFromAnchorM,
  isLate,
  silenceMs,
  type Lookout,
} from '../../../domain/relay/lookout';
import { batteryOf, type BoatMessage } from '../../../domain/relay/wire';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { positionText } from '../../../presentation/position';
import { showDistance, shown, UNKNOWN } from '../../../presentation/quantities';
import { durationText } from '../../../presentation/time';
import { makeStyles, space } from '../../../theme';

const hasLiveFix = ({ pos, fixAgeS = 0 }: BoatMessage) =>
  pos !== null && fixAgeS * 1000 <= STALE_AFTER_MS;

function LastUpdate({ lookout, late }: { lookout: Lookout; late: boolean }) {
  const styles = useStyles();
  const age = useAppStore('time', ({ monoMs }) => durationText(silenceMs(lookout, monoMs) / 1000));
  const battery = batteryOf(lookout.message);
  return (
    <InstrumentCard
      title={t('pairing.watching.lastUpdate')}
      icon="access-point"
      style={styles.half}
      lesser={
        <LesserReading
          label={t(battery?.charging ? 'pairing.watching.charging' : 'pairing.watching.battery')}
          digits={battery ? `${Math.floor(battery.pct)}%` : UNKNOWN}
          color={batteryWorry(battery) > 0 ? 'warning' : 'secondary'}
          testID="remote-battery"
        />
      }
    >
      <Reading
        label={t('pairing.watching.age')}
        digits={age}
        chars={4}
        minHeight={40}
        color={late ? 'warning' : 'text'}
        testID="remote-age"
      />
    </InstrumentCard>
  );
}

/** How far the boat lies from its anchor, and how fresh that news is. */
export function RemoteFigures({ lookout }: { lookout: Lookout }) {
  const styles = useStyles();
  const { message } = lookout;
  const late = useAppStore('time', ({ monoMs }) => isLate(lookout, monoMs));
  const { digits, unit } = showDistance(distanceFromAnchorM(message));
  return (
    <View style={styles.row}>
      <InstrumentCard
        title={t('pairing.watching.distance')}
        icon="anchor"
        note={!hasLiveFix(message) && t('common.noFix')}
        warn
        style={styles.half}
        lesser={
          <LesserReading
            label={t('pairing.watching.radius')}
            digits={shown(message.radius, 0, 'm').text}
          />
        }
      >
        <Reading
          label={t('pairing.watching.fromAnchor')}
          unit={unit}
          digits={digits}
          chars={4}
          minHeight={40}
          color={hasLiveFix(message) && !late ? 'text' : 'stale'}
          testID="remote-distance"
        />
      </InstrumentCard>
      <LastUpdate lookout={lookout} late={late} />
    </View>
  );
}

/** Where the boat is, and how far from this phone if that knows its own place. */
export function RemotePosition({ message }: { message: BoatMessage }) {
  const styles = useStyles();
  const { pos, fixAgeS = 0 } = message;
  const away = useAppStore(
    'position',
    ({ fix }) => fix && pos && showDistance(distanceM(fix, pos)).text,
  );
  return (
    <InstrumentCard
      title={t('pairing.watching.position')}
      icon="sail-boat"
      note={
        pos && !hasLiveFix(message) && t('pairing.watching.fixAge', { age: durationText(fixAgeS) })
      }
      warn
      style={styles.whole}
      lesser={away && <LesserReading label={t('pairing.watching.fromHere')} digits={away} />}
    >
      <Words kind="digits" style={styles.position}>
        {pos ? positionText(pos) : UNKNOWN}
      </Words>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', gap: space.sm },
  half: { flexBasis: 0 },
  whole: { flexGrow: 0 },
  position: { paddingVertical: space.xs, textAlign: 'right' },
}));
