import * as z from 'zod/mini';

import type { LatLon } from '../geodesy';
import { collapseWhitespace, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, truncateText } from '../text';
import { roundPosition } from '../track/track';

export const NAVIGATION_DIRECTORY = 'navigation';

export const MAX_WAYPOINTS = 50_000;

export const positionShape = { lat: z.number(), lon: z.number() };

/** The fields that waypoints and routes share. A blank `note` is an empty string. */
export const savedItemShape = {
  id: z.string(),
  name: z.string(),
  note: z.string(),
  /** ISO 8601 in UTC. */
  createdAt: z.string(),
};

export const waypointSchema = z.object({ ...savedItemShape, ...positionShape });

export type Waypoint = z.infer<typeof waypointSchema>;

export type SavedItem = Omit<Waypoint, keyof LatLon>;

export type ItemIdentity = Pick<SavedItem, 'id' | 'createdAt'>;

/** An item to be saved. A restored one brings its own `id` and `createdAt`. */
export type SavedItemDraft = Pick<SavedItem, 'name'> & Partial<SavedItem>;

export type WaypointDraft = SavedItemDraft & LatLon;

/** Applies the text limits. A name that is too long is kept whole at the start of the note. */
export function createSavedItem(draft: SavedItemDraft, { id, createdAt }: ItemIdentity): SavedItem {
  const fullName = collapseWhitespace(draft.name);
  const name = truncateText(fullName, MAX_NAME_LENGTH);
  const note = `${name === fullName ? '' : fullName}\n${draft.note ?? ''}`.trim();
  return { id, name, note: truncateText(note, MAX_NOTE_LENGTH), createdAt };
}

export const createWaypoint = (draft: WaypointDraft, identity: ItemIdentity): Waypoint => ({
  ...createSavedItem(draft, identity),
  ...roundPosition(draft),
});

/** Equal for waypoints with the same name and position. */
export const getWaypointContentKey = ({ name, lat, lon }: Waypoint): string =>
  `${lat},${lon},${name}`;
