import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroundTackle } from '../../../domain/anchor/radius';
import { isWatching } from '../../../domain/anchor/watch';
import { leavesBoatOutside, type SwingArea } from '../../../domain/anchor/zone';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { getSwingArea } from '../../../store/anchorStore';

export interface AreaChange extends Partial<SwingArea> {
  /** What a suggested `radiusM` was worked out from. */
  tackle?: GroundTackle;
}

/** The one way in which the screen changes the anchor point, the radius and the sector. */
export function useAreaEditor() {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const { anchor, notify } = services;
  // Adjust and Undo last until the next drop, Arm or Disarm.
  const watchKey = useAppStore('anchor', ({ watch }) => watch && `${watch.id} ${watch.armedAt}`);
  const [adjustedWatchKey, setAdjustedWatchKey] = useState<string | null>(null);
  const [lastChange, setLastChange] = useState<{ watchKey: string | null; undo(): void } | null>(
    null,
  );
  const [pendingChange, setPendingChange] = useState<AreaChange | null>(null);

  /** Call it before a change. It returns the action for that change's toast. */
  function createUndoAction() {
    const restoreArea = anchor.createUndo();
    function run(): void {
      setLastChange(null);
      if (!restoreArea()) notify({ text: t('anchor.undoExpired') });
    }
    return { label: t('common.undo'), run };
  }

  function applyChange({ lat, lon, radiusM, tackle, sector }: AreaChange): void {
    if (lat !== undefined && lon !== undefined) anchor.placeAnchor({ lat, lon });
    if (radiusM !== undefined) anchor.setRadius(radiusM, tackle);
    if (sector !== undefined) anchor.setSector(sector);
  }

  function applyWithUndo(change: AreaChange): void {
    const action = createUndoAction();
    applyChange(change);
    setLastChange({ watchKey, undo: action.run });
    notify({ text: t(change.lat === undefined ? 'anchor.changed' : 'anchor.move.done'), action });
  }

  /** While armed, it asks first if `change` would ring the alarm, or if `alwaysAsk` is set. */
  function requestChange(change: AreaChange, { alwaysAsk = false } = {}): void {
    const state = stores.anchor.getState();
    const area = getSwingArea(state);
    if (!area || !isWatching(state.watch)) return applyChange(change);
    const boat = state.boatPosition;
    if (alwaysAsk || (boat && leavesBoatOutside(area, { ...area, ...change }, boat))) {
      return setPendingChange(change);
    }
    if (change.lat !== undefined) return applyWithUndo(change);
    applyChange(change);
    setLastChange(null);
  }

  return {
    isAdjusting: watchKey !== null && adjustedWatchKey === watchKey,
    setAdjusting: (isAdjusting: boolean) => setAdjustedWatchKey(isAdjusting ? watchKey : null),
    requestChange,
    /** The change that is waiting for the user's answer. */
    pendingChange,
    applyWithUndo,
    closeQuestion: () => setPendingChange(null),
    createUndoAction,
    undoLastChange: lastChange?.watchKey === watchKey ? lastChange.undo : null,
  };
}

export type AreaEditor = ReturnType<typeof useAreaEditor>;
