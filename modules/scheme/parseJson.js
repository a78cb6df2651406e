import { refusal } from "./SchemeError.js";

const QUOTED = /"[^"\\\n]*(?:\\["\\/bfnrtu][^"\\\n]*)*("?)/g;

// JavaScript engines word their own errors differently, and most give no line. These are looked for
// once each quoted text has become one ", or one \ if it does not close.
const SLIPS = {
  comment: /\/[/*]|#/,
  quotes: /[“”‘']/,
  bareKey: /[{,]\s*[A-Za-z_]\w*(?=\s*:)/,
  bareWord: /[:[,]\s*-?(?!true\b|false\b|null\b)[A-Za-z]+(?=\s*[,}\]])/,
  decimalComma: /:\s*-?\d+,\d/,
  spareComma: /,(?=\s*[,}\]])/,
  missingComma: /(?:["}\]\d]|true|false|null)(?=\s*["{[])|["\d](?=\s+-?\d)/,
  badNumber: /[:[,]\s*(?:\+|-?\.\d|-?0\d)|\d ?[a-df-zµ°%]/,
  openText: /\\(?!\\?\s*$)/,
  wordsAround: /^\s*[^\s{[/#]|\}(?=\s*[A-Za-z])/,
};

function describeSlip(json) {
  if (!/^\s*\{|\{\s*"/.test(json)) return refusal("neitherJsonNorLink");
  const outline = json.replace(QUOTED, (_, closing) => closing || "\\");
  const [first] = Object.entries(SLIPS)
    .flatMap(([id, pattern]) => {
      const found = pattern.exec(outline);
      return found ? [{ id, end: found.index + found[0].length }] : [];
    })
    .sort((a, b) => a.end - b.end);
  if (!first) return refusal("json.damaged");
  return refusal(`json.${first.id}`, { line: outline.slice(0, first.end).split("\n").length });
}

/**
 * JSON as people hand it over: after a byte-order mark, in a chat's code fence, indented with a web
 * page's no-break spaces, or with Python's bare Infinity for a flat face.
 */
export function parseJson(text) {
  const fenced = /^\s*\{/.test(text) ? null : /```(?:json)?([^]*)```/i.exec(text);
  const json = (fenced?.[1] ?? text)
    .replace(/^\uFEFF/, "")
    .replace(/\n[ \u00A0]+/g, "\n")
    .replace(/(Mm"\s*:\s*)-?Infinity/g, '$1"∞"');
  try {
    return JSON.parse(json);
  } catch {
    throw describeSlip(json);
  }
}
