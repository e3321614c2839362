import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';

/** What the app has made the phone do, and its notification tray. */
export function Signals({ controls }: { controls: Controls }) {
  const outputs = useStore(controls.fakeDevice.outputs);
  const lamps = [
    {
      label: outputs.sound ? `Sound: ${outputs.sound}` : 'Sound',
      on: outputs.sound !== null,
      loud: true,
    },
    { label: 'Vibration', on: outputs.vibrating, loud: true, flashes: outputs.hapticAlerts },
    { label: 'Screen held', on: outputs.awakeTags.length > 0 },
    { label: 'Background GPS', on: outputs.backgroundGps !== 'off' },
    { label: 'Kept alive', on: outputs.keptAlive },
    { label: 'Motion', on: outputs.motionIntervalMs !== null },
  ];

  return (
    <>
      <ul className="sim-lamps" aria-label="What the phone is doing">
        {lamps.map(({ label, on, loud = false, flashes = 0 }) => (
          <li
            key={label}
            aria-label={`${label}, ${on ? 'on' : 'off'}`}
            data-on={on}
            data-loud={loud}
          >
            <i key={flashes} data-flash={flashes > 0} />
            {label}
          </li>
        ))}
      </ul>
      <ul className="sim-tray" aria-label="Notification tray">
        {outputs.notifications.map(({ id, kind, title, body, withMob }) => (
          <li key={id} data-kind={kind}>
            <p>
              <strong>{title}</strong>
              {body}
            </p>
            {withMob && <button onClick={() => void controls.pressNotificationMob()}>MOB</button>}
          </li>
        ))}
        {outputs.settingsOpened && (
          <li>
            <p>
              <strong>The app opened the phone’s settings</strong>
              It asks about {outputs.settingsOpened}. Change that below.
            </p>
            <button onClick={() => controls.fakeDevice.outputs.setState({ settingsOpened: null })}>
              OK
            </button>
          </li>
        )}
      </ul>
    </>
  );
}
