import './panel.css';

import { FaultsGroup } from './FaultsGroup';
import { PermissionsGroup } from './PermissionsGroup';
import { PhoneGroup, type PhoneProps } from './PhoneGroup';
import { Signals } from './Signals';
import { VoyageGroup } from './VoyageGroup';

export default function Panel(props: PhoneProps) {
  const { controls } = props;
  const { deviceId } = controls.fakeDevice;
  const other = deviceId === 'second' ? 'first' : 'second';

  return (
    <>
      <header className="sim-head">
        <h2>
          Simulator <small>{deviceId} device</small>
        </h2>
        <a href={`/?device=${other}`} target="_blank" rel="noreferrer">
          Open the {other} ↗
        </a>
        <Signals controls={controls} />
      </header>
      <VoyageGroup controls={controls} />
      <PhoneGroup {...props} />
      <FaultsGroup controls={controls} />
      <PermissionsGroup controls={controls} />
    </>
  );
}
