import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import type { Conditions } from '../headless/fakeDevice';
import { Choice, Fault, Group } from './fields';

interface Trouble {
  label: string;
  holds(conditions: Conditions): boolean;
  cause(on: boolean): Partial<Conditions>;
}

const TROUBLES: Trouble[] = [
  { label: 'Network off', holds: (now) => !now.connected, cause: (on) => ({ connected: !on }) },
  { label: 'Disk full', holds: (now) => now.diskFull, cause: (diskFull) => ({ diskFull }) },
  {
    label: 'Low battery',
    holds: ({ battery }) => battery !== null && battery.pct < 20,
    cause: (on) => ({ battery: { pct: on ? 12 : 86, charging: !on } }),
  },
  {
    label: 'Low volume',
    holds: (now) => now.volume < 0.5,
    cause: (on) => ({ volume: on ? 0.1 : 1 }),
  },
  {
    label: 'Battery optimised',
    holds: (now) => now.batteryOptimised,
    cause: (batteryOptimised) => ({ batteryOptimised }),
  },
  {
    label: 'No exact alarms',
    holds: (now) => !now.exactAlarms,
    cause: (on) => ({ exactAlarms: !on }),
  },
];

export function FaultsGroup({ controls }: { controls: Controls }) {
  const receiver = useStore(controls.world, (world) => world.receiver);
  const compass = useStore(controls.world, (world) => world.compass);
  const conditions = useStore(controls.fakeDevice.conditions);

  return (
    <Group title="Faults">
      <Choice
        label="Receiver"
        value={receiver}
        options={{ perfect: 'Perfect', good: 'Good', poor: 'Poor', lost: 'Lost' }}
        onChange={(chosen) => controls.set({ receiver: chosen })}
      />
      <Choice
        label="Magnetometer"
        value={compass}
        options={{ perfect: 'Perfect', good: 'Good', disturbed: 'Disturbed', none: 'None' }}
        onChange={(chosen) => controls.set({ compass: chosen })}
      />
      <Choice
        label="Map token"
        value={conditions.chartToken}
        options={{ good: 'Good', refused: 'Refused', missing: 'Missing' }}
        onChange={(chartToken) => controls.set({ chartToken })}
      />
      <div className="sim-faults">
        {TROUBLES.map(({ label, holds, cause }) => (
          <Fault
            key={label}
            label={label}
            value={holds(conditions)}
            onChange={(on) => controls.set(cause(on))}
          />
        ))}
      </div>
      <div className="sim-actions">
        <button onClick={() => controls.throwFixes(1)}>Throw one wild fix</button>
      </div>
    </Group>
  );
}
