import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, space, useFrame, useTheme } from '../../theme';
import { Tile } from './Tile';
import { getRowWeight, getTileRows } from './tileLayout';
import { useShownTiles, type TileDefinition } from './tileRegistry';

function TileRow({ tiles, style }: { tiles: TileDefinition[]; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { flexGrow: getRowWeight(tiles) }, style]}>
      {tiles.map((tile) => (
        <Tile key={tile.id} definition={tile} style={styles.tile} />
      ))}
    </View>
  );
}

/**
 * Fills its area with the registered tiles, under `header`, and scrolls if they need more. The last
 * row stays beside the MOB button, so that nothing scrolls under it. Sideways, MOB has a gutter.
 */
export function TileGrid({ header }: { header: ReactNode }) {
  const styles = useStyles();
  const { sideways } = useTheme();
  const frame = useFrame();
  const [area, onLayout] = useMeasured();
  const rows = getTileRows(useShownTiles(), area ?? frame);
  const scrollingRows = sideways ? rows : rows.slice(0, -1);
  const fixedRow = rows[scrollingRows.length];
  const scrollingWeight = scrollingRows.reduce((sum, row) => sum + getRowWeight(row), 0);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ flexGrow: scrollingWeight }}
        contentContainerStyle={styles.rows}
      >
        {header}
        {scrollingRows.map((row) => (
          <TileRow key={row[0]?.id} tiles={row} />
        ))}
      </ScrollView>
      {fixedRow && <TileRow tiles={fixedRow} style={styles.besideMob} />}
    </View>
  );
}

const useStyles = makeStyles(({ mobZone, sideways, target }) => {
  const gap = sideways ? space.xs : space.sm;
  return {
    grid: { flex: 1, marginRight: sideways ? mobZone.width - gap : 0 },
    rows: { flexGrow: 1, gap, padding: gap, paddingBottom: sideways ? gap : 0 },
    row: { minHeight: target, flexDirection: 'row', gap },
    tile: { flex: 1 },
    besideMob: { minHeight: mobZone.height - 2 * gap, margin: gap, marginRight: mobZone.width },
  };
});
