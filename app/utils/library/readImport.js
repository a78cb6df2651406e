import { checkFileSize, SchemeError } from "../../../modules/scheme/index.js";
import { phrase, t } from "../../../modules/text/index.js";

const failAs = (id) => (cause) => {
  throw new SchemeError(phrase(`importing:failures.${id}`), { cause });
};

export const loadImporters = () =>
  import("../../../modules/importers/index.js").catch(failAs("notLoaded"));

/** The file that the user chose, or null if they cancelled. */
export const chooseFile = (files) => files.pick().catch(failAs("unreadable"));

export async function readFile(file, answers) {
  checkFileSize(file.size);
  const { importFile } = await loadImporters();
  return importFile(await file.arrayBuffer().catch(failAs("unreadable")), file.name, answers);
}

export const readText = async (text, answers) => (await loadImporters()).importText(text, answers);

/** Up to `most` different notes, and then a count of the rest. */
export function firstNotes(notes, most) {
  const distinct = [...new Set(notes)];
  const count = distinct.length - most;
  return count > 0 ? [...distinct.slice(0, most), t("importing:moreNotes", { count })] : distinct;
}
