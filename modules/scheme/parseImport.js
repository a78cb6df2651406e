import { isRecord, runToEnd, sumOf } from "../basics/index.js";
import { phrase } from "../text/index.js";
import { isClasswork } from "./classwork.js";
import { typeOf } from "./documents.js";
import { findLinks } from "./findLinks.js";
import { LIMITS } from "./limits.js";
import { readSparseScheme } from "./links.js";
import { parseJson } from "./parseJson.js";
import { readScheme } from "./readScheme.js";
import { refusal, SchemeError, within } from "./SchemeError.js";

// A link in one of a scheme's own labels is not what is being imported.
const MEANT_AS_JSON = /^\s*\{\s*"|"(?:elements|schemes)"\s*:/;

/** Refuses a file by its size, so that a huge one need not be read. */
export function checkFileSize(bytes, { mayBeBackup = true } = {}) {
  if (bytes <= (mayBeBackup ? LIMITS.backupBytes : LIMITS.schemeBytes)) return;
  throw refusal("fileTooLarge", {
    scheme: LIMITS.schemeBytes / 1e6,
    backup: LIMITS.backupBytes / 1e6,
  });
}

/**
 * What a picked or pasted text holds: each link in it, or else its JSON as one `{type, data}`.
 * @returns {import("./findLinks.js").FoundLink[]}
 */
export function findDocuments(text) {
  checkFileSize(text.length, { mayBeBackup: text.includes('"schemes"') });
  if (text.trim() === "") throw refusal("empty");
  const links = MEANT_AS_JSON.test(text) ? [] : findLinks(text);
  if (links.length > 0) return links;
  const data = parseJson(text);
  return [{ type: typeOf(data), data }];
}

/** Links that cannot be opened are noted, unless there is no other. */
function* readLinks(links) {
  const results = [];
  const failures = [];
  for (const { data, error, line } of links.filter(({ isRepeat }) => !isRepeat)) {
    try {
      if (error) throw error;
      results.push(readSparseScheme(data));
    } catch (reason) {
      if (!(reason instanceof SchemeError)) throw reason;
      failures.push({ line, problem: reason.phrase });
    }
    yield;
  }
  if (results.length === 0) throw new SchemeError(failures[0].problem);
  const notes = failures.map((failure) => phrase("scheme:notes.linkSkipped", failure));
  return { format: "link", results, notes };
}

function* readBackup(data) {
  const { schemes } = data;
  const records = isRecord(data.records) ? data.records : {};
  if (!Array.isArray(schemes)) throw refusal("notList", { name: "schemes" });
  if (schemes.length + Object.keys(records).length === 0) throw refusal("backupEmpty");
  if (schemes.length > LIMITS.backupSchemes) {
    throw refusal("tooMany.schemes", { most: LIMITS.backupSchemes, found: schemes.length });
  }
  const results = [];
  for (const scheme of schemes) {
    results.push(within("backup", { number: results.length + 1 }, () => readScheme(scheme)));
    yield;
  }
  return { format: "backup", results, records };
}

function* readDocuments(documents) {
  const [{ fragment, type, data }] = documents;
  if (documents.some(isClasswork) && !documents.some((it) => it.type === "scheme"))
    return { format: "classwork", results: [] };
  if (fragment) return yield* readLinks(documents);
  if (type === "backup") return yield* readBackup(data);
  return { format: "scheme", results: [readScheme(data)] };
}

const namedNotes = ({ scheme, notes }) =>
  notes.map((note) => phrase("scheme:notes.inScheme", { name: scheme.name, note }));

/**
 * `{format, schemes, skipped, notes}` from whatever was picked or pasted. The format is "scheme",
 * "link" or "backup", and a backup adds its `records`. Tasks and answers, which are left for
 * modules/tasks to read, are "classwork". It yields after each scheme.
 */
export function* parseImportInSteps(text) {
  const { results, notes = [], ...found } = yield* readDocuments(findDocuments(text));
  return {
    ...found,
    schemes: results.map(({ scheme }) => scheme),
    skipped: sumOf(results, ({ skipped }) => skipped),
    notes: notes.concat(results.length === 1 ? results[0].notes : results.flatMap(namedNotes)),
  };
}

/**
 * One scheme from its JSON, or from the first whole link in a text.
 * @returns {import("./readScheme.js").ReadScheme}
 */
export function parseScheme(text) {
  const documents = findDocuments(text);
  const [{ fragment, data }] = documents;
  return fragment ? runToEnd(readLinks(documents)).results[0] : readScheme(data);
}
