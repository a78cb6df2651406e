/** Text as search compares it: in one spelling, without case, accents, apostrophes or emphasis. */
export const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’*]/g, "")
    .toLowerCase()
    .replace(/[-–]/g, " ")
    .replace(/colou/g, "colo")
    .replace(/(fib|cent)er/g, "$1re")
    .replace(/z/g, "s");

export const wordsOf = (query) => fold(query).split(/\s+/).filter(Boolean);

const SHORT_WORD = 3;

/** Whether folded text has a word. A short one must start a word, or "TIR" would find "entirely". */
export const holds = (text, word) =>
  word.length > SHORT_WORD
    ? text.includes(word)
    : text.split(/[\s("]/).some((other) => other.startsWith(word));
