import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasured } from '../../hooks/useMeasured';
import { PaneContext, type PaneName } from '../../hooks/usePane';
import { FrameContext, makeStyles, useFrame } from '../../theme';
import { ScreenHeader } from './ScreenHeader';

interface PaneProps {
  name: PaneName | null;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Pane({ name, style, children }: PaneProps) {
  const frame = useFrame();
  const [size, onLayout] = useMeasured();
  return (
    <View onLayout={onLayout} style={style}>
      <PaneContext value={name}>
        <FrameContext value={name && size ? size : frame}>{children}</FrameContext>
      </PaneContext>
    </View>
  );
}

interface Props {
  title: string;
  side: ReactNode;
  main: ReactNode;
  /** Null puts the side pane above the main one, at its own height. */
  sideWidthPx: number | null;
}

/**
 * Two panes under one header, in which `useFrame` gives the pane's size. With either pane absent the
 * other is an ordinary screen. It stays mounted as the other comes and goes.
 */
export function SplitScreen({ title, side, main, sideWidthPx }: Props) {
  const styles = useStyles();
  const isSplit = Boolean(side && main);
  const sideStyle = sideWidthPx === null ? styles.above : [styles.beside, { width: sideWidthPx }];
  return (
    <View style={styles.fill}>
      {isSplit && <ScreenHeader title={title} />}
      <View style={[styles.fill, sideWidthPx !== null && styles.row]}>
        {side ? (
          <Pane name={isSplit ? 'side' : null} style={isSplit ? sideStyle : styles.fill}>
            {side}
          </Pane>
        ) : null}
        {main ? (
          <Pane name={isSplit ? 'main' : null} style={styles.fill}>
            {main}
          </Pane>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  above: { borderBottomWidth: 1, borderColor: colors.border },
  beside: { borderRightWidth: 1, borderColor: colors.border },
}));
