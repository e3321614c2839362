import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles, space, useFrame } from '../../theme';

interface Props {
  /** What must be seen first. */
  top?: ReactNode;
  chart?: ReactNode;
  children?: ReactNode;
}

/** Gives the chart all the room that the rest leaves: above it when upright, beside it when wide. */
export function SwingLayout({ top, chart, children }: Props) {
  const styles = useStyles();
  const { width, height } = useFrame();
  const wide = width > height;

  return (
    <View style={styles.layout}>
      {wide && chart ? <View style={styles.beside}>{chart}</View> : null}
      <View style={styles.rest}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
          {top}
          {!wide && chart ? <View style={styles.above}>{chart}</View> : null}
          <View style={[styles.cards, (wide || !chart) && styles.alone]}>{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  beside: { flex: tablet ? 1.4 : 0.9, marginTop: space.sm, marginLeft: space.sm },
  rest: { flex: 1 },
  column: { flexGrow: 1, gap: space.sm, padding: space.sm, paddingBottom: 0 },
  above: { flexGrow: 1, minHeight: 176 },
  cards: { gap: space.sm },
  alone: { flexGrow: 1 },
}));
