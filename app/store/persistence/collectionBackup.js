import { groupBy, sumOf } from "../../../modules/basics/index.js";
import { phrase, PhrasedError } from "../../../modules/text/index.js";
import { mapWithPauses } from "./mapWithPauses.js";

export async function backUpCollection({ selectEntries, contentOf }, state) {
  const contents = await mapWithPauses(Object.values(selectEntries(state)), contentOf);
  const data = contents.flatMap(({ item }) => item ?? []);
  return { data, unreadable: contents.length - data.length };
}

function readAll({ read }, data) {
  if (!Array.isArray(data)) throw new PhrasedError(phrase("library:backup.damaged"));
  return mapWithPauses(data, (given, index) => {
    try {
      return read(given);
    } catch (error) {
      if (!(error instanceof PhrasedError)) throw error;
      const place = { number: index + 1, reason: error.phrase };
      throw new PhrasedError(phrase("library:backup.item", place));
    }
  });
}

/** Merges each of a backup's items with its version here, or adds it. None is ever replaced. */
export async function planCollectionRestore(collection, data, { state, services }) {
  const { selectEntries, contentOf, identity, merge, textsOf } = collection;
  const entries = selectEntries(state);
  const versions = groupBy(Object.values(entries), identity);
  const takenIds = new Set(Object.keys(entries));
  const results = await readAll(collection, data);
  const report = { added: 0, known: 0, skipped: sumOf(results, ({ skipped }) => skipped ?? 0) };
  const changes = {};

  function restore({ item }) {
    for (const entry of versions.get(identity(item)) ?? []) {
      const ours = contentOf(entry).item;
      const merged = ours && merge(ours, item);
      if (!merged) continue;
      if (merged !== ours) Object.assign(changes, textsOf(merged, services));
      report.known += 1;
      return;
    }
    // An id becomes part of a key, and on a phone of a file's name.
    const id =
      takenIds.has(item.id) || !/^[a-z\d-]{1,40}$/i.test(item.id) ? services.newId() : item.id;
    takenIds.add(id);
    Object.assign(changes, textsOf({ ...item, id }, services));
    report.added += 1;
  }

  await mapWithPauses(results, restore);
  return { keys: [], decide: () => changes, report };
}
