import { runWithPauses } from "../../../modules/basics/index.js";
import { LIMITS, serializeBackupInSteps } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { jsonFile } from "../files.js";

// A character takes at most three bytes, so only a very long text needs counting.
const fits = (text) =>
  3 * text.length <= LIMITS.backupBytes ||
  new TextEncoder().encode(text).length <= LIMITS.backupBytes;

// A file past the importer's limits could never be restored. Restoring merges, so parts add up.
function* inParts(schemes, records) {
  if (schemes.length <= LIMITS.backupSchemes) {
    const text = yield* serializeBackupInSteps(schemes, records);
    if (schemes.length < 2 || fits(text)) return [text];
  }
  const half = schemes.length >> 1;
  const first = yield* inParts(schemes.slice(0, half), records);
  return first.concat(yield* inParts(schemes.slice(half), {}));
}

const localDate = (now) =>
  [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((number) => String(number).padStart(2, "0"))
    .join("-");

/** The files for what `gatherBackup` gave: one, unless the library is very large. */
export async function backupFiles({ schemes, ...records }, now) {
  const texts = await runWithPauses(inParts(schemes, records));
  const key = texts.length > 1 ? "library:backup.partName" : "library:backup.fileName";
  return texts.map((text, i) =>
    jsonFile(t(key, { date: localDate(now), number: i + 1, total: texts.length }), text),
  );
}
