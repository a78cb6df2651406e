// Lists what a translation needs, and stamps what is done. See docs/contributing/adding-a-language.md.
//
//   npm run translations -- [language] [file, folder or key…] [--stamp | --still-right]
import { parseArgs } from "node:util";

import { groupBy } from "../../modules/basics/index.js";
import { readCatalogue, translationCodes } from "./catalogues.js";
import { findFaults } from "./findFaults.js";
import { writeStamps } from "./stamps.js";

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { stamp: { type: "boolean" }, "still-right": { type: "boolean" } },
});
const [askedCode, ...filters] = positionals;

function stop(message) {
  console.error(message);
  process.exit(2);
}

const isUnder = (name, filter) =>
  name.startsWith(filter) && (/\W$/.test(filter) || !/^[\w-]/.test(name.slice(filter.length)));
const isAsked = (name) => filters.length === 0 || filters.some((filter) => isUnder(name, filter));

function printForms(code, message) {
  for (const [form, text] of Object.entries(message?.forms ?? {}))
    console.log(`    ${code}${form}: ${JSON.stringify(text)}`);
}

function printFaults({ code, folder, files }, faults) {
  for (const [path, inFile] of groupBy(faults, (fault) => fault.path)) {
    if (!files.some((file) => file.path === path)) {
      console.log(`${folder}/${path}: the whole file is missing`);
      continue;
    }
    console.log(`${folder}/${path}`);
    for (const { key, fault, source, translated } of inFile) {
      console.log(`  ${key}  ${fault}`);
      printForms("en", source);
      printForms(code, translated);
    }
  }
}

const codes = translationCodes();
const stamps = flags.stamp || flags["still-right"];
if (askedCode && !codes.includes(askedCode))
  stop(`"${askedCode}" is not a translation. Each has a modules/text/<code>/language.json.`);
if (stamps && !askedCode) stop("Name the language to stamp.");

const english = readCatalogue("en");
for (const code of askedCode ? [askedCode] : codes) {
  const translation = readCatalogue(code);
  if (stamps) writeStamps(english, translation, flags["still-right"] && isAsked);
  const faults = findFaults(english, translation).filter(({ path, key }) =>
    [path, key].some(isAsked),
  );
  const toMend = faults.filter(({ fault }) => fault !== "unstamped");
  printFaults(translation, toMend);
  console.log(`${code}: ${toMend.length} to mend, ${faults.length - toMend.length} to --stamp`);
  if (faults.length > 0) process.exitCode = 1;
}
