import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { useSmoothHeading } from '../../hooks/useSmoothHeading';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { COMPASS_COLORS } from '../../theme/compassColors';
import { CompassBall } from '../../widgets/compassBall/CompassBall';
import { HeelWidget } from '../../widgets/HeelWidget';
import { SteeringCaution } from './Cautions';
import { SteeringCard } from './SteeringCard';
import { TargetStrip } from './TargetStrip';
import { useBallSource } from './useBallSource';
import { useTargetMarkerDeg } from './useTargetMarkerDeg';

/** Of the screen's height, when it is upright. */
const CARDS_HEIGHT_FRACTION = 0.2;

/** The ball, as large as its container allows. */
function FittedBall() {
  const styles = useStyles();
  const { name } = useTheme();
  const [box, onLayout] = useMeasured();
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);
  const source = useBallSource();
  const { headingDeg, heelDeg } = useSmoothHeading('bow', headingRef, source);
  const hasHeel = useAppStore('attitude', (attitude) => attitude.heelDeg !== null);
  const targetDeg = useTargetMarkerDeg();
  return (
    <View onLayout={onLayout} style={styles.binnacle} testID="binnacle">
      {box && (
        <CompassBall
          size={Math.floor(Math.min(box.width, box.height))}
          headingDeg={source && headingDeg}
          heelDeg={hasHeel ? heelDeg : null}
          targetDeg={targetDeg}
          colors={COMPASS_COLORS[name]}
        />
      )}
    </View>
  );
}

export function SteeringMode({ footer }: { footer: ReactNode }) {
  const styles = useStyles();
  const { tablet } = useTheme();
  const { width, height } = useFrame();
  const isLandscape = width > height;
  const isStacked = isLandscape && tablet;
  return (
    <View style={[styles.mode, isLandscape && styles.row]}>
      <View style={styles.ball}>
        <FittedBall />
      </View>
      <View style={isLandscape ? styles.beside : styles.below}>
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.stack}>
          <View
            style={[
              styles.stack,
              !isStacked && styles.row,
              !isLandscape && { minHeight: height * CARDS_HEIGHT_FRACTION },
            ]}
          >
            <View style={isStacked ? styles.grow : styles.wider}>
              <SteeringCard />
            </View>
            <View style={isStacked ? styles.grow : styles.narrower}>
              <HeelWidget testIDPrefix="compass-" />
            </View>
          </View>
          <SteeringCaution />
          <TargetStrip />
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ sideways, tablet }) => ({
  mode: { flex: 1, gap: space.sm, padding: space.sm, paddingBottom: sideways ? space.sm : 0 },
  row: { flexDirection: 'row' },
  ball: { flex: 1 },
  binnacle: {
    position: 'absolute',
    inset: tablet ? space.sm : 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  beside: { flex: tablet ? 0.6 : 1.4, gap: space.sm },
  below: { maxHeight: '62%' },
  stack: { flexGrow: 1, gap: space.sm },
  grow: { flexGrow: 1 },
  wider: { flex: 3 },
  narrower: { flex: 2 },
}));
