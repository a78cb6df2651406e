import { checkFileSize, SchemeError } from "../../../modules/scheme/index.js";
import { phrase, t } from "../../../modules/text/index.js";
import { reasonFor } from "../reasonFor.js";

const failAs = (id) => (cause) => {
  throw new SchemeError(phrase(`importing:failures.${id}`), { cause });
};

export const loadImporters = () =>
  import("../../../modules/importers/index.js").catch(failAs("notLoaded"));

/** For while the user looks for a file. After a failure the import tries again, and reports its own. */
export const preloadImporters = () =>
  void loadImporters()
    .then(({ loadGlasses }) => loadGlasses())
    .catch(() => {});

/** The file that the user chose, or null if they cancelled. */
export const chooseFile = (files) => files.pick().catch(failAs("unreadable"));

export async function readFile(file, answers) {
  checkFileSize(file.size);
  const { importFile } = await loadImporters();
  return importFile(await file.arrayBuffer().catch(failAs("unreadable")), file.name, answers);
}

/** The `texts` of the files that the user chose, and `notes` on those without; or null if they cancelled. */
export async function chooseTexts(files) {
  const chosen = await files.pickSeveral().catch(failAs("unreadable"));
  if (chosen.length === 0) return null;
  const { textOfFile } = await loadImporters();
  const [texts, notes] = [[], []];
  for (const file of chosen) {
    const { name, size } = file;
    try {
      checkFileSize(size, { mayBeBackup: false });
      texts.push({
        name,
        text: textOfFile(await file.arrayBuffer().catch(failAs("unreadable")), name),
      });
    } catch (error) {
      notes.push(t("importing:ofFile", { name, message: reasonFor(error) }));
    }
  }
  return { texts, notes };
}

export const readText = async (text, answers) => (await loadImporters()).importText(text, answers);

/** Up to `most` different notes, and then a count of the rest. */
export function firstNotes(notes, most) {
  const distinct = [...new Set(notes)];
  const count = distinct.length - most;
  return count > 0 ? [...distinct.slice(0, most), t("importing:moreNotes", { count })] : distinct;
}
