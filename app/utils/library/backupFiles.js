import { LIMITS, serializeBackup } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { jsonFile } from "./jsonFiles.js";

const fits = (text) => new TextEncoder().encode(text).length <= LIMITS.backupBytes;

// A file past the importer's limits could never be restored. Restoring merges, so parts add up.
function inParts(schemes, records) {
  const text = schemes.length <= LIMITS.backupSchemes && serializeBackup(schemes, records);
  if (schemes.length < 2 || (text && fits(text))) return [text];
  const half = schemes.length >> 1;
  return [...inParts(schemes.slice(0, half), records), ...inParts(schemes.slice(half), {})];
}

const localDate = (now) =>
  [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((number) => String(number).padStart(2, "0"))
    .join("-");

/** The files for what `gatherBackup` gave: one, unless the library is very large. */
export function backupFiles({ schemes, ...records }, now) {
  const texts = inParts(schemes, records);
  const key = texts.length > 1 ? "library:backup.partName" : "library:backup.fileName";
  return texts.map((text, i) =>
    jsonFile(t(key, { date: localDate(now), number: i + 1, total: texts.length }), text),
  );
}
