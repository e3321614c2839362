import { v4 as uuid } from 'uuid';

import { wrapBounds, type Bounds } from '../../domain/chart/bounds';
import type { ViewedArea } from '../../domain/chartCache/cells';
import type { Pin } from '../../domain/chartCache/ledger';
import { estimatePin, type PinEstimate } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';
import type { Locker } from './locker';

/** What the user can do with kept areas. */
export function createPinning(
  { stores }: ServiceContext,
  locker: Locker,
  setPins: (pins: Pin[]) => void,
) {
  const { getState, setState } = stores.chartCache;

  function freeName(number = 1): string {
    const name = t('offline.pins.name', { number });
    return getState().pins.some((pin) => pin.name === name) ? freeName(number + 1) : name;
  }

  const edit = (id: string, changes: Partial<Pin>) =>
    setPins(getState().pins.map((pin) => (pin.id === id ? { ...pin, ...changes } : pin)));

  return {
    offerArea: (offered: ViewedArea | null) => setState({ offered }),
    /** Pins an area unless its estimate, which this gives, holds a refusal. */
    keepArea(bounds: Bounds): PinEstimate {
      const estimate = estimatePin(getState(), bounds, locker.limitBytes());
      const pin = { id: uuid(), name: freeName(), bounds: wrapBounds(bounds), paused: false };
      if (!estimate.refusal) setPins([pin, ...getState().pins]);
      return estimate;
    },
    /** Stops the download and keeps what has come. */
    cancelPin: (id: string) => edit(id, { paused: true }),
    resumePin: (id: string) => edit(id, { paused: false }),
    renamePin: (id: string, name: string) => edit(id, { name }),
    removePin: (id: string) => setPins(getState().pins.filter((pin) => pin.id !== id)),
  };
}
