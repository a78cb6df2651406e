import { readdir, readFile } from "node:fs/promises";
import { basename } from "node:path";

const CATALOGUES = "modules/text";

// A key in quotes, as far as its first part or the id that is put into it: "kinds:fields".
const KEY = /["'`](\w+):([\w-]*)/g;

/** By language and topic, the groups of messages whose keys a script holds. */
export async function messagesUsedBy(script) {
  const keys = [...script.matchAll(KEY)];
  const messages = {};
  for (const folder of await readdir(CATALOGUES, { withFileTypes: true })) {
    if (!folder.isDirectory()) continue;
    const language = folder.name;
    const files = await readdir(`${CATALOGUES}/${language}`);
    for (const file of files.filter((name) => name.endsWith(".json"))) {
      const topic = basename(file, ".json");
      const starts = keys.filter((key) => key[1] === topic).map((key) => key[2]);
      const all = JSON.parse(await readFile(`${CATALOGUES}/${language}/${file}`, "utf8"));
      const used = Object.entries(all).filter(([name]) =>
        starts.some((start) => name.startsWith(start)),
      );
      if (used.length > 0) (messages[language] ??= {})[topic] = Object.fromEntries(used);
    }
  }
  return messages;
}
