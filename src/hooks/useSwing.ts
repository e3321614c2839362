import { useMemo } from 'react';

import { isPositionLive } from '../domain/anchor/boatPosition';
import type { TrailPoint } from '../domain/anchor/trail';
import type { WatchState } from '../domain/anchor/watch';
import type { SwingArea } from '../domain/anchor/zone';
import { distanceM, type LatLon } from '../domain/geodesy';
import { getReportedArea, hasLiveFix } from '../domain/relay/message';
import { isLate, type RemoteWatchState } from '../domain/relay/remoteWatch';
import { getExactRadiusM } from '../store/anchorStore';
import { useAppStore } from './useAppStore';

/** A boat at anchor, as either role shows it. */
export interface Swing {
  area: SwingArea | null;
  state: WatchState;
  trail: TrailPoint[];
  position: (LatLon & { accM: number | null }) | null;
  /** `position` is fresh. */
  isLive: boolean;
  distM: number | null;
  /** Never below `distM`. Null unless armed, and for a boat of version 1.0. */
  maxDistM: number | null;
}

function getDistances(area: SwingArea | null, position: LatLon | null, maxDistM?: number) {
  const distM = area && position && distanceM(area, position);
  return { distM, maxDistM: maxDistM === undefined ? null : Math.max(maxDistM, distM ?? 0) };
}

/** This boat's anchor point, radius and sector. Null until an anchor point is set. */
export function useSwingArea(): SwingArea | null {
  const lat = useAppStore('anchor', ({ watch }) => watch?.lat);
  const lon = useAppStore('anchor', ({ watch }) => watch?.lon);
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const sector = useAppStore('anchor', (anchor) => anchor.sector);
  return useMemo(
    () => (lat === undefined || lon === undefined ? null : { lat, lon, radiusM, sector }),
    [lat, lon, radiusM, sector],
  );
}

export function useBoatSwing(): Swing {
  const area = useSwingArea();
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const trail = useAppStore('anchor', (anchor) => anchor.trail);
  const position = useAppStore('anchor', (anchor) => anchor.boatPosition);
  const isLive = useAppStore(
    'time',
    ({ nowMs, monoMs }) => position !== null && isPositionLive(position, nowMs, monoMs),
  );
  const distances = getDistances(area, position, watch?.armedAt ? watch.maxDistM : undefined);
  return { area, state: watch?.state ?? 'idle', trail, position, isLive, ...distances };
}

export function useRemoteSwing(remoteWatch: RemoteWatchState): Swing {
  const { message } = remoteWatch;
  const trail = useAppStore('watcher', (watcher) => watcher.trail);
  const isMessageLate = useAppStore('time', ({ monoMs }) => isLate(remoteWatch, monoMs));
  const area = getReportedArea(message);
  return {
    area,
    // A stale 'armed' message uses the neutral 'idle' colour instead of green.
    state: isMessageLate && message.state === 'armed' ? 'idle' : message.state,
    trail,
    position: message.pos,
    isLive: !isMessageLate && hasLiveFix(message),
    ...getDistances(area, message.pos, message.maxDistM),
  };
}
