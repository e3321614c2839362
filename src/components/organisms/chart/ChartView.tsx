import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasured } from '../../../hooks/useMeasured';
import { space } from '../../../theme';
import { OfflineBadge } from './OfflineBadge';
import { SizedChart, type ChartProps } from './SizedChart';
import { useChartPalette } from './useChartPalette';

interface Props extends ChartProps {
  /** False for a picture, or for a screen that places the badge itself. */
  offlineBadge?: boolean;
  children?: ReactNode;
}

/**
 * A chart that fills its parent, with its children over it. While the engine loads, and where there
 * is none, it draws the overlays on a plotting sheet.
 */
export function ChartView({ offlineBadge = true, children, ...chart }: Props) {
  const [size, onLayout] = useMeasured();
  const { blank } = useChartPalette();
  return (
    <View
      collapsable={false}
      onLayout={onLayout}
      style={[styles.chart, { backgroundColor: blank }]}
    >
      {size && <SizedChart {...chart} size={size} />}
      {offlineBadge && (
        <View style={styles.badge}>
          <OfflineBadge />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  badge: { position: 'absolute', top: space.sm, left: space.sm, pointerEvents: 'none' },
});
