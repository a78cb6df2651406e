import * as v from "valibot";

import { sameData } from "../../../modules/basics/index.js";
import { createQueue } from "./createQueue.js";
import { setAside } from "./keys.js";

const READ_TIMEOUT_MS = 5000;

const differingNames = (a, b) =>
  Object.keys({ ...a, ...b }).filter((name) => !sameData(a[name], b[name]));

/** `entries` after `changes`, in which undefined removes an entry. */
export function withChanges(entries, changes) {
  const all = Object.entries({ ...entries, ...changes });
  return Object.fromEntries(all.filter(([, value]) => value !== undefined));
}

function inTime(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("Storage did not answer")), READ_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

const JSON_OBJECT = v.pipe(
  v.string(),
  v.parseJson(),
  v.check((data) => data?.constructor === Object),
);

/** Checks each entry alone, so that a damaged one hides no other. */
function parseRecord(text, schemaOf, defaults) {
  const json = v.safeParse(JSON_OBJECT, text ?? "{}");
  const record = { text, entries: { ...defaults }, damaged: !json.success };
  for (const [name, value] of Object.entries(json.success ? json.output : {})) {
    const { success, output } = v.safeParse(schemaOf(name), value);
    if (success) record.entries[name] = output;
    else record.damaged = true;
  }
  return record;
}

/**
 * A JSON object under one storage key, which several tabs may share. It is written only when an
 * entry has changed here, and then on top of what is stored at that moment, so that neither a
 * failed read nor another tab's entries are ever overwritten.
 */
export function createRecord({ storage, key, schemaOf, defaults, merge }) {
  const enqueue = createQueue();
  const read = async () => parseRecord(await storage.getItem(key), schemaOf, defaults);
  // The entries as the app has them, and as they were when the app and storage last agreed.
  let current = defaults;
  let agreed = defaults;

  async function write() {
    const entries = current;
    const names = differingNames(entries, agreed);
    if (names.length === 0) return false;
    const stored = await read();
    const changes = {};
    for (const name of names) {
      const [ours, theirs] = [entries[name], stored.entries[name]];
      const bothChanged = ours && theirs && !sameData(theirs, agreed[name]);
      changes[name] = merge && bothChanged ? merge(ours, theirs) : ours;
    }
    if (stored.damaged) await setAside(storage, key, stored.text);
    const merged = withChanges(stored.entries, changes);
    await storage.setItem(key, JSON.stringify(merged));
    agreed = entries;
    return !sameData(merged, entries);
  }

  return {
    /** The stored entries, and whether all of them could be read. */
    async load() {
      const stored = await inTime(read()).catch(() => ({ entries: defaults, damaged: true }));
      current = agreed = stored.entries;
      return stored;
    },

    /** Stores every change not yet stored. True if storage turned out to hold others too. */
    save(entries) {
      current = entries;
      return enqueue(write);
    },

    /** Hands `adopt` the entries that were changed elsewhere, and not here. */
    refresh: (adopt) =>
      enqueue(async () => {
        const { entries, damaged } = await read();
        const names = differingNames(entries, agreed).filter((name) =>
          sameData(current[name], agreed[name]),
        );
        if (damaged || names.length === 0) return;
        const changes = Object.fromEntries(names.map((name) => [name, entries[name]]));
        current = withChanges(current, changes);
        agreed = withChanges(agreed, changes);
        adopt(changes);
      }),
  };
}
