import { createAction } from "@reduxjs/toolkit";

import { keyedBy, sameData } from "../../../modules/basics/index.js";
import { differingNames, withChanges } from "./storedRecord.js";

export const entriesAdopted = createAction("persistence/entriesAdopted");

/**
 * Keeps one record's slice and its key in step. The key is written only when an entry has changed
 * here, and then on top of what is stored at that moment, so that neither a failed read nor
 * another tab's entries are ever overwritten.
 */
export function createRecordSync(record, { storage, dispatch, getState }) {
  const { name, key, defaults } = record;
  // The entries as they were when the app and storage last agreed.
  let agreed = defaults;
  let lastParsed = {};
  const parse = (text) => (text === lastParsed.text ? lastParsed : record.parse(text));

  /** Takes on the entries that were changed elsewhere, and not here. */
  function adopt(text) {
    const { entries, damaged } = parse(text);
    const current = getState()[name];
    const changed = differingNames(entries, agreed).filter((entry) =>
      sameData(current[entry], agreed[entry]),
    );
    if (damaged || changed.length === 0) return;
    const changes = keyedBy(changed, (entry) => entries[entry]);
    agreed = withChanges(agreed, changes);
    dispatch(entriesAdopted({ name, changes }));
  }

  return {
    name,
    key,
    adopt,

    /** The `{entries, damaged}` to start from. The text is undefined if it could not be read. */
    start(text) {
      if (text === undefined) return { entries: defaults, damaged: true };
      lastParsed = parse(text);
      agreed = lastParsed.entries;
      return lastParsed;
    },

    async write() {
      const current = getState()[name];
      if (sameData(current, agreed)) return;
      if (record.isProgress) storage.askToPersist();
      let entries;
      const written = await storage.update([key], (texts) => {
        const stored = parse(texts[key]);
        entries = record.withEdits(stored.entries, agreed, current);
        return record.replace(stored, entries);
      });
      lastParsed = { text: written[key], entries };
      agreed = current;
      adopt(written[key]);
    },

    /** The entries that are not yet written, as `leaveUnwritten` takes them. */
    unwritten() {
      const current = getState()[name];
      const names = differingNames(current, agreed);
      const textOf = (entries) => JSON.stringify(keyedBy(names, (entry) => entries[entry]));
      return names.length > 0 ? { [key]: { before: textOf(agreed), after: textOf(current) } } : {};
    },
  };
}
