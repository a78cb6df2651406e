/** Storage that forgets everything when the app closes. Its `records` can be read and set. */
export function createMemoryStorage(records = new Map(), watchers = new Set()) {
  const announce = (key) =>
    watchers.forEach(({ owner, listener }) => owner !== storage && listener(key));
  const storage = {
    records,
    getAllKeys: async () => [...records.keys()],
    getItem: async (key) => records.get(key) ?? null,
    async setItem(key, text) {
      records.set(key, text);
      announce(key);
    },
    async removeItem(key) {
      records.delete(key);
      announce(key);
    },
    onOutsideChange(listener) {
      const watcher = { owner: storage, listener };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    /** The same records as a second browser tab has them: each hears of the other's writes. */
    inAnotherTab: () => createMemoryStorage(records, watchers),
  };
  return storage;
}
