import { isRecord } from "../basics/index.js";
import { phrase } from "../text/index.js";
import { shortened } from "./SchemeError.js";

const MOST_NAMES = 6;

export function nameList(names) {
  const distinct = [...new Set(names)];
  const shown = distinct.slice(0, MOST_NAMES).map(shortened);
  return (distinct.length > MOST_NAMES ? [...shown, "…"] : shown).join(", ");
}

/** Adds to `names` each key of `given`, at any depth, that what was `kept` of it lacks. */
export function collectUnknownFields(given, kept, names) {
  for (const name in given) {
    if (!Object.hasOwn(kept, name)) names.add(name);
    else if (isRecord(given[name]) && isRecord(kept[name])) {
      collectUnknownFields(given[name], kept[name], names);
    }
  }
}

/** What the reader left out of a scheme, as phrases. */
export function notesOn({ unknownKinds, unknownFields }) {
  return Object.entries({ unknownKinds, unknownFields: [...unknownFields] })
    .filter(([, names]) => names.length > 0)
    .map(([id, names]) =>
      phrase(`scheme:notes.${id}`, { count: names.length, names: nameList(names) }),
    );
}
