/** The offline half of @rnmapbox/maps: only the calls that have a native side on both platforms. */
export const tileStore = { packs: new Map(), listeners: new Map(), quotas: [] };

/** A status as the phone sends it, with `done` of `required` resources of 1,000 bytes in. */
export const statusOf = (done, required = 2, loadedResourceCount = done) => ({
  state: done === required ? 'complete' : 'active',
  requiredResourceCount: required,
  completedResourceCount: done,
  completedResourceSize: done * 1000,
  loadedResourceCount,
});

const packNamed = (name) => ({
  name,
  async status() {
    if (!tileStore.packs.get(name)) throw new Error(`Pack: ${name} not found`);
    return { ...tileStore.packs.get(name), loadedResourceCount: 0 };
  },
});

export function sendProgress(name, status) {
  tileStore.packs.set(name, status);
  tileStore.listeners.get(name)?.onProgress(packNamed(name), status);
  if (status.state === 'complete') tileStore.listeners.delete(name);
}

export const offlineManager = {
  createPack: jest.fn(async ({ name }, onProgress, onError) => {
    if (tileStore.packs.has(name))
      throw new Error(`Offline pack with name ${name} already exists.`);
    tileStore.packs.set(name, statusOf(0, 0));
    tileStore.listeners.set(name, { onProgress, onError });
  }),
  getPacks: jest.fn(async () => [...tileStore.packs.keys()].map(packNamed)),
  getPack: async (name) => (tileStore.packs.has(name) ? packNamed(name) : undefined),
  deletePack: async (name) => void tileStore.packs.delete(name),
  unsubscribe: (name) => void tileStore.listeners.delete(name),
};

export const TileStore = {
  shared: async () => ({ setOption: async (...option) => void tileStore.quotas.push(option) }),
};

export const clearData = jest.fn(async () => {});
export const setAccessToken = async () => {};
export const setTelemetryEnabled = () => {};
