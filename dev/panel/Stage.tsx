import './stage.css';

import { lazy, Suspense, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import { FRAMES, rotateSize, type FrameName } from './frames';
import { DeviceScreen } from './DeviceScreen';

const Panel = lazy(() => import('./Panel'));

/** The smallest window with room for a framed phone beside the panel. */
const DESK = { width: 900, height: 600 };
const PANEL_WIDTH = 380;
const ROUND_FRAME = 48;
const STRIP_HEIGHT = 24;

function Workbench({ controls }: { controls: Controls }) {
  const room = useWindowDimensions();
  const [frame, setFrame] = useState<FrameName>('phone');
  const [unfolded, setUnfolded] = useState(false);
  const sideways = useStore(controls.world, (world) => world.screenDeg % 180 !== 0);
  const bars = useStore(controls.fakeDevice.outputs, (outputs) => outputs.systemBars);
  const onDesk = room.width >= DESK.width && room.height >= DESK.height;
  const requestedSize = sideways ? rotateSize(FRAMES[frame]) : FRAMES[frame];
  // A frame that does not fit is cut down, not scaled: scaling would put gestures and maps out.
  const size = onDesk
    ? {
        width: Math.min(requestedSize.width, room.width - PANEL_WIDTH - ROUND_FRAME),
        height: Math.min(requestedSize.height, room.height - ROUND_FRAME),
      }
    : { width: room.width, height: room.height - STRIP_HEIGHT };

  return (
    <div className={onDesk ? 'sim-desk' : 'sim-pocket'} data-bars={bars}>
      {!onDesk && (
        <button
          className="sim-strip"
          style={{ height: STRIP_HEIGHT }}
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        >
          Simulator <span aria-hidden>{unfolded ? '▴' : '▾'}</span>
        </button>
      )}
      <DeviceScreen controls={controls} {...size} />
      {(onDesk || unfolded) && (
        <aside
          className="sim-panel"
          aria-label="Simulator"
          style={onDesk ? { width: PANEL_WIDTH } : { top: STRIP_HEIGHT }}
        >
          <Suspense>
            <Panel controls={controls} frame={onDesk ? frame : null} onFrame={setFrame} />
          </Suspense>
        </aside>
      )}
    </div>
  );
}

/** The page: the app alone, in a frame beside the panel, or under a strip that unfolds the panel. */
export function Stage({ controls, withPanel }: { controls: Controls; withPanel: boolean }) {
  return withPanel ? <Workbench controls={controls} /> : <DeviceScreen controls={controls} />;
}
