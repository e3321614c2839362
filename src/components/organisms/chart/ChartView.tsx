import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasured } from '../../../hooks/useMeasured';
import { SizedChart, type ChartProps } from './SizedChart';
import { useChartPalette } from './useChartPalette';

/**
 * A chart that fills its parent, with its children over it. While the engine loads, and where there
 * is none, it draws the overlays on a plotting sheet.
 */
export function ChartView({ children, ...chart }: ChartProps & { children?: ReactNode }) {
  const [size, onLayout] = useMeasured();
  const { blank } = useChartPalette();
  return (
    <View
      collapsable={false}
      onLayout={onLayout}
      style={[styles.chart, { backgroundColor: blank }]}
    >
      {size && <SizedChart {...chart} size={size} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, overflow: 'hidden' } });
