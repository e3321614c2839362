import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { BEZEL_RADIUS, viewBoxOf } from './sphere';

/** A drawing that covers the whole compass and never moves. */
export const HousingLayer = ({ size, children }: { size: number; children: ReactNode }) => (
  <Svg style={StyleSheet.absoluteFill} width={size} height={size} viewBox={viewBoxOf(BEZEL_RADIUS)}>
    {children}
  </Svg>
);
