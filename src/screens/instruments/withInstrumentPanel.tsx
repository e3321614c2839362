import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitScreen } from '../../components/organisms/SplitScreen';
import { useMotion } from '../../hooks/useMotion';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { Tile } from './Tile';
import { WIDE_COLUMN_SPAN } from './tileLayout';
import { useShownTiles } from './tileRegistry';

/** The panel's share of the screen: of its width in landscape, and of its height in portrait. */
const PANEL_FRACTION = { width: 0.26, height: 0.14 };

function InstrumentPanel({ heightPx }: { heightPx: number | null }) {
  const styles = useStyles();
  const tiles = useShownTiles().filter((tile) => tile.isBesideChart);
  const isRow = heightPx !== null;
  useMotion('digits');
  return (
    <View style={[styles.panel, isRow ? [styles.row, { minHeight: heightPx }] : styles.fill]}>
      {tiles.map((tile) => (
        <Tile
          key={tile.id}
          definition={tile}
          testIDPrefix="chart-"
          style={isRow && tile.isWide ? styles.wideTile : styles.fill}
        />
      ))}
    </View>
  );
}

/** On a tablet, shows the main instruments beside `ChartScreen`, or above it in portrait. */
export const withInstrumentPanel = (ChartScreen: ComponentType) =>
  function ChartWithInstruments() {
    const { t } = useTranslation();
    const { tablet } = useTheme();
    const { width, height } = useFrame();
    const isLandscape = width > height;
    return (
      <SplitScreen
        title={t('common.tabs.chart')}
        side={
          tablet && (
            <InstrumentPanel heightPx={isLandscape ? null : height * PANEL_FRACTION.height} />
          )
        }
        main={<ChartScreen />}
        sideWidthPx={isLandscape ? Math.round(width * PANEL_FRACTION.width) : null}
      />
    );
  };

const useStyles = makeStyles(() => ({
  panel: { gap: space.sm, padding: space.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wideTile: { flex: WIDE_COLUMN_SPAN },
}));
