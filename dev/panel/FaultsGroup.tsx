import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import type { Conditions } from '../headless/fakeDevice';
import { Choice, Fault, Group } from './fields';

interface FaultDefinition {
  label: string;
  isActive(conditions: Conditions): boolean;
  getChanges(on: boolean): Partial<Conditions>;
}

const FAULTS: FaultDefinition[] = [
  {
    label: 'Network off',
    isActive: (now) => !now.connected,
    getChanges: (on) => ({ connected: !on }),
  },
  { label: 'Mobile data', isActive: (now) => now.metered, getChanges: (metered) => ({ metered }) },
  { label: 'Disk full', isActive: (now) => now.diskFull, getChanges: (diskFull) => ({ diskFull }) },
  {
    label: 'Low battery',
    isActive: ({ battery }) => battery !== null && battery.pct < 20,
    getChanges: (on) => ({ battery: { pct: on ? 12 : 86, charging: !on } }),
  },
  {
    label: 'Low volume',
    isActive: (now) => now.volume < 0.5,
    getChanges: (on) => ({ volume: on ? 0.1 : 1 }),
  },
  {
    label: 'Low alarm volume',
    isActive: (now) => now.alarmVolume < 0.5,
    getChanges: (on) => ({ alarmVolume: on ? 0.1 : 1 }),
  },
  {
    label: 'Silent switch',
    isActive: (now) => now.silentSwitch,
    getChanges: (silentSwitch) => ({ silentSwitch }),
  },
  {
    label: 'Do Not Disturb',
    isActive: (now) => now.doNotDisturb,
    getChanges: (doNotDisturb) => ({ doNotDisturb }),
  },
  {
    label: 'Battery optimised',
    isActive: (now) => now.batteryOptimised,
    getChanges: (batteryOptimised) => ({ batteryOptimised }),
  },
  {
    label: 'No exact alarms',
    isActive: (now) => !now.exactAlarms,
    getChanges: (on) => ({ exactAlarms: !on }),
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
      <Choice
        label="Map tiles"
        value={conditions.tileFault}
        options={{ none: 'Good', '429': 'Error 429', '503': 'Error 503', hang: 'Hang' }}
        onChange={(tileFault) => controls.set({ tileFault })}
      />
      <div className="sim-faults">
        {FAULTS.map(({ label, isActive, getChanges }) => (
          <Fault
            key={label}
            label={label}
            value={isActive(conditions)}
            onChange={(on) => controls.set(getChanges(on))}
          />
        ))}
      </div>
      <div className="sim-actions">
        <button onClick={() => controls.throwFixes(1)}>Throw one wild fix</button>
      </div>
    </Group>
  );
}
