import { runToEnd } from "../basics/index.js";
import { followLight } from "../light/index.js";

/**
 * Reads every screen and detector, and yields every few milliseconds. It returns plain data:
 * `{hits, power, isCut, patterns}`, with a pattern for each request in `patterns`.
 * modules/light/index.js describes them.
 */
export function* measureInSlices(elements, options = {}) {
  const { hits, power, isCut, pattern } = yield* followLight(elements, options);
  const patterns = [];
  for (const request of options.patterns ?? []) patterns.push(yield* pattern(request));
  return { hits, power, isCut, patterns };
}

export const measure = (elements, options) => runToEnd(measureInSlices(elements, options));
