import { getBOMEncoding, legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { runWithPauses } from "../basics/index.js";
import { checkFileSize, parseImportInSteps, SchemeError } from "../scheme/index.js";
import { phrase, say } from "../text/index.js";
import { refuseOtherFile } from "./otherFiles.js";

/**
 * @typedef {object} Imported
 * @property {"scheme" | "link" | "backup"} format
 * @property {object[]} schemes A backup or a message with several links has more than one
 * @property {object} [scheme] The first of them
 * @property {string[]} notes What was left out, in the user's language
 * @property {object} [records] What else a backup holds
 */

const START_LENGTH = 1024;

async function importSundog(text) {
  const { notes, ...found } = await runWithPauses(parseImportInSteps(text));
  return { ...found, scheme: found.schemes[0], notes: notes.map((note) => say(note)) };
}

// An older encoding cannot be told from its bytes, and a guess would garble names and labels.
function exactText(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new SchemeError(phrase("importing:notUtf8"), { cause });
  }
}

/**
 * @param {Uint8Array | ArrayBuffer} content
 * @returns {Promise<Imported>} It rejects with a SchemeError, which is fit to show.
 */
export async function importFile(content, fileName = "") {
  checkFileSize(content.byteLength);
  const bytes = new Uint8Array(content);
  refuseOtherFile(legacyHookDecode(bytes.subarray(0, START_LENGTH)), fileName);
  return importSundog(exactText(bytes));
}

/** The same for pasted text. */
export async function importText(text) {
  refuseOtherFile(text.slice(0, START_LENGTH), "");
  return importSundog(text);
}
