import { typeOf } from "./documents.js";
import { unpackDocument } from "./fragments.js";
import { LIMITS } from "./limits.js";
import { refusal, SchemeError } from "./SchemeError.js";

/**
 * A link in a text. It has either an `error`, or a `type` and `data`.
 * @typedef {object} FoundLink
 * @property {number} line Where it starts, counted from 1
 * @property {string} fragment It may run on into the next words, which does no harm
 * @property {string} [type]
 * @property {object} [data] The document, checked only for its version and type
 * @property {boolean} [isRepeat] An earlier link holds the same document
 * @property {SchemeError} [error]
 */

// Each redirect that a link has passed through escapes it once more.
const PERCENT_ESCAPE = /%(?:25){0,4}(23|2D|5F|20|0A|0D|3E)/gi;
const UNESCAPED = { 23: "#", "2d": "-", "5f": "_" };

// Base64url, and what gets into a long word: line breaks, a reply's ">", Markdown's "\", a mail's
// "=", soft hyphens and zero-width marks. No two candidates overlap, so the search takes one pass.
const CANDIDATE = /(?:^|#)([\w\s>\\=\u00ad\u200b-\u200f\u2060-]+)/g;
const ZLIB_HEADER = /^e(?:N[o-r]|J[w-z]|F[4-7]|A[E-H])/;

function* candidatesIn(text) {
  const plain = text.replace(PERCENT_ESCAPE, (_, code) => UNESCAPED[code.toLowerCase()] ?? "");
  let line = 1;
  let counted = 0;
  for (const { 1: run, index } of plain.matchAll(CANDIDATE)) {
    const fragment = run.replace(/[^\w-]+/g, "");
    if (!ZLIB_HEADER.test(fragment)) continue;
    line += plain.slice(counted, index).split("\n").length - 1;
    counted = index;
    yield { line, fragment };
  }
}

/**
 * Every Sundog link in a text, in order, however a messenger or a mail program has wrapped it.
 * @returns {FoundLink[]}
 */
export function findLinks(text) {
  const links = [];
  const seen = new Set();
  let inflatedBytes = 0;
  for (const candidate of candidatesIn(text)) {
    if (links.length === LIMITS.linksInText || inflatedBytes > LIMITS.inflatedTextBytes) {
      throw refusal("tooManyLinks", {
        most: LIMITS.linksInText,
        megabytes: LIMITS.inflatedTextBytes / 1e6,
      });
    }
    try {
      const data = unpackDocument(candidate.fragment, (bytes) => (inflatedBytes += bytes));
      const content = JSON.stringify(data);
      links.push({ ...candidate, type: typeOf(data), data, isRepeat: seen.has(content) });
      seen.add(content);
    } catch (error) {
      links.push({
        ...candidate,
        error: error instanceof SchemeError ? error : refusal("linkDamaged"),
      });
    }
  }
  // Mail shows a link's first part as its caption, just before the link itself.
  const isCaption = ({ error, fragment, line }, next) =>
    error && next?.data && next.line === line && next.fragment.startsWith(fragment);
  return links.filter((link, index) => !isCaption(link, links[index + 1]));
}

/** The fragment of the first link in an address or a text, whole or not, or null. */
export const findFragment = (text) => candidatesIn(text).next().value?.fragment ?? null;
