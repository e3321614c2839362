import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Root } from '../../src/Root';
import type { Controls } from '../browser/controls';
import type { Size } from './frames';

const DIMMEST_SHADE = 0.8;

function BackgroundOverlay({ children, onOpen }: { children: ReactNode; onOpen(): void }) {
  return (
    <div className="sim-cover">
      <p>{children}</p>
      <button onClick={onOpen}>Open Lubberline</button>
    </div>
  );
}

/** The phone's screen: the app, what hides it when it is not in front, and the backlight. */
export function DeviceScreen({ controls, width, height }: { controls: Controls } & Partial<Size>) {
  const app = useStore(controls.status, (status) => status.app);
  const launches = useStore(controls.status, (status) => status.launches);
  const foreground = useStore(controls.fakeDevice.conditions, (now) => now.foreground);
  const fontScale = useStore(controls.fakeDevice.conditions, (now) => now.fontScale);
  const brightness = useStore(controls.fakeDevice.outputs, (now) => now.brightness);
  const root = useMemo(
    () =>
      app && (
        <Root
          key={launches}
          app={app}
          gestureClock={controls.gestureClock}
          fontScale={fontScale}
          frame={width && height ? { width, height } : undefined}
        />
      ),
    [app, controls, launches, width, height, fontScale],
  );

  return (
    <div className="sim-device-screen" style={{ width, height }}>
      <div className="sim-app" inert={!foreground}>
        {root}
      </div>
      {launches > 0 && !(app && foreground) && (
        <BackgroundOverlay onOpen={() => controls.set({ foreground: true, appRunning: true })}>
          {app ? 'The app is in the background.' : 'The app is not running.'}
        </BackgroundOverlay>
      )}
      {brightness !== null && (
        <div className="sim-shade" style={{ opacity: (1 - brightness) * DIMMEST_SHADE }} />
      )}
    </div>
  );
}
