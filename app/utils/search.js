import { t } from "../../modules/text/index.js";

const ACCENTS_AND_EMPHASIS = /[\u0300-\u036f*]/g;
// Letters that Unicode does not take apart.
const LIGATURES = { æ: "ae", œ: "oe", ß: "ss" };
// A little word that leans on the next, as in "l’eau": a word of its own, which a query may get wrong.
const ELISION = /\b([cdjlmnst]|qu)['’](?=[aeiouhy])/g;
const PUNCTUATION = /[\s!-/:-@[-`{-\u00bf\u2000-\u206f\u2212\u3000-\u303f]+/g;
// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const CHARACTER_OR_NUMBER = /[\u3040-\u30ff\u3400-\u9fff]|\d+/g;

// Below these lengths, "TIR" would find "entirely", and "lens" without its "s" would find "length".
const FOUND_INSIDE_WORDS = 4;
const STEM_OF_LONGER_WORDS = 5;

const plainLetters = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_EMPHASIS, "")
    .replace(/[æœß]/g, (letter) => LIGATURES[letter]);

/** A text's words, one space apart, without case, accents or punctuation. */
const fold = (text) =>
  plainLetters(text)
    .replace(ELISION, "$1 ")
    .replace(/['’]/g, "")
    .replace(CHARACTER_OR_NUMBER, " $& ")
    .replace(PUNCTUATION, " ")
    .trim();

/** The folded text, followed by its copies in the language's other spellings and terms. */
function searchable(text, equivalents) {
  const folded = fold(text);
  const copies = equivalents.flatMap((terms) =>
    terms
      .filter((term) => folded.includes(term))
      .flatMap((term) => terms.map((other) => folded.split(term).join(other))),
  );
  return ` ${[...new Set([folded, ...copies])].join(" | ")} `;
}

/** What to look for on behalf of one typed word. A space ties it to the edge of a word. */
function formsOf(word, endings) {
  const stems = endings
    .filter((ending) => word.endsWith(ending) && word.length > ending.length + 2)
    .map((ending) => word.slice(0, -ending.length));
  return [
    word.length < FOUND_INSIDE_WORDS ? ` ${word}` : word,
    ...stems.map((stem) => (stem.length < STEM_OF_LONGER_WORDS ? ` ${stem} ` : ` ${stem}`)),
  ];
}

const listed = (key) =>
  t(key)
    .split(/[,，、]/)
    .filter(fold);

/**
 * `matches(text)`: whether a text has every word of `query`, whole or begun, in any order and with
 * any ending. Null for a blank query.
 */
export function matcherFor(query) {
  const typed = query.trim();
  if (typed === "") return null;
  const words = plainLetters(typed)
    .replace(ELISION, "")
    .split(/[\s,;、]+/)
    .map(fold)
    .filter(Boolean);
  if (words.length === 0) return (text) => text.includes(typed);

  const endings = listed("catalog:search.wordEndings").map(fold);
  const equivalents = listed("catalog:search.equivalents").map((set) => set.split("=").map(fold));
  const wanted = words.map((word) => formsOf(word, endings));
  return (text) => {
    const searched = searchable(text, equivalents);
    return wanted.every((forms) => forms.some((form) => searched.includes(form)));
  };
}
