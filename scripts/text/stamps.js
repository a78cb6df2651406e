// A translation's stamps.txt has a line for each message: its key, then fingerprints of the English
// and of the translation as they were when the two last agreed.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import { messagesOf } from "./catalogues.js";

const fileOf = ({ folder }) => `${folder}/stamps.txt`;

const fingerprintOf = ({ forms }) =>
  createHash("sha256")
    .update(JSON.stringify(Object.entries(forms).sort()))
    .digest("base64url")
    .slice(0, 5);

export function readStamps(translation) {
  const file = fileOf(translation);
  const lines = existsSync(file) ? readFileSync(file, "utf8").matchAll(/(.+) (\S+) (\S+)/g) : [];
  return new Map(Array.from(lines, ([, key, ...stamp]) => [key, stamp]));
}

/**
 * "current" while the English is what it was. Otherwise "outdated", or "unstamped" if the translation
 * is new or has been rewritten since.
 */
export function stateOf(source, translated, [ofSource, ofTranslated] = []) {
  if (ofSource === fingerprintOf(source)) return "current";
  return ofTranslated === fingerprintOf(translated) ? "outdated" : "unstamped";
}

/** Stamps what is new or rewritten. An outdated message stays so, unless `isStillRight(key)`. */
export function writeStamps(english, translation, isStillRight = () => false) {
  const [sources, stamps] = [messagesOf(english), readStamps(translation)];
  const lines = [...messagesOf(translation)]
    .filter(([key]) => sources.has(key))
    .map(([key, translated]) => {
      const pair = [sources.get(key), translated];
      const isLeft = stateOf(...pair, stamps.get(key)) === "outdated" && !isStillRight(key);
      return `${key} ${(isLeft ? stamps.get(key) : pair.map(fingerprintOf)).join(" ")}\n`;
    });
  writeFileSync(fileOf(translation), lines.sort().join(""));
}
