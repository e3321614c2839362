import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import { Choice, Group } from './fields';
import type { FrameName } from './frames';

export interface PhoneProps {
  controls: Controls;
  /** Null in a window too small for a frame. */
  frame: FrameName | null;
  onFrame(frame: FrameName): void;
}

export function PhoneGroup({ controls, frame, onFrame }: PhoneProps) {
  const { mount, screenDeg, appRunning } = useStore(controls.world);
  const { foreground, fontScale } = useStore(controls.fakeDevice.conditions);

  return (
    <Group title="Phone">
      {frame && (
        <Choice
          label="Frame"
          value={frame}
          options={{ small: 'Small', phone: 'Phone', tablet: 'Tablet' }}
          onChange={onFrame}
        />
      )}
      <Choice
        label="Mount"
        value={mount}
        options={{ flat: 'Flat', tilted: 'Tilted', upright: 'Upright', askew: 'Askew' }}
        onChange={(chosen) => controls.set({ mount: chosen })}
      />
      <Choice
        label="Text size"
        value={fontScale.toFixed(1)}
        options={{ '1.0': 'Normal', '1.3': 'Large', '2.0': 'Largest' }}
        onChange={(scale) => controls.set({ fontScale: Number(scale) })}
      />
      <div className="sim-actions">
        {frame && (
          <button onClick={() => controls.set({ screenDeg: screenDeg ? 0 : 90 })}>Rotate</button>
        )}
        <button disabled={!appRunning} onClick={() => controls.set({ foreground: !foreground })}>
          {foreground ? 'To background' : 'To front'}
        </button>
        <button disabled={!appRunning} onClick={() => controls.set({ appRunning: false })}>
          Kill
        </button>
        <button onClick={() => void controls.restart()}>Restart</button>
      </div>
    </Group>
  );
}
