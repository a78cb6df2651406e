import { sumOf } from "../basics/index.js";
import { createScheme } from "./defaults.js";
import { LIMITS, SCHEMA_VERSION } from "./limits.js";
import { decodeFragment, findFragment } from "./links.js";
import { parseJson } from "./parseJson.js";
import { checkVersion, readScheme } from "./readScheme.js";
import { SchemeError, within } from "./SchemeError.js";

/** A scheme's parts in the order of a file. The preview's path belongs to one device alone. */
function exported(scheme) {
  const { id, name, elements, annotations, overlays, view, sourceExampleId, createdAt, updatedAt } =
    createScheme(scheme);
  return {
    schemaVersion: scheme.schemaVersion ?? SCHEMA_VERSION,
    id,
    name,
    elements,
    annotations,
    overlays,
    view,
    sourceExampleId,
    createdAt,
    updatedAt,
    previewPng: "",
  };
}

export function serializeScheme(scheme) {
  return `${JSON.stringify(exported(scheme), null, 2)}\n`;
}

const withoutReadouts = (key, value) => (key === "readout" ? undefined : value);

/**
 * Many schemes as one file, one to a line, with the app's other `records`. The schemes are too many
 * to trace for their readouts.
 */
export function serializeBackup(schemes, records = {}) {
  const lines = schemes.map((scheme) => JSON.stringify(exported(scheme), withoutReadouts));
  return `{"schemaVersion":${SCHEMA_VERSION},"records":${JSON.stringify(records)},"schemes":[\n${lines.join(",\n")}\n]}\n`;
}

/** Refuses a file by its size, so that a huge one need not be read. */
export function checkFileSize(bytes, { mayBeBackup = true } = {}) {
  if (bytes <= (mayBeBackup ? LIMITS.backupBytes : LIMITS.schemeBytes)) return;
  const [scheme, backup] = [LIMITS.schemeBytes / 1e6, LIMITS.backupBytes / 1e6];
  throw new SchemeError(
    `This file is too large. The limit is ${scheme} MB for a scheme and ${backup} MB for a backup.`,
  );
}

function readBackup(data) {
  checkVersion(data);
  if (data.schemes.length + Object.keys(data.records ?? {}).length === 0)
    throw new SchemeError("This backup is empty.");
  if (data.schemes.length > LIMITS.backupSchemes) {
    throw new SchemeError(`A backup holds at most ${LIMITS.backupSchemes} schemes.`);
  }
  return data.schemes.map((scheme, index) =>
    within(`Scheme ${index + 1} of this backup: `, () => readScheme(scheme)),
  );
}

function readImport(text) {
  checkFileSize(text.length, { mayBeBackup: text.includes('"schemes"') });
  const trimmed = text.trim();
  if (trimmed === "") throw new SchemeError("There is nothing to import: it is empty.");
  const fragment = /^[{[]/.test(trimmed) ? null : findFragment(trimmed);
  if (fragment) return { format: "link", results: [decodeFragment(fragment)] };
  const data = parseJson(text);
  if (Array.isArray(data?.schemes) && !data.elements) {
    return { format: "backup", results: readBackup(data), records: { ...data.records } };
  }
  return { format: "scheme", results: [readScheme(data)] };
}

/** `{format, schemes, skipped}` from whatever was picked or pasted: "scheme", "backup" or "link". */
export function parseImport(text) {
  const { results, ...found } = readImport(text);
  return {
    ...found,
    schemes: results.map(({ scheme }) => scheme),
    skipped: sumOf(results, ({ skipped }) => skipped),
  };
}

/** `{scheme, skipped}` from one scheme's JSON or link. */
export function parseScheme(text) {
  const { format, results } = readImport(text);
  if (format === "backup") throw new SchemeError("This is a backup, not a single scheme.");
  return results[0];
}
