import { createStore, keys as allKeys, promisifyRequest } from "idb-keyval";

import { localRecords } from "./localRecords.js";

const DATABASE = "sundog";
const TABLE = "records";

async function read(table, keys) {
  const texts = await Promise.all(keys.map((key) => promisifyRequest(table.get(key))));
  return Object.fromEntries(keys.map((key, i) => [key, texts[i] ?? null]));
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
        for (const [key, text] of Object.entries(changes)) {
          if (text === null) table.delete(key);
          else table.put(text, key);
        }
        await promisifyRequest(transaction);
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
