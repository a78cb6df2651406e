// Choosing, loading and switching the language. English is always there, as errors carry it.
import english from "./en/language.json" with { type: "json" };
import { addTopics, translateInto } from "./translator.js";

/**
 * @typedef {object} Language
 * @property {string} code  its folder's name, such as "es" or "zh-Hans"
 * @property {string} locale  the code with the reader's region, such as "es-MX", for numbers and dates
 * @property {string} name  its own
 * @property {"realIsPositive" | "cartesian"} signConvention  that of its textbooks
 * @property {Object<string, () => Promise<{default: string}>>} [parts]  each loads topics as JSON:
 *   `main` for the files at the top of its folder, and one for each subfolder
 */

export const SIGN_CONVENTIONS = ["realIsPositive", "cartesian"];

/** @type {Language} */
export const ENGLISH = { code: "en", locale: "en", ...english };

const REGION = /-(?:[A-Z]{2}|\d{3})\b/;

const baseOf = (tag) => tag.split("-")[0];

/**
 * Of `languages`, the one that the user has `chosen` by its code, or else the best for a device that
 * prefers `locales`, in their order. It takes its region from the device.
 */
export function languageFor(languages, locales, chosen = null) {
  const nearest = (tag) =>
    languages.find(({ code }) => `${tag}-`.startsWith(`${code}-`)) ??
    languages.find(({ code }) => baseOf(code) === baseOf(tag));
  const language = [chosen ?? "", ...locales].map(nearest).find(Boolean) ?? ENGLISH;
  const { code } = language;
  const [region] = locales.find((tag) => baseOf(tag) === baseOf(code))?.match(REGION) ?? [];
  return { ...language, locale: region ? code.replace(REGION, "") + region : code };
}

let current = ENGLISH;
const wantedParts = new Set(["main"]);
const jsonByLocale = {};

/** @returns {Language} */
export const currentLanguage = () => current;

function addPart({ locale }, part, json) {
  (jsonByLocale[locale] ??= {})[part] = json;
  addTopics(JSON.parse(json), locale);
}

/** Loads as much of a language as has been needed of any. */
export async function loadLanguage(language) {
  const { locale, parts = {} } = language;
  const lacking = [...wantedParts].filter((part) => parts[part] && !jsonByLocale[locale]?.[part]);
  if (lacking.length === 0) return;
  const load = async (part) => addPart(language, part, (await parts[part]()).default);
  await Promise.all(lacking.map(load));
  // More may have been wanted meanwhile.
  await loadLanguage(language);
}

/** What a lazy `script` resolves to, once the subfolders of words that it shows have come too. */
export async function withLongTexts(parts, script) {
  parts.forEach((part) => wantedParts.add(part));
  const [loaded] = await Promise.all([script, loadLanguage(current)]);
  return loaded;
}

/** From now on, words and numbers are those of a language that has been loaded. */
export function switchLanguage(language) {
  current = language;
  translateInto(language.locale);
}

/** The current language as plain data, without its long texts, for another thread to adopt. */
export function packLanguage() {
  const { parts, ...language } = current;
  return { ...language, json: jsonByLocale[current.locale]?.main };
}

export function adoptLanguage({ json, ...language }) {
  if (json) addPart(language, "main", json);
  switchLanguage(language);
}
