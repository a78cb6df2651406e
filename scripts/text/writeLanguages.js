import { mkdir, rm, writeFile } from "node:fs/promises";

import { partsOf } from "./catalogues.js";

const FOLDER = "build/languages";

async function writeLanguage(translation) {
  const { code, settings } = translation;
  const loaders = [];
  for (const [part, json] of partsOf(translation)) {
    const name = `${code}-${part}.js`;
    await writeFile(`${FOLDER}/${name}`, `export default ${JSON.stringify(json)};\n`);
    loaders.push(`"${part}": () => import("./${name}")`);
  }
  return `  { ...${JSON.stringify({ code, ...settings })}, parts: { ${loaders.join(", ")} } },\n`;
}

/** Writes each part of each translation as a script to load when needed, and their list. */
export async function writeLanguages(translations) {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  const entries = await Promise.all(translations.map(writeLanguage));
  await writeFile(`${FOLDER}/index.js`, `export default [\n${entries.join("")}];\n`);
}
