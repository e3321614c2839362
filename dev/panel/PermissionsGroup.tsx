import { useStore } from 'zustand';

import { PERMISSION_KINDS, type PermissionKind } from '../../src/ports/permissions';
import type { Controls } from '../browser/controls';
import { Choice, Group } from './fields';

const CAPTIONS: Record<PermissionKind, string> = {
  location: 'Location',
  locationServices: 'GPS switch',
  preciseLocation: 'Precise fixes',
  backgroundLocation: 'In background',
  notifications: 'Notifications',
  camera: 'Camera',
};

export function PermissionsGroup({ controls }: { controls: Controls }) {
  const grants = useStore(controls.fakeDevice.conditions, (conditions) => conditions.grants);
  return (
    <Group title="Permissions">
      {PERMISSION_KINDS.map((kind) => (
        <Choice
          key={kind}
          label={CAPTIONS[kind]}
          value={grants[kind]}
          options={{ granted: 'Allowed', unasked: 'Not asked', denied: 'Denied' }}
          onChange={(grant) => controls.grant({ [kind]: grant })}
        />
      ))}
    </Group>
  );
}
