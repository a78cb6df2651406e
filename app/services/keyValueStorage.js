import { createQueue } from "../utils/createQueue.js";

/** The storage service on anything with AsyncStorage's getAllKeys, getItem, setItem and removeItem. */
export function createKeyValueStorage(backend) {
  const inTurn = createQueue();
  const put = (key, text) => (text === null ? backend.removeItem(key) : backend.setItem(key, text));

  async function getItems(keys) {
    const texts = await Promise.all(keys.map((key) => backend.getItem(key)));
    return Object.fromEntries(keys.map((key, i) => [key, texts[i]]));
  }

  // The backend has no transactions, so a write that fails undoes those before it.
  async function putAll(changes) {
    const undoing = [];
    try {
      for (const [index, [key, text]] of changes.entries()) {
        if (index < changes.length - 1) undoing.push([key, await backend.getItem(key)]);
        await put(key, text);
      }
    } catch (error) {
      for (const [key, text] of undoing.reverse()) await put(key, text).catch(() => {});
      throw error;
    }
  }

  return {
    local: null,
    getAllKeys: () => backend.getAllKeys(),
    getItems,
    update: (keys, decide) =>
      inTurn(async () => {
        const changes = decide(await getItems(keys));
        await putAll(Object.entries(changes));
        return changes;
      }),
    // A phone runs one copy of the app, and never erases its data to make room.
    onOutsideChange: () => () => {},
    askToPersist() {},
    isPersistent: async () => true,
  };
}
