import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { activeRouteSchema } from '../domain/navigation/activeRoute';

export const navigationRecordSchema = z.object({
  activeRoute: z.nullable(activeRouteSchema),
  /** The user has read that a leg knows nothing of land or depth. */
  hasReadNotice: z.boolean(),
});

interface NavigationState extends z.infer<typeof navigationRecordSchema> {
  /** The averaged speed made good toward the target. Null while the boat is not closing. */
  closingKn: number | null;
  /** The target has passed abeam too far off to count as reached. */
  isPastTarget: boolean;
}

/** The navigation service persists it, in a file. */
export const createNavigationStore = () =>
  createStore<NavigationState>(() => ({
    activeRoute: null,
    hasReadNotice: false,
    closingKn: null,
    isPastTarget: false,
  }));
