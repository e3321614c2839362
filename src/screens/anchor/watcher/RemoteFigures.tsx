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
import { showDistance, shown, UNKNOWN } from '../../../presentation/quantities';
import { durationText } from '../../../presentation/time';
import { makeStyles, space } from '../../../theme';

/** What the boat last said, under how long ago it said it. */
export function RemoteFigures({ lookout, late }: { lookout: Lookout; late: boolean }) {
  const styles = useStyles();
  const { message } = lookout;
  const { pos } = message;
  const age = useAppStore('time', ({ monoMs }) => durationText(silenceMs(lookout, monoMs) / 1000));
  const away = useAppStore(
    'position',
    ({ fix }) => fix && pos && showDistance(distanceM(fix, pos)).text,
  );
  const battery = batteryOf(message);
  const ink = late ? 'stale' : 'text';
  const figures = [
    ['distance', showDistance(distanceFromAnchorM(message)), hasLiveFix(message) ? ink : 'stale'],
    ['radius', showDistance(message.radius), ink],
    [
      battery?.charging ? 'charging' : 'battery',
      shown(battery?.pct, 0, '%'),
      batteryWorry(battery) > 0 ? 'warning' : ink,
    ],
  ] as const;

  return (
    <InstrumentCard
      testID="remote-figures"
      title={t('pairing.watching.lastUpdate', { age })}
      icon="sail-boat"
      note={!hasLiveFix(message) && t('common.noFix')}
      warn
      style={styles.card}
      lesser={
        <>
          <LesserReading
            label={t('pairing.watching.position')}
            digits={pos ? positionText(pos) : UNKNOWN}
          />
          {away ? <LesserReading label={t('pairing.watching.fromHere')} digits={away} /> : null}
        </>
      }
    >
      <View style={styles.row}>
        {figures.map(([name, { digits, unit }, color]) => (
          <View key={name} style={styles.figure}>
            <Reading
              testID={`remote-${name}`}
              label={t(`pairing.watching.${name}`)}
              unit={unit}
              digits={digits}
              chars={4}
              minHeight={40}
              color={color}
            />
          </View>
        ))}
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  card: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: 2 },
  figure: { flex: 1 },
}));
