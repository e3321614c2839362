import { useState } from 'react';

import type { Route, RoutePoint } from '../../domain/navigation/route';
import { MAX_UNDO_STEPS } from '../../domain/navigation/routeEdits';
import { useApp } from '../../hooks/useApp';

/** Saves each change at once, so that leaving the screen or a kill loses nothing. */
export function useRouteEditor(route: Route) {
  const { services, stores } = useApp();
  const [isEditing, setEditing] = useState(route.points.length === 0);
  const [selectedIndex, selectPoint] = useState<number | null>(null);
  const [undoStack, setUndoStack] = useState<RoutePoint[][]>([]);

  /** A new route is stored with its first change. */
  function saveChanges(changes: Partial<Route>): void {
    const isStored = stores.routes.getState().items.some(({ id }) => id === route.id);
    if (isStored) services.routes.updateItem(route.id, changes);
    else void services.routes.addItem({ ...route, ...changes });
  }

  return {
    isEditing,
    selectedIndex,
    selectPoint,
    saveChanges,
    canUndo: undoStack.length > 0,

    toggleEditing(): void {
      setEditing(!isEditing);
      selectPoint(null);
    },

    changePoints(points: RoutePoint[], nextSelectedIndex: number | null = null): void {
      setUndoStack([...undoStack, route.points].slice(-MAX_UNDO_STEPS));
      selectPoint(nextSelectedIndex);
      saveChanges({ points });
    },

    undoChange(): void {
      const points = undoStack.at(-1);
      if (!points) return;
      setUndoStack(undoStack.slice(0, -1));
      selectPoint(null);
      saveChanges({ points });
    },
  };
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;
