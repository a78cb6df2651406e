// Holds the English to the code that asks for it.
import { readdirSync, readFileSync } from "node:fs";

import { messagesOf } from "./catalogues.js";

const ID = /\$\{[^}]*\}/g;
// In quotes, or in a template with an id. Other backticks are those of comments.
const KEY = /("|`(?=[\w:.]*\$))(\w+):((?:[\w.-]|\$\{[^}]*\})+)\1/g;

export const readCode = (folders) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((it) => `${folder}/${it}`))
    .filter((path) => /\.jsx?$/.test(path))
    .map((path) => readFileSync(path, "utf8"))
    .join("\n");

/**
 * `{missing, unused}`: keys that `code` holds in vain, and messages that it cannot reach. A key with an
 * id in it reaches those messages whose id the code names somewhere. The keys of lessons, notes and
 * puzzles are made from their content, whose own tests check them.
 */
export function compareWithCode(english, code) {
  const words = new Set([...code.match(/[\w-]+/g), ...code.match(/\w+/g)]);
  const endings = code.match(/(?<=\})[A-Z]\w*/g) ?? [];
  const isNamed = (ids) =>
    ids.split(".").every((id) => words.has(id) || endings.some((ending) => id.endsWith(ending)));
  const written = [...code.matchAll(KEY)];
  const [missing, unused] = [[], []];

  for (const file of english.files) {
    const asked = new Set(written.filter((key) => key[2] === file.topic).map((key) => key[3]));
    if (asked.size === 0 && file.part !== "main") continue;
    const keys = [...messagesOf({ files: [file] }).keys()];
    const reached = new Set();
    for (const template of asked) {
      const source = template.replace(ID, "*").replaceAll(".", "\\.").replaceAll("*", "(.+?)");
      const pattern = new RegExp(`:${source}(?:\\[\\d+\\])?$`);
      const found = keys.filter((key) => pattern.exec(key)?.slice(1).every(isNamed));
      if (found.length === 0) missing.push(`${file.topic}:${template}`);
      found.forEach((key) => reached.add(key));
    }
    unused.push(...keys.filter((key) => !reached.has(key)));
  }
  return { missing, unused };
}
