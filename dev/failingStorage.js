import { sumOf } from "../modules/basics/index.js";

/** Wraps a storage so that it refuses when `fails("read" or "write", key, text)` says so. */
export function createFailingStorage(storage, fails = () => true) {
  function check(operation, key, text) {
    if (fails(operation, key, text)) throw new Error(`Could not ${operation} ${key}`);
  }
  const checkReads = (keys) => keys.forEach((key) => check("read", key));
  return {
    ...storage,
    async getAllKeys() {
      check("read", "");
      return storage.getAllKeys();
    },
    async getItems(keys) {
      checkReads(keys);
      return storage.getItems(keys);
    },
    update: (keys, decide) =>
      storage.update(keys, (texts) => {
        checkReads(keys);
        const changes = decide(texts);
        for (const [key, text] of Object.entries(changes)) check("write", key, text);
        return changes;
      }),
  };
}

/** Wraps a memory storage so that it is full at so many characters, until something is deleted. */
export const withRoomFor = (storage, characters) => ({
  ...storage,
  update: (keys, decide) =>
    storage.update(keys, (texts) => {
      const changes = decide(texts);
      const after = Object.values({ ...Object.fromEntries(storage.records), ...changes });
      if (sumOf(after, (text) => text?.length ?? 0) > characters)
        throw new Error("Storage is full");
      return changes;
    }),
});
