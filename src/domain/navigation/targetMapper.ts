import { mapTargetIndex, type ActiveRoute } from './activeRoute';
import { isSamePosition, type RoutePoint } from './route';
import { MAX_UNDO_STEPS } from './routeEdits';

interface Edit {
  original: ActiveRoute;
  editedTargetIndex: number;
}

const hasSamePositions = (a: RoutePoint[], b: RoutePoint[]): boolean =>
  a.length === b.length && a.every((point, index) => isSamePosition(point, b[index]));

/**
 * Returns `mapTargetIndex` for consecutive edits of one route. An edit that reverts the previous one
 * restores its target, unless the target has changed in between.
 */
export function createTargetMapper() {
  let edits: Edit[] = [];

  return (route: ActiveRoute, editedPoints: RoutePoint[]): number => {
    if (hasSamePositions(route.points, editedPoints)) return route.targetIndex;

    const lastEdit = edits.at(-1);
    if (
      lastEdit?.editedTargetIndex === route.targetIndex &&
      hasSamePositions(lastEdit.original.points, editedPoints)
    ) {
      edits.pop();
      return lastEdit.original.targetIndex;
    }

    const editedTargetIndex = mapTargetIndex(route, editedPoints);
    edits = [...edits, { original: route, editedTargetIndex }].slice(-MAX_UNDO_STEPS);
    return editedTargetIndex;
  };
}
