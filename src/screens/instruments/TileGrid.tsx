import { memo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, space } from '../../theme';
import { AverageSpeedWidget } from '../../widgets/AverageSpeedWidget';
import { CogWidget } from '../../widgets/CogWidget';
import { HeadingWidget } from '../../widgets/HeadingWidget';
import { HeelWidget } from '../../widgets/HeelWidget';
import { LogWidget } from '../../widgets/LogWidget';
import { SogWidget } from '../../widgets/SogWidget';
import { TimeWidget } from '../../widgets/TimeWidget';
import { PositionTile } from './PositionTile';
import { TrackTileControl } from './TrackTileControl';
import { UnitHold, type UnitHoldProps } from './UnitHold';

type Tile = 'position' | 'heading' | 'sog' | 'cog' | 'heel' | 'log' | 'average' | 'time';

const TILES: Record<Tile, { Widget: ComponentType; changes?: UnitHoldProps['changes'] }> = {
  position: { Widget: PositionTile },
  heading: { Widget: HeadingWidget, changes: 'headingRef' },
  sog: { Widget: SogWidget, changes: 'speedUnit' },
  cog: { Widget: CogWidget, changes: 'headingRef' },
  heel: { Widget: HeelWidget },
  log: { Widget: LogWidget },
  average: { Widget: AverageSpeedWidget, changes: 'speedUnit' },
  time: { Widget: TimeWidget },
};

/** `share` is a row's part of the height that is left once every row has its least. */
type Rows = { share: number; tiles: Tile[] }[];

const UPRIGHT: Rows = [
  { share: 2, tiles: ['position'] },
  { share: 4, tiles: ['heading', 'sog'] },
  { share: 4, tiles: ['cog', 'heel'] },
  { share: 2, tiles: ['log', 'average'] },
  { share: 1, tiles: ['time'] },
];

const ABREAST: Rows = [
  { share: 2, tiles: ['position'] },
  { share: 4, tiles: ['heading', 'sog', 'cog', 'heel'] },
  { share: 2, tiles: ['log', 'average', 'time'] },
];

interface Props {
  wide: boolean;
  /** The last row stops short of the MOB button. */
  besideMob: boolean;
}

export const TileGrid = memo(function TileGrid({ wide, besideMob }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {(wide ? ABREAST : UPRIGHT).map(({ share, tiles }, i, rows) => (
        <View
          key={i}
          style={[
            styles.row,
            { flexGrow: share },
            besideMob && i === rows.length - 1 && styles.besideMob,
          ]}
        >
          {tiles.map((tile) => {
            const { Widget, changes } = TILES[tile];
            const title = t(`instruments.${tile}.title`);
            return (
              <View key={tile} style={styles.tile}>
                <Widget />
                {tile === 'log' || tile === 'average' ? (
                  <TrackTileControl title={title} changes={changes} />
                ) : (
                  changes && <UnitHold title={title} changes={changes} />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ mobZone }) => ({
  grid: { flexGrow: 1, gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1 },
  besideMob: { minHeight: mobZone.height - 2 * space.sm, marginRight: mobZone.width - space.sm },
}));
