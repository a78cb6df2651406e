import { sayAmount } from "./numbers/format.js";
import { inEnglish, t } from "./translator.js";

/**
 * A message that has no language yet. It is plain data, so it can be stored or leave a worker.
 * @typedef {{key: string, values?: Object<string, string | number | Phrase | Amount>}} Phrase
 */

/** @returns {Phrase} */
export const phrase = (key, values) => (values ? { key, values } : { key });

function sayWith(translate, { key, values = {} }, units) {
  function sayValue(value) {
    if (value?.key) return sayWith(translate, value, units);
    return value?.amount === undefined ? value : sayAmount(value, units);
  }
  const said = Object.entries(values).map(([name, value]) => [name, sayValue(value)]);
  return translate(key, Object.fromEntries(said));
}

/** A phrase in the user's language, with its amounts in the reader's `units`. */
export const say = (words, units) => sayWith(t, words, units);

export const sayInEnglish = (words) => sayWith(inEnglish, words, { locale: "en" });

/** An error that is fit to show as `say(error.phrase)`. Its `message` is English, for scripts. */
export class PhrasedError extends Error {
  constructor(words, options) {
    super(sayInEnglish(words), options);
    this.phrase = words;
  }
}
