import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useBackup } from "../../hooks/library/useBackup.js";
import { useImport } from "../../hooks/library/useImport.js";
import { useMayBeErased } from "../../hooks/library/useMayBeErased.js";
import { firstNotes } from "../../utils/library/readImport.js";
import GlassQuestion from "../glasses/GlassQuestion.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";

export default function BackupSection() {
  const { notify, warn } = useMessages();
  const { backUp, isBusy } = useBackup();
  const mayBeErased = useMayBeErased();
  const {
    importChosenFile,
    glassQuestion,
    isBusy: isRestoring,
  } = useImport(({ summary, notes }) => {
    if (summary) notify(summary);
    if (notes.length > 0) warn(firstNotes(notes, 3).join(" "));
  });

  async function chooseBackup() {
    const refusal = await importChosenFile();
    if (refusal) warn(refusal);
  }

  return (
    <>
      <Section title={t("settings:sections.work")}>
        <Row
          icon="archive-outline"
          title={t(isBusy ? "settings:backUp.busy" : "settings:backUp.title")}
          detail={t(mayBeErased ? "settings:backUp.mayBeErased" : "settings:backUp.detail")}
          onPress={backUp}
        />
        <Row
          icon="folder-open-outline"
          title={t(isRestoring ? "settings:restore.busy" : "settings:restore.title")}
          detail={t("settings:restore.detail")}
          disabled={isRestoring}
          onPress={chooseBackup}
        />
      </Section>
      {glassQuestion && <GlassQuestion {...glassQuestion} />}
    </>
  );
}
