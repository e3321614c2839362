import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  buildForecastColumns,
  insertForecastColumn,
  type PointForecast,
} from '../../../domain/weather/pointForecast';
import { useMeasured } from '../../../hooks/useMeasured';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useUnits } from '../../../hooks/useUnits';
import { useUtcOffsetMin } from '../../../hooks/useUtcOffsetMin';
import { FORECAST_ROWS, formatConditions } from '../../../presentation/weather';
import { makeStyles, space, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { ForecastTableColumn } from './ForecastTableColumn';
import { getCellSize, MAX_FONT_SCALE } from './tableMetrics';

/** The trend line's scale reaches at least this, so that light air does not look like a gale. */
const MIN_TREND_TOP_KN = 15;

interface Props {
  forecast: PointForecast;
  /** Another forecast is on its way, so a position that `forecast` lacks may yet be covered. */
  isLoading?: boolean;
  selectedMs?: number;
  /** Without it, the columns cannot be tapped. */
  onSelect?: (timeMs: number) => void;
}

function RowLabels() {
  const { t } = useTranslation();
  const styles = useStyles();
  const values = formatConditions(null, useUnits());
  return (
    <View aria-hidden style={styles.labels}>
      {FORECAST_ROWS.map((row) => (
        <View key={row} style={styles.label}>
          <AppText kind="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`${t(`weather.table.rows.${row}`)} ${row === 'from' ? '°' : ''}${values[row].unit}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Three-hourly columns that scroll sideways. The selected one is kept in view. */
export function ForecastTable({ forecast, isLoading, selectedMs, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const nowMs = useMinuteMs();
  // As each column's key, it renders the times again when the time zone changes.
  const utcOffsetMin = useUtcOffsetMin();
  const listRef = useRef<FlatList>(null);
  const scrollOffsetRef = useRef(0);
  const [listSize, onLayout] = useMeasured();
  const regularColumns = useMemo(() => buildForecastColumns(forecast, nowMs), [forecast, nowMs]);
  const columns = useMemo(
    () => insertForecastColumn(regularColumns, forecast, selectedMs ?? nowMs),
    [regularColumns, forecast, selectedMs, nowMs],
  );
  const columnWidth = getCellSize(theme).width;
  const selectedIndex = columns.findIndex(({ timeMs }) => timeMs === selectedMs);

  useEffect(() => {
    if (!listSize || selectedIndex < 0) return;
    const left = selectedIndex * columnWidth;
    const maxInset = listSize.width - columnWidth;
    const inset = left - scrollOffsetRef.current;
    if (inset >= 0 && inset <= maxInset) return;
    listRef.current?.scrollToOffset({
      offset: inset < 0 ? left : left - maxInset,
      animated: false,
    });
  }, [listSize, selectedIndex, columnWidth]);

  if (regularColumns.length === 0) {
    return (
      <AppText kind="small" color={isLoading ? 'text' : 'warning'} style={styles.empty}>
        {t(isLoading ? 'weather.loading' : 'weather.unavailable')}
      </AppText>
    );
  }

  const speedsKn = columns.map(({ conditions }) => conditions?.windKn ?? 0);
  // A phone in landscape has no height to spare for the trend line.
  const trendTopKn = theme.sideways ? null : Math.max(MIN_TREND_TOP_KN, ...speedsKn);
  return (
    <View style={styles.table}>
      <RowLabels />
      <FlatList
        ref={listRef}
        horizontal
        tabIndex={0}
        data={columns}
        initialNumToRender={7}
        windowSize={5}
        keyExtractor={({ timeMs }) => String(timeMs)}
        getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.x)}
        renderItem={({ item, index }) => (
          <ForecastTableColumn
            key={utcOffsetMin}
            column={item}
            previousWindKn={columns[index - 1]?.conditions?.windKn}
            nextWindKn={columns[index + 1]?.conditions?.windKn}
            trendTopKn={trendTopKn}
            isNow={item.timeMs === nowMs}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        )}
        style={styles.list}
      />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  table: { flexDirection: 'row' },
  list: { flex: 1 },
  labels: { justifyContent: 'flex-end', paddingRight: space.xs },
  label: { height: getCellSize(theme).height, justifyContent: 'center' },
  empty: { paddingVertical: space.sm },
}));
