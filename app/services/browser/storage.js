import { createStore, keys as allKeys, promisifyRequest } from "idb-keyval";

import { localRecords } from "./localRecords.js";

const DATABASE = "sundog";
const TABLE = "records";
const WRITES_PER_TASK = 500;

async function read(table, keys) {
  const texts = await Promise.all(keys.map((key) => promisifyRequest(table.get(key))));
  return Object.fromEntries(keys.map((key, i) => [key, texts[i] ?? null]));
}

/** Waiting for a request lets the screen be drawn, and unlike a timer keeps the transaction open. */
async function write(table, changes) {
  for (const [i, [key, text]] of Object.entries(changes).entries()) {
    const request = text === null ? table.delete(key) : table.put(text, key);
    if ((i + 1) % WRITES_PER_TASK === 0)
      await new Promise((resume) => (request.onsuccess = resume));
  }
}

/** Records in IndexedDB. A browser may hold localStorage in memory for minutes, and lose it. */
export function createStorage() {
  const withTable = createStore(DATABASE, TABLE);
  const otherTabs = new BroadcastChannel("sundog:storage");
  let persisting;

  return {
    local: localRecords,
    getAllKeys: async () => allKeys(withTable),
    getItems: async (keys) => withTable("readonly", (table) => read(table, keys)),

    // idb-keyval's own transactions end before the disk has the data, so this one is made by hand.
    update: async (keys, decide) =>
      withTable("readonly", async ({ transaction: { db } }) => {
        const transaction = db.transaction(TABLE, "readwrite", { durability: "strict" });
        const table = transaction.objectStore(TABLE);
        const changes = decide(await read(table, keys));
        await Promise.all([promisifyRequest(transaction), write(table, changes)]);
        otherTabs.postMessage(Object.keys(changes));
        return changes;
      }),

    onOutsideChange(listener) {
      const hear = ({ data }) => listener(data);
      otherTabs.addEventListener("message", hear);
      return () => otherTabs.removeEventListener("message", hear);
    },

    // Firefox asks the user, so once a launch is enough. Plain-HTTP pages cannot ask.
    askToPersist: () => void (persisting ??= navigator.storage?.persist().catch(() => false)),
    isPersistent: async () => persisting ?? navigator.storage?.persisted().catch(() => false),
  };
}
