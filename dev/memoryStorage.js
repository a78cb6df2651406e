import { createKeyValueStorage } from "../app/services/keyValueStorage.js";

const createMemoryBackend = (records) => ({
  getAllKeys: async () => [...records.keys()],
  getItem: async (key) => records.get(key) ?? null,
  setItem: async (key, text) => void records.set(key, text),
  removeItem: async (key) => void records.delete(key),
});

/** Storage that forgets everything when the app closes. Its `records` can be read and set. */
export function createMemoryStorage(records = new Map()) {
  const shared = createKeyValueStorage(createMemoryBackend(records));
  const watchers = new Set();

  /** The same records as one more browser tab has them: each hears of the others' writes. */
  function inAnotherTab() {
    const storage = {
      ...shared,
      records,
      inAnotherTab,
      async update(keys, decide) {
        const changes = await shared.update(keys, decide);
        for (const { owner, listener } of watchers) {
          if (owner !== storage) listener(Object.keys(changes));
        }
        return changes;
      },
      onOutsideChange(listener) {
        const watcher = { owner: storage, listener };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    };
    return storage;
  }

  return inAnotherTab();
}
