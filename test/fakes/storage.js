/** `values` exposes what is stored. `beforeWrite` may throw, to simulate a full disk or a kill. */
export function createFakeKeyValueStore() {
  const store = {
    values: new Map(),
    beforeWrite: () => {},
    getMany: async (keys) => keys.map((key) => store.values.get(key) ?? null),
    async set(key, value) {
      store.beforeWrite(key);
      store.values.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) {
        store.beforeWrite(key);
        store.values.delete(key);
      }
    },
    getKeys: async () => [...store.values.keys()],
  };
  return store;
}

export function createFakeSecretStore() {
  const values = new Map();
  return {
    values,
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}
