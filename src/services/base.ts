import type { StoreApi } from 'zustand/vanilla';

import { t } from '../i18n';
import type { Adapters } from '../ports';
import type { Stop } from '../ports/stop';
import { createStores } from '../store';
import type { Notice } from '../store/noticeStore';
import { createRecords } from '../store/records';

const MAX_WAITING_NOTICES = 5;

/** What every service stands on: the adapters, the stores and the app's lifetime. */
export function createBase(adapters: Adapters) {
  const records = createRecords(adapters.storage, (trouble, key) =>
    notify({ text: t(`common.storage.${trouble}`, { key }), tone: 'warning' }),
  );
  const stores = createStores(records);
  const stops: Stop[] = [];
  let stopped = false;

  function notify(notice: Notice): void {
    stores.notice.setState(({ waiting }) => ({
      waiting: [...waiting.filter(({ text }) => text !== notice.text), notice].slice(
        -MAX_WAITING_NOTICES,
      ),
    }));
  }

  function onStop(stop: Stop): void {
    if (stopped) stop();
    else stops.push(stop);
  }

  return {
    adapters,
    stores,
    records,
    notify,
    dismissNotice: (notice: Notice) =>
      stores.notice.setState(({ waiting }) => ({
        waiting: waiting.filter((each) => each !== notice),
      })),
    onStop,
    isStopped: () => stopped,

    /** Runs now, and whenever the chosen value changes, until the app stops. */
    follow<State, Value>(
      store: StoreApi<State>,
      choose: (state: State) => Value,
      run: (value: Value) => void,
    ): void {
      let value = choose(store.getState());
      onStop(
        store.subscribe(() => {
          const next = choose(store.getState());
          if (!Object.is(next, value)) run((value = next));
        }),
      );
      if (!stopped) run(value);
    },

    stop(): void {
      stopped = true;
      for (const stop of stops.splice(0).reverse()) stop();
    },
  };
}

export type Base = ReturnType<typeof createBase>;
