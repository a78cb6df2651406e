import { inEnglish, t } from "./translator.js";

/**
 * A message that has no language yet. It is plain data, so it can be stored or leave a worker.
 * @typedef {{key: string, values?: Object<string, string | number | Phrase>}} Phrase
 */

/** @returns {Phrase} */
export const phrase = (key, values) => (values ? { key, values } : { key });

function sayWith(translate, { key, values = {} }) {
  const said = Object.entries(values).map(([name, value]) => [
    name,
    value?.key ? sayWith(translate, value) : value,
  ]);
  return translate(key, Object.fromEntries(said));
}

/** A phrase in the user's language. */
export const say = (words) => sayWith(t, words);

export const sayInEnglish = (words) => sayWith(inEnglish, words);

/** An error that is fit to show as `say(error.phrase)`. Its `message` is English, for scripts. */
export class PhrasedError extends Error {
  constructor(words, options) {
    super(sayInEnglish(words), options);
    this.phrase = words;
  }
}
