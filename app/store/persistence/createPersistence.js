import { createQueue } from "../../utils/createQueue.js";
import { inGroupsOf } from "../../utils/grid.js";
import { createRecordSync } from "./createRecordSync.js";
import { createRetries } from "./createRetries.js";
import { leaveUnwritten, moveLocalRecords } from "./moveLocalRecords.js";
import { readsFailed } from "./problemsSlice.js";

const LAUNCH_WAIT_MS = 5000;
const RETRY_MS = 10_000;
const KEYS_AT_ONCE = 250;

/** What `reading` gives, or no texts if it does not answer. */
function inTime(reading) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LAUNCH_WAIT_MS, {});
    reading.then(resolve).finally(() => clearTimeout(timer));
  });
}

/**
 * The store's only way to storage. Reads and writes take turns, and whatever is written, here or
 * in another tab, reaches the store through `adopt`.
 */
export function createPersistence({ records, collections }, { services, dispatch, getState }) {
  const { storage, lifecycle } = services;
  const syncs = records.map((record) => createRecordSync(record, { storage, dispatch, getState }));
  const inTurn = createQueue();
  const { attempt, retry } = createRetries(dispatch);
  const moveLocal = () => moveLocalRecords({ records, collections }, services);
  let lastHanded = {};

  /** A key that cannot be read gives undefined, and hides no other. */
  const readEach = (keys) =>
    storage.getItems(keys).catch(async () => {
      if (keys.length === 1) return { [keys[0]]: undefined };
      return Object.assign({}, ...(await Promise.all(keys.map((key) => readEach([key])))));
    });

  async function readEntries({ owns, entriesIn }, keys) {
    const entries = {};
    for (const group of inGroupsOf(KEYS_AT_ONCE, keys.filter(owns))) {
      Object.assign(entries, entriesIn(await readEach(group)));
    }
    return entries;
  }

  function adoptRecords(texts) {
    for (const { key, adopt } of syncs) if (texts[key] !== undefined) adopt(texts[key]);
  }

  function adoptEntries({ slice }, entries) {
    if (Object.keys(entries).length > 0) dispatch(slice.actions.changed(entries));
  }

  async function reread(keys) {
    adoptRecords(await readEach(keys.filter((key) => records.some(({ owns }) => owns(key)))));
    for (const each of collections) adoptEntries(each, await readEntries(each, keys));
  }

  async function adopt(written) {
    const keys = Object.keys(written);
    if (keys.length > KEYS_AT_ONCE) return reread(keys);
    adoptRecords(written);
    for (const each of collections) adoptEntries(each, each.entriesIn(written));
  }

  const load = (collection) =>
    inTurn(async () => {
      const { loaded, failed } = collection.slice.actions;
      const keys = await storage.getAllKeys().catch(() => null);
      dispatch(keys ? loaded(await readEntries(collection, keys)) : failed());
    });

  async function readRecords() {
    const texts = await inTime(
      inTurn(async () => {
        // If this fails, `watch` tries it again and reports it.
        await moveLocal().catch(() => {});
        return readEach(records.map(({ key }) => key));
      }),
    );
    const started = syncs.map(({ name, key, start }) => ({ name, ...start(texts[key]) }));
    const unreadable = started.filter(({ damaged }) => damaged).map(({ name }) => name);
    if (unreadable.length > 0) dispatch(readsFailed(unreadable));
    lastHanded = Object.fromEntries(started.map(({ name, entries }) => [name, entries]));
    return lastHanded;
  }

  /** Settles once every changed record has been written, or is waiting for room. */
  function writeRecords() {
    const [before, state] = [lastHanded, getState()];
    lastHanded = state;
    const changed = syncs.filter(({ name }) => state[name] !== before[name]);
    const writes = changed.map(({ name, write }) => attempt(name, () => inTurn(write)));
    return Promise.all([...writes, inTurn(() => {})]);
  }

  return {
    load,
    readRecords,
    writeRecords,

    /** Writes the texts that `decide(texts)` gives for what `keys` hold now, all or none. */
    async update(keys, decide) {
      storage.askToPersist();
      await inTurn(async () => adopt(await storage.update(keys, decide)));
      retry();
    },

    /** Starts the background work, once the records are in the store. The result stops it. */
    watch() {
      const moveLate = () => attempt("moved", () => inTurn(async () => adopt(await moveLocal())));
      const unwritten = () => Object.assign({}, ...syncs.map((sync) => sync.unwritten()));
      const timer = setInterval(retry, RETRY_MS);
      const stops = [
        () => clearInterval(timer),
        lifecycle.onVisibilityChange(() => Promise.all([writeRecords(), retry()])),
        storage.onOutsideChange((keys) => inTurn(() => reread(keys)).then(retry)),
        storage.local?.onOutsideChange(moveLate),
        storage.local?.onLastMoment(() => leaveUnwritten(unwritten(), services)),
      ];
      // The launch may have stopped waiting for the records, or another tab changed them since.
      inTurn(() => reread(records.map(({ key }) => key)));
      moveLate();
      collections.forEach(load);
      return () => stops.forEach((stop) => stop?.());
    },
  };
}
