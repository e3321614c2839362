/** The offline half of @rnmapbox/maps: only the calls that have a native side on both platforms. */
export const tileStore = { packs: new Map(), listeners: new Map(), quotas: [] };

/** A status as the phone sends it, with `done` of `required` resources of 1,000 bytes in. */
export const createStatus = (done, required = 2, loadedResourceCount = done) => ({
  state: done === required ? 'complete' : 'active',
  requiredResourceCount: required,
  completedResourceCount: done,
  completedResourceSize: done * 1000,
  loadedResourceCount,
});

const createPackHandle = (name) => ({
  name,
  async status() {
    if (!tileStore.packs.get(name)) throw new Error(`Pack: ${name} not found`);
    return { ...tileStore.packs.get(name), loadedResourceCount: 0 };
  },
});

export function sendProgress(name, status) {
  tileStore.packs.set(name, status);
  tileStore.listeners.get(name)?.onProgress(createPackHandle(name), status);
  if (status.state === 'complete') tileStore.listeners.delete(name);
}

/** As in the library, an error that has no listener is lost. */
export const sendError = (name, message) =>
  tileStore.listeners.get(name)?.onError(createPackHandle(name), { name, message });

export const offlineManager = {
  createPack: jest.fn(async ({ name, minZoom, maxZoom }, onProgress, onError) => {
    if (minZoom === undefined || maxZoom === undefined) throw new Error('A zoom is missing');
    if (tileStore.packs.has(name))
      throw new Error(`Offline pack with name ${name} already exists.`);
    tileStore.packs.set(name, createStatus(0, 0));
    tileStore.listeners.set(name, { onProgress, onError });
  }),
  getPacks: jest.fn(async () => [...tileStore.packs.keys()].map(createPackHandle)),
  getPack: async (name) => (tileStore.packs.has(name) ? createPackHandle(name) : undefined),
  deletePack: async (name) => void tileStore.packs.delete(name),
  subscribe: async (name, onProgress, onError) =>
    void tileStore.listeners.set(name, { onProgress, onError }),
  unsubscribe: (name) => void tileStore.listeners.delete(name),
};

export const TileStore = {
  shared: async () => ({ setOption: async (...option) => void tileStore.quotas.push(option) }),
};

export const clearData = jest.fn(async () => {});
export const setAccessToken = async () => {};
export const setTelemetryEnabled = () => {};
