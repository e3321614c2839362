import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import { Choice, Group } from './fields';
import type { FrameName } from './frames';

const WAKE_PATTERNS = {
  off: null,
  frequent: { awakeS: 2, periodS: 30 },
  rare: { awakeS: 1, periodS: 60 },
  never: { awakeS: 0, periodS: Infinity },
};

const PATTERN_NAMES = Object.keys(WAKE_PATTERNS) as (keyof typeof WAKE_PATTERNS)[];

export interface PhoneProps {
  controls: Controls;
  /** Null in a window too small for a frame. */
  frame: FrameName | null;
  onFrame(frame: FrameName): void;
}

export function PhoneGroup({ controls, frame, onFrame }: PhoneProps) {
  const { mount, screenDeg, appRunning } = useStore(controls.world);
  const { deepSleep, foreground, fontScale, languageCodes } = useStore(
    controls.fakeDevice.conditions,
  );
  const patternName = PATTERN_NAMES.find(
    (name) => WAKE_PATTERNS[name]?.periodS === deepSleep?.periodS,
  );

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
      <Choice
        label="Language"
        value={languageCodes[0] ?? 'en'}
        options={{ en: 'EN', de: 'DE', fr: 'FR', es: 'ES', it: 'IT', nl: 'NL' }}
        onChange={(code) => controls.set({ languageCodes: [code] })}
      />
      <Choice
        label="Deep sleep"
        value={patternName ?? 'off'}
        options={{ off: 'Off', frequent: '30 s', rare: '60 s', never: 'Unbroken' }}
        onChange={(name) =>
          controls.set({ deepSleep: WAKE_PATTERNS[name], foreground: foreground && name === 'off' })
        }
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
