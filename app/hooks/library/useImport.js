import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { importScheme } from "../../store/library/changes.js";
import { importNoted } from "../../store/library/importNotesSlice.js";
import { restoreBackup } from "../../store/persistence/allThings.js";
import { chooseFile, firstNotes, readFile, readText } from "../../utils/library/readImport.js";
import { reasonFor } from "../../utils/reasonFor.js";
import { useImportQuestions } from "./useImportQuestions.js";
import { useOpenInStudio } from "./useOpenInStudio.js";

const NOTES_IN_A_WARNING = 3;

/**
 * `importChosenFile()`, `importFiles(list)` and `importText(text)` take in what they are given, and
 * call `onAccepted({summary, notes})`. A single scheme opens in the editor, which shows its notes.
 * Each resolves with why it was refused, or with null. The caller shows the `glassQuestion`.
 */
export function useImport(onAccepted) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { files } = useServices();
  const { notify, warn } = useMessages();
  const open = useOpenInStudio();
  const { glassQuestion, withAnswers } = useImportQuestions();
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

  async function saveAll(schemes) {
    const saved = [];
    for (const scheme of schemes) saved.push(await dispatch(importScheme(scheme)));
    return saved;
  }

  // A share link is only looked at, but anything else is kept.
  async function openOne({ format, scheme, notes }) {
    const [saved] = format === "link" ? [] : await saveAll([scheme]);
    onAccepted({ summary: null, notes: [] });
    if (await open(saved ?? scheme, { saved: Boolean(saved) })) dispatch(importNoted(notes));
    if (saved) notify(t("importing:imported", { name: saved.name }));
  }

  function openClasswork({ texts, notes }) {
    onAccepted({ summary: null, notes: [] });
    navigation.navigate("arrival", { texts });
    if (notes.length > 0) warn(firstNotes(notes, NOTES_IN_A_WARNING).join(" "));
  }

  async function accept(imported) {
    if (!imported) return;
    const { format, schemes, notes } = imported;
    if (format === "backup") return onAccepted(await restore(imported));
    if (imported.texts?.length > 0) return saveAll(schemes).then(() => openClasswork(imported));
    if (schemes.length === 1) return openOne(imported);
    const { length: count } = await saveAll(schemes);
    onAccepted({ summary: t("importing:importedSchemes", { count }), notes });
  }

  /** Several files as one import. One that is refused is only noted. */
  async function readAll(list) {
    const [schemes, texts, notes] = [[], [], []];
    for (const file of list) {
      const add = (message) => notes.push(t("importing:ofFile", { name: file.name, message }));
      const imported = await withAnswers(readFile, file).catch(
        (error) => void add(reasonFor(error)),
      );
      if (imported?.format === "backup") {
        const restored = await restore(imported);
        [restored.summary, ...restored.notes].forEach(add);
      } else if (imported) {
        schemes.push(...imported.schemes);
        texts.push(...(imported.texts ?? []));
        imported.notes.forEach(add);
      }
    }
    return { format: "scheme", scheme: schemes[0], schemes, texts, notes };
  }

  function refusalOf(reading) {
    setBusy(true);
    return reading
      .then(accept)
      .then(() => null, reasonFor)
      .finally(() => setBusy(false));
  }

  const importFiles = (list) =>
    refusalOf(list.length === 1 ? withAnswers(readFile, list[0]) : readAll(list));
  return {
    isBusy,
    glassQuestion,
    importFiles,
    importChosenFile: () =>
      chooseFile(files).then((file) => file && importFiles([file]), reasonFor),
    importText: (text) => refusalOf(withAnswers(readText, text)),
  };
}
