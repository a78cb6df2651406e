import { useState } from "react";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { importScheme } from "../../store/library/changes.js";
import { restoreBackup } from "../../store/persistence/allThings.js";
import { chooseFile, firstNotes, readFile, readText } from "../../utils/library/readImport.js";
import { reasonFor } from "../../utils/library/storageFailure.js";
import { useOpenInStudio } from "./useOpenInStudio.js";

/**
 * `importChosenFile()` and `importText(text)` save what they are given, or open a lone link, and
 * call `onAccepted({summary, notes})`. Each resolves with why it was refused, or with null.
 */
export function useImport(onAccepted) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const { warn } = useMessages();
  const open = useOpenInStudio();
  const [isBusy, setBusy] = useState(false);

  async function restore({ schemes, records, notes }) {
    const reports = await dispatch(restoreBackup({ ...records, schemes }));
    const count = reports.schemes.added;
    const isWhole = Object.values(reports).every(({ damaged, skipped }) => !damaged && !skipped);
    return {
      summary:
        count > 0 ? t("library:backup.restoredSchemes", { count }) : t("library:backup.restored"),
      notes: isWhole ? notes : [t("library:backup.partlyDamaged"), ...notes],
    };
  }

  async function save(schemes) {
    const saved = [];
    for (const scheme of schemes) saved.push(await dispatch(importScheme(scheme)));
    return saved.length === 1
      ? t("importing:imported", { name: saved[0].name })
      : t("importing:importedSchemes", { count: saved.length });
  }

  async function accept(reading) {
    setBusy(true);
    const imported = await reading;
    const { format, schemes, notes } = imported;
    if (format === "backup") return onAccepted(await restore(imported));
    if (format !== "link" || schemes.length > 1) {
      return onAccepted({ summary: await save(schemes), notes });
    }
    onAccepted({ summary: null, notes: [] });
    if ((await open(schemes[0])) && notes.length > 0) warn(firstNotes(notes, 3).join(" "));
  }

  const refusalOf = (work) => work.then(() => null, reasonFor).finally(() => setBusy(false));
  return {
    isBusy,
    importChosenFile: () =>
      refusalOf(chooseFile(files).then((file) => file && accept(readFile(file)))),
    importText: (text) => refusalOf(accept(readText(text))),
  };
}
