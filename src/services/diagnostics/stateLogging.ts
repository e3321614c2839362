import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LogCategory, LogFields } from '../../ports/logger';
import type { ServiceContext } from '../serviceContext';

const BATTERY_STEP_PCT = 5;

/** Logs the present value, and every change, of each state that decides whether an alarm rings. */
export function startStateLogging({ stores, logger, addCleanup }: ServiceContext): void {
  function logChanges<State>(
    category: LogCategory,
    event: string,
    store: StoreApi<State>,
    selectFields: (state: State) => LogFields,
  ): void {
    let loggedFields: LogFields = {};
    function logIfChanged(): void {
      const fields = selectFields(store.getState());
      if (!shallow(fields, loggedFields)) logger.logEvent(category, event, fields);
      loggedFields = fields;
    }
    addCleanup(store.subscribe(logIfChanged));
    logIfChanged();
  }

  logChanges('alarm', 'anchor state', stores.anchor, ({ role, watch }) => ({
    role,
    state: watch?.state ?? 'idle',
    cause: watch?.cause ?? null,
  }));
  logChanges('alarm', 'watcher state', stores.watcher, ({ link, remoteWatch }) => ({
    isWatching: link !== null,
    boatState: remoteWatch?.message.state ?? null,
    ringing: remoteWatch?.ringing ?? null,
    isLinkAlarmRinging: remoteWatch?.isLinkAlarmRinging ?? false,
  }));
  logChanges('relay', 'pairing state', stores.pairing, ({ pairCode, status }) => ({
    status: pairCode === null ? 'unpaired' : status,
  }));
  logChanges('background', 'tasks', stores.backgroundTasks, ({ activeTasks, isRefused }) => ({
    tasks: activeTasks.join(),
    isRefused,
  }));
  logChanges('app', 'visibility', stores.device, ({ foreground }) => ({ foreground }));
  logChanges('device', 'network', stores.device, ({ connected }) => ({ connected }));
  logChanges('device', 'battery', stores.device, ({ battery }) => ({
    pct: battery && Math.floor(battery.pct / BATTERY_STEP_PCT) * BATTERY_STEP_PCT,
    charging: battery && battery.charging,
  }));
  logChanges('device', 'permissions', stores.permissions, (grants) => ({
    missing: Object.entries(grants)
      .filter(([, grant]) => grant !== 'granted')
      .map(([kind, grant]) => `${kind}=${grant}`)
      .join(),
  }));
  logChanges('device', 'readiness', stores.readiness, ({ issues }) => ({ issues: issues.join() }));
}
