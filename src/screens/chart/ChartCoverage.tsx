import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

import type { Rect } from '../../domain/chart/uncoveredPoint';
import { useApp } from '../../hooks/useApp';
import { useMeasured } from '../../hooks/useMeasured';

interface Coverage {
  rootRef: RefObject<View | null>;
  setCoveredRects(id: string, rects: Rect[]): void;
}

const CoverageContext = createContext<Coverage | null>(null);

/** Fills the chart, and tells the chart service what is covered, so that the boat stays clear of it. */
export function ChartCoverageRoot(props: ViewProps) {
  const { chart } = useApp().services;
  const rootRef = useRef<View>(null);
  const [size, onLayout] = useMeasured();
  const [rectsById, setRectsById] = useState<Record<string, Rect[]>>({});
  const coverage = useMemo(
    (): Coverage => ({
      rootRef,
      setCoveredRects: (id, rects) =>
        setRectsById((previous) =>
          JSON.stringify(previous[id]) === JSON.stringify(rects)
            ? previous
            : { ...previous, [id]: rects },
        ),
    }),
    [],
  );

  useEffect(() => {
    if (size) chart.setLayout({ ...size, coveredRects: Object.values(rectsById).flat() });
  }, [chart, size, rectsById]);

  return (
    <CoverageContext value={coverage}>
      <View {...props} ref={rootRef} collapsable={false} onLayout={onLayout} />
    </CoverageContext>
  );
}

interface MeasuredViewProps extends ViewProps {
  getCoveredRects(frame: Rect): Rect[];
}

function MeasuredView({ getCoveredRects, ...props }: MeasuredViewProps) {
  const coverage = useContext(CoverageContext);
  const id = useId();
  const viewRef = useRef<View>(null);

  const measureFrame = useCallback(() => {
    if (!coverage?.rootRef.current) return;
    viewRef.current?.measureLayout(coverage.rootRef.current, (left, top, width, height) => {
      const frame = { left, top, right: left + width, bottom: top + height };
      coverage.setCoveredRects(id, width > 0 ? getCoveredRects(frame) : []);
    });
  }, [coverage, id, getCoveredRects]);

  // After every render too, since `onLayout` does not fire when only an ancestor moves.
  useEffect(measureFrame);
  useEffect(() => () => coverage?.setCoveredRects(id, []), [coverage, id]);

  return <View {...props} ref={viewRef} collapsable={false} onLayout={measureFrame} />;
}

const getOwnRect = (frame: Rect): Rect[] => [frame];

const getRectsAboveAndBelow = (frame: Rect): Rect[] => [
  { ...frame, top: -Infinity, bottom: frame.top },
  { ...frame, top: frame.bottom, bottom: Infinity },
];

/** Wraps anything that floats over the chart outside the column of panels. */
export const ChartCover = (props: ViewProps) => (
  <MeasuredView {...props} getCoveredRects={getOwnRect} />
);

/** The flexible space in a column of panels. All that is above or below it counts as covered. */
export const ChartPanelGap = (props: ViewProps) => (
  <MeasuredView {...props} getCoveredRects={getRectsAboveAndBelow} />
);
