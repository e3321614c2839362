import type { StoreApi } from 'zustand/vanilla';

import { t } from '../i18n';
import type { Adapters } from '../ports';
import type { Dispose } from '../ports/dispose';
import { createStores } from '../store';
import type { Notice } from '../store/noticeStore';
import { createPersistence } from '../store/persistence';
import { createElapsedClock } from './elapsedClock';

const MAX_WAITING_NOTICES = 5;

/** What every service depends on: the adapters, the stores and the app's lifetime. */
export function createServiceContext(adapters: Adapters) {
  const { logger } = adapters;
  /** Null once `startReadFailureNotices` has been called. */
  let deferredUnreadableKeys: string[] | null = [];
  const persistence = createPersistence(adapters.storage, {
    onReadRetry: (key, error) => logger.logError('storage', `first read of record ${key}`, error),
    onReadFailure(key, error) {
      logger.logError('storage', `read record ${key}`, error);
      if (deferredUnreadableKeys) deferredUnreadableKeys.push(key);
      else notifyReadFailure(key);
    },
    onWriteFailure(key, error) {
      logger.logError('storage', `write record ${key}`, error);
      notify({ text: t('common.storage.saveFailed'), tone: 'warning' });
      stores.storage.setState(({ unsavedKeys }) => ({ unsavedKeys: [...unsavedKeys, key] }));
    },
    onWriteRecovery(key) {
      logger.logEvent('storage', 'write recovered', { key });
      const unsavedKeys = stores.storage.getState().unsavedKeys.filter((other) => other !== key);
      if (unsavedKeys.length === 0) withdrawNotice(t('common.storage.saveFailed'));
      stores.storage.setState({ unsavedKeys });
    },
  });
  const stores = createStores(persistence);
  const cleanups: Dispose[] = [];
  let isStopped = false;

  function notify(notice: Notice): void {
    const others = stores.notice.getState().waiting.filter(({ text }) => text !== notice.text);
    stores.notice.setState({ waiting: [...others, notice].slice(-MAX_WAITING_NOTICES) });
  }

  function notifyReadFailure(key: string): void {
    const record = t(`common.storage.records.${key}`, { defaultValue: key });
    notify({ text: t('common.storage.readFailed', { record }), tone: 'warning' });
  }

  function dismissNotice(notice: Notice): void {
    stores.notice.setState(({ waiting }) => ({
      waiting: waiting.filter((other) => other !== notice),
    }));
  }

  /** Removes the toast with this `text`, and returns whether it was still waiting or showing. */
  function withdrawNotice(text: string): boolean {
    const notice = stores.notice.getState().waiting.find((other) => other.text === text);
    if (notice) dismissNotice(notice);
    return notice !== undefined;
  }

  function addCleanup(cleanup: Dispose): void {
    if (isStopped) cleanup();
    else cleanups.push(cleanup);
  }

  return {
    adapters,
    stores,
    persistence,
    logger,
    elapsedClock: createElapsedClock(adapters.clock),
    notify,
    dismissNotice,
    withdrawNotice,
    addCleanup,
    isStopped: () => isStopped,

    /** Call it once the language is set, which is itself read from a record. */
    startReadFailureNotices(): void {
      deferredUnreadableKeys?.forEach(notifyReadFailure);
      deferredUnreadableKeys = null;
    },

    /** Calls `listener` now, and whenever the selected value changes, until the app stops. */
    subscribeToSelector<State, Value>(
      store: StoreApi<State>,
      selector: (state: State) => Value,
      listener: (value: Value) => void,
    ): void {
      let value = selector(store.getState());
      addCleanup(
        store.subscribe(() => {
          const nextValue = selector(store.getState());
          if (Object.is(nextValue, value)) return;
          value = nextValue;
          listener(value);
        }),
      );
      if (!isStopped) listener(value);
    },

    stop(): void {
      isStopped = true;
      for (const cleanup of cleanups.splice(0).reverse()) cleanup();
    },
  };
}

export type ServiceContext = ReturnType<typeof createServiceContext>;
