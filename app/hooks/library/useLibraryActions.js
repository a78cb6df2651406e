import { useStore } from "react-redux";

import { createScheme } from "../../../modules/scheme/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { deleteScheme, duplicateScheme, renameScheme } from "../../store/library/changes.js";
import { contentOf } from "../../store/library/entries.js";
import { selectEntries } from "../../store/library/librarySlice.js";
import { untitledName } from "../../store/library/names.js";
import { backupFile, jsonFile, schemeFile } from "../../utils/library/jsonFiles.js";
import { reasonFor } from "../../utils/library/storageFailure.js";
import { counted } from "../../utils/wording.js";
import { useOpenInStudio } from "./useOpenInStudio.js";
import { useShareFile } from "../share/useShareFile.js";

/** Studio home's actions. Each tells the user how it went; a change resolves true once stored. */
export function useLibraryActions() {
  const store = useStore();
  const { ask, notify, warn } = useMessages();
  const open = useOpenInStudio();
  const shareFile = useShareFile();
  const entries = () => selectEntries(store.getState());

  async function attempt(change, done, failed) {
    try {
      await store.dispatch(change);
      notify(done);
      return true;
    } catch (error) {
      warn(`${failed} ${reasonFor(error)}`);
      return false;
    }
  }

  return {
    create: () => open(createScheme({ name: untitledName(entries()) })),

    rename: ({ id }, name) => attempt(renameScheme(id, name), "Renamed", "Could not rename."),

    duplicate: (scheme) => attempt(duplicateScheme(scheme), "Duplicated", "Could not duplicate."),

    async remove(entry) {
      const confirmed = await ask({
        title: "Delete this scheme?",
        message: `“${entry.name}” will be gone for good.`,
        choices: [{ label: "Cancel" }, { label: "Delete", value: true, kind: "danger" }],
      });
      return confirmed && attempt(deleteScheme(entry), "Deleted", "Could not delete.");
    },

    exportOne(entry) {
      const { scheme, problem } = contentOf(entry);
      if (scheme) shareFile(schemeFile(scheme));
      else if (entry.text) shareFile(jsonFile(entry.name, entry.text));
      else warn(problem);
    },

    async exportAll() {
      const contents = entries().map(contentOf);
      const schemes = contents.flatMap(({ scheme }) => scheme ?? []);
      const leftOut = contents.length - schemes.length;
      if (schemes.length > 0) await shareFile(backupFile(schemes));
      if (leftOut > 0) warn(`The backup leaves out ${counted(leftOut, "unreadable scheme")}.`);
    },
  };
}
