import { useStore } from "react-redux";

import { createScheme } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { deleteScheme, duplicateScheme, renameScheme } from "../../store/library/changes.js";
import { untitledName } from "../../store/library/names.js";
import { savedSchemes, selectLibrary } from "../../store/library/savedSchemes.js";
import { jsonFile } from "../../utils/files.js";
import { entryName } from "../../utils/library/listing.js";
import { reasonFor } from "../../utils/reasonFor.js";
import { useShareFile } from "../share/useShareFile.js";
import { useConfirm } from "../useConfirm.js";
import { useOpenInStudio } from "./useOpenInStudio.js";
import { useSchemeFile } from "./useSchemeFile.js";

/** Studio home's actions. Each tells the user how it went; a change resolves true once stored. */
export function useLibraryActions() {
  const store = useStore();
  const { notify, warn } = useMessages();
  const confirm = useConfirm();
  const open = useOpenInStudio();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();

  async function attempt(id, change) {
    try {
      await store.dispatch(change);
      notify(t(`library:changes.${id}.done`));
      return true;
    } catch (error) {
      warn(t(`library:changes.${id}.failed`, { reason: reasonFor(error) }));
      return false;
    }
  }

  return {
    create: () => open(createScheme({ name: untitledName(selectLibrary(store.getState())) })),

    rename: ({ id }, name) => attempt("rename", renameScheme(id, name)),

    duplicate: (scheme) => attempt("duplicate", duplicateScheme(scheme)),

    async remove(entry) {
      const confirmed = await confirm({
        title: t("library:deleting.title"),
        message: t("library:deleting.message", { name: entryName(entry) }),
      });
      return confirmed && attempt("delete", deleteScheme(entry));
    },

    exportOne(entry) {
      const { item: scheme, problem } = savedSchemes.contentOf(entry);
      if (scheme) fileOf(scheme).then(shareFile);
      else if (entry.text) shareFile(jsonFile(entryName(entry), entry.text));
      else warn(say(problem));
    },
  };
}
