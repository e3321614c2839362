import { createStore } from 'zustand/vanilla';

import type { Grant, PermissionKind } from '../ports/permissions';

/** A kind is absent until the phone has been asked about it. */
export type Grants = Partial<Record<PermissionKind, Grant>>;

export const createPermissionsStore = () => createStore<Grants>(() => ({}));

/** No fix can come: location is refused, still to be allowed, or switched off on the phone. */
export const lacksLocation = ({ location, locationServices }: Grants): boolean =>
  location === 'denied' || location === 'unasked' || locationServices === 'denied';

/** The first launch: the user has not yet been asked for location, so its absence is no fault. */
export const isLocationUnasked = ({ location }: Grants): boolean => location === 'unasked';

/** False until `kind` has been checked. */
export const lacksPermission = (grants: Grants, kind: PermissionKind): boolean =>
  (grants[kind] ?? 'granted') !== 'granted';
