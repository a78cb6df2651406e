// Holds a translation to the English.
import { messagesOf } from "./catalogues.js";
import { readStamps, stateOf } from "./stamps.js";

// Lists of words, of which a language may have none.
const MAY_BE_EMPTY = /^(catalog:search\.(wordEndings|equivalents)$|common:typedWords\.)/;

// No count reaches a million, for which French, Spanish and Portuguese have a form of their own.
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

const PLACEHOLDER = /{{[^{}]*}}/g;
const EMPHASIS = /(\*{1,2})([^*]+)\1/g;
const LETTER = /[\p{L}\p{N}]/u;
const PUNCTUATION = /\p{P}/u;

function placeholdersIn(text) {
  const found = (text.match(PLACEHOLDER) ?? []).map((it) => it.replace(/, *midSentence/, ""));
  const strayBraces = text.replace(PLACEHOLDER, "").match(/[{}]/g) ?? [];
  return [...new Set(found), ...strayBraces].sort().join(" ") || "none";
}

function markupIn(text) {
  const marks = Array.from(text.matchAll(EMPHASIS), ([span, mark]) =>
    span === text ? `${mark}all${mark}` : `${mark}…${mark}`,
  );
  const others = text.replace(EMPHASIS, "x").match(/\*|\n|^(?:[->]|#+|\d\.)(?= )/g) ?? [];
  return [...marks, ...others].sort().join(" ").replaceAll("\n", "\\n") || "none";
}

/** Markdown shows the asterisks if a space lies just inside them, or punctuation with a letter outside. */
function hasBrokenEmphasis(message) {
  const text = message.replace(PLACEHOLDER, "x");
  const breaks = (inside, outside = " ") =>
    /\s/.test(inside) || (PUNCTUATION.test(inside) && LETTER.test(outside));
  return [...text.matchAll(EMPHASIS)].some(
    ({ 0: span, 2: words, index }) =>
      breaks(words[0], text[index - 1]) || breaks(words.at(-1), text[index + span.length]),
  );
}

/** `models` are the English texts that it may follow, the nearest first. */
function textFault(text, models) {
  for (const [what, read] of Object.entries({ placeholders: placeholdersIn, markup: markupIn })) {
    if (!models.map(read).includes(read(text)))
      return `${what}: ${read(text)}, but English has ${read(models[0])}`;
  }
  return hasBrokenEmphasis(text) && "markup: put the space or punctuation outside the asterisks";
}

function messageFault(key, source, translated, pluralForms) {
  if (!translated) return "missing";
  if (translated.path !== source.path) return `misplaced in ${translated.path}`;
  const { _other: plural, _zero: none } = source.forms;
  const needed = plural ? [...pluralForms, ...(none ? ["_zero"] : [])] : [""];
  const lacking = needed.filter((form) => !(form in translated.forms));
  if (lacking.length > 0) return plural ? `plural: lacks ${lacking.join(", ")}` : "not a plural";

  for (const [form, text] of Object.entries(translated.forms)) {
    if (!needed.includes(form) && form !== "_zero") return `plural: ${key}${form} is never used`;
    if (typeof text !== "string" || !(text.trim() || MAY_BE_EMPTY.test(key))) return "missing";
    const fault = textFault(text, [source.forms[form], plural].filter(Boolean));
    if (fault) return fault;
  }
  return null;
}

/** What is wrong with a translation, as `{path, key, fault, source, translated}` in English's order. */
export function findFaults(english, translation) {
  const [sources, messages] = [english, translation].map(messagesOf);
  const stamps = readStamps(translation);
  const rules = new Intl.PluralRules(translation.code);
  const pluralForms = new Set(COUNTS.map((count) => `_${rules.select(count)}`));

  return [...new Set([...sources.keys(), ...messages.keys()])].flatMap((key) => {
    const [source, translated] = [sources.get(key), messages.get(key)];
    const fault = source
      ? (messageFault(key, source, translated, pluralForms) ??
        stateOf(source, translated, stamps.get(key)))
      : "unused";
    const { path } = source ?? translated;
    return fault === "current" ? [] : { path, key, fault, source, translated };
  });
}
