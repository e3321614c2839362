/** Runs in the page. Records all that a tap can change: the screen, the stores and the phone. */
export function createOutcomeRecorder() {
  const POLL_INTERVAL_MS = 50;
  const TIMEOUT_MS = 15_000;
  const { adapters, stores } = window.simulator.status.getState().app;
  const events = [];
  let pendingCallCount = 0;

  for (const port of ['share', 'textShare', 'haptics', 'files', 'storage']) {
    for (const [method, original] of Object.entries(adapters[port])) {
      if (typeof original !== 'function') continue;
      adapters[port][method] = (...args) => {
        if (port !== 'files' && port !== 'storage') events.push(`${port}.${method}`);
        const result = original(...args);
        pendingCallCount += 1;
        void Promise.allSettled([result]).then(() => (pendingCallCount -= 1));
        return result;
      };
    }
  }

  // Toasts expire in real time, so the outcome holds their arrival and not their presence.
  const { notice: noticeStore, ...otherStores } = stores;
  noticeStore.subscribe(({ waiting }, previous) => {
    const added = waiting.filter((notice) => !previous.waiting.includes(notice));
    events.push(...added.map(({ text }) => `toast: ${text}`));
  });

  function getScreenText() {
    const toastText = document.querySelector('[data-testid=toast]')?.innerText ?? '';
    return document.body.innerText.replace(toastText, '').split('\n').filter(Boolean);
  }

  const listVisibleMaps = () =>
    [...document.querySelectorAll('[data-testid=chart-surface]')]
      .filter((surface) => surface.map && surface.checkVisibility({ visibilityProperty: true }))
      .map(({ map }) => map);

  /** A chart reports its view to the stores only when its animation ends. */
  const isBusy = () => pendingCallCount > 0 || listVisibleMaps().some((map) => map.isMoving());

  const serializeOutcome = () =>
    JSON.stringify(
      {
        path: location.pathname,
        screenText: getScreenText(),
        events,
        outputs: window.simulator.fakeDevice.outputs.getState(),
        stores: Object.entries(otherStores).map(([name, store]) => [name, store.getState()]),
      },
      (_key, value) => (ArrayBuffer.isView(value) ? value.byteLength : value),
    );

  return {
    listZooms: () => listVisibleMaps().map((map) => map.getZoom()),

    /** Resolves with the outcome once it has not changed for `quietMs`. */
    async readOutcome(quietMs) {
      const deadlineMs = performance.now() + TIMEOUT_MS;
      let outcome = serializeOutcome();
      let unchangedMs = 0;
      while (unchangedMs < quietMs) {
        if (performance.now() > deadlineMs) {
          throw new Error(`The outcome still changes after TIMEOUT_MS=${TIMEOUT_MS}`);
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        const previousOutcome = outcome;
        outcome = serializeOutcome();
        const isUnchanged = outcome === previousOutcome && !isBusy();
        unchangedMs = isUnchanged ? unchangedMs + POLL_INTERVAL_MS : 0;
      }
      return outcome;
    },
  };
}
