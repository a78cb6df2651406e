import { SchemeError } from "./SchemeError.js";

// JavaScript engines word their own errors differently, and most give no line.
const SLIPS = [
  [/(^|\s)\/[/*]/, "a comment"],
  [/[{,]\s*[“”‘']/, "curly or single quotes in place of straight double ones"],
  [/[:[,]\s*-?(NaN|Infinity|True|False|None)\b/, "a word that is not true, false or null"],
  [/,(?=\s*[}\]])/, "a comma with nothing after it"],
];

function describeSlip(json) {
  for (const [pattern, slip] of SLIPS) {
    const found = pattern.exec(json);
    if (!found) continue;
    const line = json.slice(0, found.index + found[0].length).split("\n").length;
    return `line ${line} has ${slip}`;
  }
  return "it is damaged, cut short or not saved as UTF-8";
}

/**
 * JSON as people hand it over: after a byte-order mark, in a chat's code fence, indented with a web
 * page's no-break spaces, or with Python's bare Infinity for a flat face.
 */
export function parseJson(text) {
  const json = text
    .replace(/^\uFEFF/, "")
    .replace(/^\s*```(?:json)?([^]*)```\s*$/i, "$1")
    .replace(/\n[ \u00A0]+/g, "\n")
    .replace(/(Mm"\s*:\s*)-?Infinity/g, '$1"Infinity"');
  try {
    return JSON.parse(json);
  } catch {
    throw new SchemeError(`This is not valid JSON: ${describeSlip(json)}.`);
  }
}
