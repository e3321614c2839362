import { router } from 'expo-router';
import { View } from 'react-native';

import { LoggingErrorBoundary } from '../../components/LoggingErrorBoundary';
import { FullScreenOverlay } from '../../components/organisms/FullScreenOverlay';
import type { AnchorAlarm } from '../../domain/alert';
import type { RemoteWatchState } from '../../domain/relay/remoteWatch';
import { useAppStore } from '../../hooks/useAppStore';
import { useBoatSwing, useRemoteSwing, type Swing } from '../../hooks/useSwing';
import { getAlarmText } from '../../services/alarm/alarmText';
import { isAnchorAlarm } from '../../services/alarm/alertTable';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { AcknowledgeControls } from './AcknowledgeControls';
import { AlarmDistance, AlarmFigures } from './AlarmFigures';
import { AlarmMessage } from './AlarmMessage';
import { PulsingBorder } from './PulsingBorder';
import { SwingPlot } from './SwingPlot';
import { useAlarmColors } from './useAlarmColors';

interface ContentProps {
  alarm: AnchorAlarm;
  swing: Swing;
  /** When the boat's alarm began, in wall time. */
  startedAtMs: number | null;
}

/** The distance and the actions never scroll. The plot takes the room that the text leaves. */
function AlarmContent({ alarm, swing, startedAtMs }: ContentProps) {
  const styles = useStyles();
  const { width, height } = useFrame();
  const plot = (
    <LoggingErrorBoundary viewName="SwingPlot" fallback={null}>
      <SwingPlot swing={swing} />
    </LoggingErrorBoundary>
  );
  const distance = <AlarmDistance alarm={alarm} radiusM={swing.area?.radiusM} />;
  const figures = <AlarmFigures swing={swing} startedAtMs={startedAtMs} />;
  const actions = (
    <AcknowledgeControls alarm={alarm} onSilenced={() => router.navigate('/anchor')} />
  );

  if (width > height) {
    return (
      <View style={styles.columns}>
        <View style={styles.plotColumn}>
          {plot}
          {figures}
        </View>
        <View style={styles.textColumn}>
          <AlarmMessage alarm={alarm} />
          {distance}
          {actions}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.rows}>
      <AlarmMessage alarm={alarm} />
      {distance}
      {plot}
      {actions}
      <View style={styles.besideMob}>{figures}</View>
    </View>
  );
}

function BoatAlarm({ alarm }: { alarm: AnchorAlarm }) {
  const startedAtMs = useAppStore('anchor', (anchor) => anchor.alarmStartedAtMs);
  return <AlarmContent alarm={alarm} swing={useBoatSwing()} startedAtMs={startedAtMs} />;
}

function RemoteAlarm({ alarm, watch }: { alarm: AnchorAlarm; watch: RemoteWatchState }) {
  const { alarmStartedAtMs } = watch;
  const startedAtMs = useAppStore('time', ({ nowMs, monoMs }) =>
    alarm.kind === 'link-lost' || alarmStartedAtMs === undefined
      ? null
      : nowMs - (monoMs - alarmStartedAtMs),
  );
  return <AlarmContent alarm={alarm} swing={useRemoteSwing(watch)} startedAtMs={startedAtMs} />;
}

/** Covers every tab for as long as an alarm rings. */
export function AlarmScreen() {
  const isRedTheme = useTheme().name === 'red';
  const { background } = useAlarmColors();
  const alarm = useAppStore('alarm', ({ activeAlerts }) => activeAlerts.find(isAnchorAlarm));
  const remoteWatch = useAppStore('watcher', (watcher) => alarm && watcher.remoteWatch);
  if (!alarm) return null;

  return (
    <FullScreenOverlay label={getAlarmText(alarm).title} ground={background}>
      {isRedTheme && <PulsingBorder />}
      {remoteWatch ? (
        <RemoteAlarm alarm={alarm} watch={remoteWatch} />
      ) : (
        <BoatAlarm alarm={alarm} />
      )}
    </FullScreenOverlay>
  );
}

const useStyles = makeStyles(({ mobZone, tabBarHeight, tablet }) => {
  const gap = tablet ? space.xl : space.sm;
  const padding = tablet ? space.xxl : space.md;
  return {
    rows: { flex: 1, gap, padding, paddingBottom: 0 },
    besideMob: {
      minHeight: tabBarHeight + mobZone.height - gap - space.lg,
      justifyContent: 'center',
      marginRight: mobZone.width - padding,
      paddingBottom: padding,
    },
    columns: { flex: 1, flexDirection: 'row', gap: padding, padding, paddingRight: mobZone.width },
    plotColumn: { flex: tablet ? 3 : 2, gap },
    textColumn: { flex: 3, justifyContent: tablet ? 'space-evenly' : 'space-between', gap },
  };
});
