import { keyedBy, memoized, sameData } from "../../../modules/basics/index.js";
import { phrase, PhrasedError } from "../../../modules/text/index.js";
import { backUpCollection, planCollectionRestore } from "./collectionBackup.js";
import { createCollectionSlice } from "./collectionSlice.js";
import { KEY_PREFIX, setAside } from "./keys.js";
import { parseObject } from "./parseObject.js";

/**
 * One stored item before it is checked: its id and text, and whatever `summarize` gave. The text
 * is undefined if the device could not read it.
 * @typedef {{id: string, text?: string}} Entry
 */

/**
 * Declares items that are stored one to a key, each with an `id`. There is no index that could
 * disagree with them, and an item is checked only once it is asked for.
 * @param {object} declaration
 * @param declaration.name Its name in the store and in backups.
 * @param declaration.key Items are stored as `sundog:<key>:<id>`.
 * @param declaration.read Gives `{item, skipped}` from parsed JSON, or throws a PhrasedError.
 * @param [declaration.summarize] What a list needs of an item, from unchecked JSON.
 * @param [declaration.prepare] `(item, services)` gives the item as this device stores it.
 * @param [declaration.identity] What an item and its entry have in common with their other versions.
 * @param [declaration.merge] `(ours, theirs)` makes one of two versions, or is null to keep both.
 */
export function storedCollection({
  name,
  key,
  read,
  summarize = () => ({}),
  prepare = (item) => item,
  identity = ({ id }) => id,
  merge = (ours, theirs) => (sameData(ours, theirs) ? ours : null),
}) {
  const prefix = `${KEY_PREFIX}${key}:`;
  const slice = createCollectionSlice(name);
  const owns = (other) => other.startsWith(prefix);
  const entryOf = (id, text) =>
    text === null ? undefined : { ...summarize(parseObject(text) ?? {}), id, text };

  function entriesIn(texts) {
    const keys = Object.keys(texts).filter(owns);
    const ids = keys.map((own) => own.slice(prefix.length));
    return keyedBy(ids, (id) => entryOf(id, texts[prefix + id]));
  }

  const contentOf = memoized(({ id, text }) => {
    if (text === undefined) return { problem: phrase("library:problems.unreadable") };
    const data = parseObject(text);
    if (!data) return { problem: phrase("library:problems.damaged") };
    try {
      const { item, skipped } = read(data);
      // Saving what is left would drop the rest for good.
      if (skipped > 0) return { problem: phrase("library:problems.unknownParts") };
      return { item: { ...item, id } };
    } catch (error) {
      if (error instanceof PhrasedError) return { problem: error.phrase };
      throw error;
    }
  });

  const textsOf = (item, services) => ({
    [prefix + item.id]: JSON.stringify(prepare(item, services)),
  });
  // What could not be read back is never written.
  const checkedTextsOf = (item, services) => textsOf(read(item).item, services);

  const collection = {
    name,
    slice,
    owns,
    entriesIn,
    selectEntries: (state) => state[name].entries,
    selectStatus: (state) => state[name].status,

    /** An entry's `{item}`, or the phrase for its `{problem}`. */
    contentOf,

    // These thunks settle only once storage has, and all but `load` reject if it failed.
    load: () => (_, __, services) => services.persistence.load(collection),

    put: (items) => (_, __, services) =>
      services.persistence.update([], () =>
        Object.assign({}, ...items.map((item) => checkedTextsOf(item, services))),
      ),

    remove: (ids) => (_, __, services) =>
      services.persistence.update([], () =>
        Object.fromEntries(ids.map((id) => [prefix + id, null])),
      ),

    /** Stores the item that `decide(entry)` makes of what is under `id`, and gives `{old, item}`. */
    change: (id, decide) => async (_, __, services) => {
      let old, item;
      await services.persistence.update([prefix + id], (texts) => {
        old = entriesIn(texts)[id];
        item = decide(old);
        const replacesDamaged = old && item.id === id && contentOf(old).problem;
        return {
          ...(replacesDamaged && setAside(prefix + id, old.text)),
          ...checkedTextsOf(item, services),
        };
      });
      return { old, item };
    },

    // An item that was changed both here and in a tab of 1.0.0 is kept in both versions.
    combine: ({ after }, { newId }) => ({ [prefix + newId()]: after }),
    backUp: (state) => backUpCollection(collection, state),
    planRestore: (data, tools) =>
      planCollectionRestore({ ...collection, read, identity, merge, textsOf }, data, tools),
  };
  return collection;
}
