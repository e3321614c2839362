import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { bearingDeg, distanceM } from '../../domain/geodesy';
import { createLeg } from '../../domain/navigation/leg';
import type { RoutePoint } from '../../domain/navigation/route';
import { reorderPoint } from '../../domain/navigation/routeEdits';
import { useUnits } from '../../hooks/useUnits';
import { formatPointName } from '../../presentation/navigation';
import { makeStyles, space } from '../../theme';
import type { RouteEditor } from './useRouteEditor';

const DRAG_DELAY_MS = 250;

interface Row {
  /** Stays with the point when the order changes. */
  key: string;
  index: number;
  point: RoutePoint;
  previous: RoutePoint | undefined;
}

function createRows(points: RoutePoint[]): Row[] {
  const countsByPosition = new Map<string, number>();
  return points.map((point, index) => {
    const position = `${point.lat},${point.lon}`;
    const count = (countsByPosition.get(position) ?? 0) + 1;
    countsByPosition.set(position, count);
    return { key: `${position}#${count}`, index, point, previous: points[index - 1] };
  });
}

/** A point's number and name, with the course and distance of the leg that leads to it. */
function LegText({ row: { index, point, previous } }: { row: Row }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatTrueDirection } = useUnits();
  const leg = createLeg(previous, point);
  const course = formatTrueDirection(leg && bearingDeg(leg.from, leg.to)).text;
  return (
    <>
      <AppText kind="digits" color="secondary" style={styles.number}>
        {index + 1}
      </AppText>
      <View style={styles.text}>
        <AppText style={styles.name}>{formatPointName(point, index)}</AppText>
        <AppText kind="small" color="secondary">
          {previous
            ? `${course} · ${formatDistance(distanceM(previous, point)).text}`
            : t('routes.start')}
        </AppText>
      </View>
    </>
  );
}

interface Props {
  points: RoutePoint[];
  editor: RouteEditor;
  header: ReactElement;
  footer: ReactElement | null;
}

/** While the route is edited, a tap selects a row and a long press drags it. */
export function LegList({ points, editor, header, footer }: Props) {
  const styles = useStyles();
  const rows = useMemo(() => createRows(points), [points]);

  const renderRow = ({ item, drag, isActive }: RenderItemParams<Row>) =>
    editor.isEditing ? (
      <AppPressable
        testID="route-leg"
        onPress={() => editor.selectPoint(item.index)}
        onLongPress={drag}
        delayLongPress={DRAG_DELAY_MS}
        style={[styles.row, isActive && styles.dragged]}
      >
        <LegText row={item} />
        <AppIcon name="drag-horizontal-variant" color="secondary" />
      </AppPressable>
    ) : (
      <View testID="route-leg" style={styles.row}>
        <LegText row={item} />
      </View>
    );

  return (
    <DraggableFlatList
      tabIndex={0}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      onDragEnd={({ from, to }) =>
        from !== to && editor.changePoints(reorderPoint(points, from, to))
      }
      activationDistance={space.md}
      windowSize={7}
      containerStyle={styles.list}
      style={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  list: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dragged: { backgroundColor: colors.inset },
  number: { minWidth: 20 * scale },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
