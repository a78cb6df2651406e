// A Zemax file is lines of a keyword and its values. Those after a SURF line describe that surface.
import { refusal } from "../problems.js";
import { linesOf, MOST_SURFACES, notNumber, numberIn } from "./lensFile.js";

/** The lines of a whole file, or of one surface, by their keywords. */
class Records {
  constructor() {
    this.byKeyword = new Map();
  }

  add(keyword, record) {
    if (!this.byKeyword.has(keyword)) this.byKeyword.set(keyword, []);
    this.byKeyword.get(keyword).push(record);
  }

  /** Each is `{line, words}`, with the words after the keyword. */
  all(keyword) {
    return this.byKeyword.get(keyword) ?? [];
  }

  /** A later line overrides an earlier one. */
  last(keyword) {
    return this.all(keyword).at(-1);
  }

  words(keyword) {
    return this.last(keyword)?.words ?? [];
  }

  /** The number at a place in a line. A line that is there must have its first. */
  number(keyword, place = 0, fallback = 0) {
    const record = this.last(keyword);
    return record && (place === 0 || place < record.words.length)
      ? finiteAt(record, place)
      : fallback;
  }

  /** The value in the line that starts with an index, as in "PARM 2 0.5". */
  indexed(keyword, index) {
    const record = this.all(keyword).findLast(({ words }) => Number(words[0]) === index);
    return record ? finiteAt(record, 1) : 0;
  }
}

export function finiteAt({ line, words }, place) {
  const value = numberIn(words[place]);
  if (!Number.isFinite(value)) throw notNumber(line, words[place]);
  return value;
}

/** `{file, surfaces}`, each as Records. The first surface is the object, and the last the image. */
export function recordsOf(text) {
  const file = new Records();
  const surfaces = [];
  linesOf(text).forEach((content, i) => {
    const [first, ...words] = content.trim().split(/\s+/);
    const [keyword, record] = [first.toUpperCase(), { line: i + 1, words }];
    if (keyword === "SURF") {
      if (finiteAt(record, 0) !== surfaces.length)
        throw refusal("zemax.outOfOrder", { line: i + 1, number: surfaces.length });
      if (surfaces.length > MOST_SURFACES)
        throw refusal("lens.tooManySurfaces", { most: MOST_SURFACES });
      surfaces.push(new Records());
    }
    file.add(keyword, record);
    surfaces.at(-1)?.add(keyword, record);
  });
  return { file, surfaces };
}
