import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles, space, useFrame, useTheme } from '../../theme';

interface Props {
  /** What must be seen first. */
  top?: ReactNode;
  chart?: ReactNode;
  /** Shown only on a tablet, next to `children`. */
  tabletPanel?: ReactNode;
  children?: ReactNode;
}

/** Gives the chart the room that the rest leaves: under `top` in portrait, at the left in landscape. */
export function SwingLayout({ top, chart, tabletPanel, children }: Props) {
  const styles = useStyles();
  const { tablet } = useTheme();
  const { width, height } = useFrame();
  const isLandscape = width > height;
  const panel = tablet && tabletPanel;
  const hasColumns = Boolean(panel) && !isLandscape;

  return (
    <View style={styles.layout}>
      {isLandscape && chart ? <View style={styles.chartColumn}>{chart}</View> : null}
      <View style={styles.cardColumn}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {top ? <View style={styles.cards}>{top}</View> : null}
          {!isLandscape && chart ? <View style={styles.chartRow}>{chart}</View> : null}
          {children ? (
            <View style={[styles.cards, hasColumns && styles.columns, !chart && styles.grow]}>
              <View style={[styles.cards, hasColumns ? styles.fill : styles.grow]}>{children}</View>
              {panel ? <View style={hasColumns && styles.fill}>{panel}</View> : null}
            </View>
          ) : null}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  chartColumn: { flex: tablet ? 1.4 : 0.9, marginTop: space.sm, marginLeft: space.sm },
  chartRow: { flexGrow: 1, minHeight: 176 },
  cardColumn: { flex: 1, minWidth: 320 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.sm, paddingBottom: 0 },
  cards: { gap: space.sm },
  columns: { flexDirection: 'row' },
}));
