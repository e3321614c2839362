import { PERMISSION_KINDS, type Grant, type PermissionKind } from '../ports/permissions';
import type { ServiceContext } from './serviceContext';

export function createPermissions({
  adapters: { permissions },
  stores,
  logger,
  subscribeToSelector,
}: ServiceContext) {
  // Checking `camera` evaluates the camera library, so it waits for the first request.
  const monitoredKinds = new Set<PermissionKind>(
    PERMISSION_KINDS.filter((kind) => kind !== 'camera'),
  );

  async function checkPermission(kind: PermissionKind): Promise<void> {
    const grant = await permissions.check(kind).catch((error: unknown): Grant => {
      logger.logError('device', `check permission ${kind}`, error);
      // A failed check keeps the last known grant: a false 'denied' would stop background GPS.
      return stores.permissions.getState()[kind] ?? 'denied';
    });
    if (grant !== stores.permissions.getState()[kind])
      stores.permissions.setState({ [kind]: grant });
  }

  async function refresh(): Promise<void> {
    await Promise.all([...monitoredKinds].map(checkPermission));
  }

  /** Shows the system's permission dialog. Resolves to whether `kind` is granted afterwards. */
  async function request(kind: PermissionKind): Promise<boolean> {
    monitoredKinds.add(kind);
    await permissions
      .request(kind)
      .catch(logger.createErrorHandler('device', `request permission ${kind}`));
    await refresh();
    return stores.permissions.getState()[kind] === 'granted';
  }

  return {
    checkPermission,
    refresh,
    request,

    /** Requests `kind` if it is still unasked, and otherwise opens the phone's settings. */
    async remedy(kind: PermissionKind): Promise<void> {
      if (stores.permissions.getState()[kind] === 'unasked') await request(kind);
      else
        await permissions
          .openSettings(kind)
          .catch(logger.createErrorHandler('device', `open settings for ${kind}`));
    },

    start(): void {
      // The user changes these outside the app, and the first sign may be that fixes stop.
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        () => void refresh(),
      );
      subscribeToSelector(
        stores.position,
        (position) => position.live,
        () => void refresh(),
      );
    },
  };
}

export type Permissions = ReturnType<typeof createPermissions>;
