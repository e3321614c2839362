import type { ComponentType } from 'react';

import { useActiveRoute } from '../../hooks/useGuidance';
import { AverageSpeedWidget } from '../../widgets/AverageSpeedWidget';
import { CogWidget } from '../../widgets/CogWidget';
import { GuidanceWidget } from '../../widgets/guidance/GuidanceWidget';
import { HeadingWidget } from '../../widgets/HeadingWidget';
import { HeelWidget } from '../../widgets/HeelWidget';
import type { InstrumentProps } from '../../widgets/instrumentProps';
import { LogWidget } from '../../widgets/LogWidget';
import { SogWidget } from '../../widgets/SogWidget';
import { TimeWidget } from '../../widgets/TimeWidget';
import { PositionTile } from './PositionTile';
import type { TileShape } from './tileLayout';
import type { UnitToggleProps } from './UnitToggle';

export interface TileDefinition extends TileShape {
  id: string;
  Widget: ComponentType<InstrumentProps>;
  /** The control that overlays the tile. */
  control?: {
    titleKey: `instruments.${'heading' | 'sog' | 'cog' | 'log' | 'average'}.title`;
    /** The setting that a long press changes. */
    setting?: UnitToggleProps['setting'];
    /** A tap offers to start a recording. */
    offersRecording?: boolean;
  };
  /** A tablet also shows the tile beside the chart. */
  isBesideChart?: boolean;
}

/** Every instrument, in reading order. */
const TILE_DEFINITIONS: TileDefinition[] = [
  { id: 'guidance', Widget: GuidanceWidget, isWide: true, heightWeight: 2 },
  { id: 'position', Widget: PositionTile, isWide: true, heightWeight: 2, isBesideChart: true },
  {
    id: 'heading',
    Widget: HeadingWidget,
    heightWeight: 5,
    control: { titleKey: 'instruments.heading.title', setting: 'headingRef' },
    isBesideChart: true,
  },
  {
    id: 'sog',
    Widget: SogWidget,
    heightWeight: 5,
    control: { titleKey: 'instruments.sog.title', setting: 'speedUnit' },
    isBesideChart: true,
  },
  {
    id: 'cog',
    Widget: CogWidget,
    heightWeight: 5,
    control: { titleKey: 'instruments.cog.title', setting: 'headingRef' },
    isBesideChart: true,
  },
  { id: 'heel', Widget: HeelWidget, heightWeight: 5 },
  // Guidance takes Position's row, so that the main readings stay in view.
  { id: 'lowerPosition', Widget: PositionTile, isWide: true, heightWeight: 2, isBesideChart: true },
  {
    id: 'log',
    Widget: LogWidget,
    heightWeight: 2,
    control: { titleKey: 'instruments.log.title', offersRecording: true },
  },
  {
    id: 'average',
    Widget: AverageSpeedWidget,
    heightWeight: 2,
    control: { titleKey: 'instruments.average.title', setting: 'speedUnit', offersRecording: true },
  },
  { id: 'time', Widget: TimeWidget, heightWeight: 0 },
];

/** The tiles to show now. A conditional tile has an entry in `isShownById`. */
export function useShownTiles(): TileDefinition[] {
  const isNavigating = useActiveRoute() !== null;
  const isShownById: Record<string, boolean> = {
    guidance: isNavigating,
    position: !isNavigating,
    lowerPosition: isNavigating,
  };
  return TILE_DEFINITIONS.filter(({ id }) => isShownById[id] ?? true);
}
