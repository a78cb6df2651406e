// The languages as they lie in modules/text.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename, dirname, sep } from "node:path";

const TEXT_FOLDER = "modules/text";

const SETTINGS_FILE = "language.json";
const PLURAL_FORM = /_(?:zero|one|two|few|many|other)$/;

/**
 * A language's folder.
 * @typedef {object} Catalogue
 * @property {string} code
 * @property {string} folder
 * @property {{name: string, signConvention: string}} settings
 * @property {{path: string, topic: string, part: string, messages: object}[]} files  a file's
 *   `part` is its subfolder, or "main"
 */

function readJson(path) {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${path}: ${error.message}`);
  }
}

/** @returns {Catalogue} */
export function readCatalogue(code) {
  const folder = `${TEXT_FOLDER}/${code}`;
  const files = readdirSync(folder, { recursive: true })
    .map((path) => path.replaceAll(sep, "/"))
    .filter((path) => path.endsWith(".json") && path !== SETTINGS_FILE)
    .sort()
    .map((path) => ({
      path,
      topic: basename(path, ".json"),
      part: dirname(path) === "." ? "main" : dirname(path),
      messages: readJson(`${folder}/${path}`),
    }));
  return { code, folder, settings: readJson(`${folder}/${SETTINGS_FILE}`), files };
}

/** The code of every language but English. */
export const translationCodes = () =>
  readdirSync(TEXT_FOLDER)
    .filter((code) => code !== "en" && existsSync(`${TEXT_FOLDER}/${code}/${SETTINGS_FILE}`))
    .sort();

/** By the name of each part, its topics as JSON. */
export function partsOf({ files }) {
  const parts = {};
  for (const { part, topic, messages } of files) (parts[part] ??= {})[topic] = messages;
  return Object.entries(parts).map(([part, topics]) => [part, JSON.stringify(topics)]);
}

/** A catalogue as the Language that modules/text loads. */
export function languageOf(catalogue) {
  const { code, settings } = catalogue;
  const parts = partsOf(catalogue).map(([part, json]) => [part, async () => ({ default: json })]);
  return { code, locale: code, ...settings, parts: Object.fromEntries(parts) };
}

function leavesOf(value, key) {
  if (Array.isArray(value)) return value.flatMap((item, i) => leavesOf(item, `${key}[${i}]`));
  if (typeof value !== "object" || value === null) return [[key, value]];
  const start = key.endsWith(":") ? key : `${key}.`;
  return Object.entries(value).flatMap(([name, item]) => leavesOf(item, start + name));
}

/**
 * Every message as `{path, forms}`, by its key. A plural's forms are named "_one", "_other" and so
 * on, and any other message has one form, named "".
 */
export function messagesOf({ files }) {
  const all = new Map();
  for (const { path, topic, messages } of files) {
    for (const [fullKey, text] of leavesOf(messages, `${topic}:`)) {
      const key = fullKey.replace(PLURAL_FORM, "");
      if (!all.has(key)) all.set(key, { path, forms: {} });
      all.get(key).forms[fullKey.slice(key.length)] = text;
    }
  }
  return all;
}
