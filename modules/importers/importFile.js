import { getBOMEncoding, legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { runWithPauses } from "../basics/index.js";
import { checkFileSize, parseImportInSteps, SchemeError } from "../scheme/index.js";
import { phrase, say } from "../text/index.js";
import { otherFormatOf } from "./formats.js";
import { refuseOtherFile } from "./otherFiles.js";

/**
 * @typedef {object} Imported
 * @property {"scheme" | "link" | "backup" | "classwork" | "zemax" | "opticalBench" | "rayOptics"} format
 * @property {object[]} schemes A backup or a message with several links has more than one
 * @property {object} [scheme] The first of them
 * @property {string[]} notes What was left out or approximated, in the user's language
 * @property {object} [records] What else a backup holds
 * @property {{name?: string, text: string}[]} [texts] Those of "classwork", for modules/tasks
 */

const START_LENGTH = 1024;

function* importSundog(text, name) {
  yield;
  const { notes, ...found } = yield* parseImportInSteps(text);
  if (found.format === "classwork") return { ...found, notes, texts: [{ name, text }] };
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

async function importOther({ id, read, content }, fileName, answers) {
  const { scheme, notes } = await read(content, fileName, answers);
  return {
    format: id,
    scheme,
    schemes: [scheme],
    notes: [...new Set(notes.map((note) => say(note)))],
  };
}

function bytesOfText(content, fileName) {
  checkFileSize(content.byteLength);
  const bytes = new Uint8Array(content);
  refuseOtherFile(legacyHookDecode(bytes.subarray(0, START_LENGTH)), fileName);
  return bytes;
}

function* importBytes(content, fileName, answers) {
  const bytes = bytesOfText(content, fileName);
  const other = otherFormatOf(legacyHookDecode(bytes), fileName);
  yield;
  if (!other) return yield* importSundog(exactText(bytes), fileName);
  if (other.needsExactText) exactText(bytes);
  return importOther(other, fileName, answers);
}

export const textOfFile = (content, fileName = "") => exactText(bytesOfText(content, fileName));

/**
 * @param {Uint8Array | ArrayBuffer} content
 * @param {import("./problems.js").Answers} [answers]
 * @returns {Promise<Imported>} It rejects with a SchemeError, which is fit to show.
 */
export const importFile = (content, fileName = "", answers = {}) =>
  runWithPauses(importBytes(content, fileName, answers));

/** The same for pasted text. */
export async function importText(text, answers = {}) {
  refuseOtherFile(text.slice(0, START_LENGTH), "");
  const other = otherFormatOf(text, "");
  return other ? importOther(other, "", answers) : runWithPauses(importSundog(text));
}
