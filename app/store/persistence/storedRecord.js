import * as v from "valibot";

import { isRecord, sameData } from "../../../modules/basics/index.js";
import { KEY_PREFIX, setAside } from "./keys.js";
import { parseObject } from "./parseObject.js";

const first = (value) => value;

export const differingNames = (a, b) =>
  Object.keys({ ...a, ...b }).filter((name) => !sameData(a[name], b[name]));

/** `entries` after `changes`, in which undefined removes an entry. */
export function withChanges(entries, changes) {
  const all = Object.entries({ ...entries, ...changes });
  return Object.fromEntries(all.filter(([, value]) => value !== undefined));
}

/**
 * Declares a slice that outlasts the app: an object of independent entries, under one key.
 * @param {object} declaration
 * @param declaration.slice Its name is the key, and its initial state holds the defaults.
 * @param declaration.schemaOf The Valibot schema that reads the entry of a given name.
 * @param [declaration.merge] `(ours, theirs)` for an entry changed in two places. Ours by default.
 * @param [declaration.isProgress] Whether Reset progress clears it.
 * @param [declaration.toBackup] The entries that belong in a backup. All by default.
 * @param [declaration.fromBackup] `(entries, state)` gives those to restore. All by default.
 */
export function storedRecord(declaration) {
  const { slice, schemaOf, isProgress = false } = declaration;
  const { merge = first, toBackup = first, fromBackup = first } = declaration;
  const key = KEY_PREFIX + slice.name;
  const defaults = slice.getInitialState();

  // Each entry is checked alone, so that a damaged one hides no other.
  function check(data) {
    const record = { entries: { ...defaults }, damaged: !isRecord(data) };
    for (const [name, value] of Object.entries(record.damaged ? {} : data)) {
      const { success, output } = v.safeParse(schemaOf(name), value);
      if (success && !(name in Object.prototype)) record.entries[name] = output;
      else record.damaged = true;
    }
    return record;
  }

  const parse = (text) => ({ text, ...check(parseObject(text ?? "{}")) });

  /** `stored` with the edits that led from `before` to `after`. */
  function withEdits(stored, before, after) {
    const changes = differingNames(after, before).map((name) => {
      const [ours, theirs] = [after[name], stored[name]];
      const isContested = ![ours, theirs].includes(undefined) && !sameData(theirs, before[name]);
      return [name, isContested ? merge(ours, theirs) : ours];
    });
    return withChanges(stored, Object.fromEntries(changes));
  }

  /** What to write so that `entries` take the place of a parsed record. */
  const replace = ({ text, damaged }, entries) => ({
    ...(damaged && setAside(key, text)),
    [key]: JSON.stringify(entries),
  });

  return {
    name: slice.name,
    slice,
    key,
    defaults,
    isProgress,
    parse,
    withEdits,
    replace,
    owns: (other) => other === key,

    combine({ stored, before, after }) {
      const record = parse(stored);
      const entries = withEdits(record.entries, parse(before).entries, parse(after).entries);
      return replace(record, entries);
    },

    backUp: async (state) => ({ data: toBackup(state[slice.name]), unreadable: 0 }),

    async planRestore(data, { state }) {
      const { entries, damaged } = check(data);
      const restored = { ...defaults, ...fromBackup(entries, state) };
      function decide(texts) {
        const record = parse(texts[key]);
        return replace(record, withEdits(restored, defaults, record.entries));
      }
      return { keys: [key], decide, report: { damaged } };
    },
  };
}
