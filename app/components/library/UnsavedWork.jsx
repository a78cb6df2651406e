import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useDraftActions, useUnsavedWork } from "../../hooks/library/useDrafts.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { describeScheme } from "../../utils/library/listing.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import useStyles from "./library.styles.js";

export default function UnsavedWork({ today }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const drafts = useUnsavedWork();
  const { resume, discard } = useDraftActions();
  if (drafts.length === 0) return null;

  async function confirmDiscard(draft) {
    const confirmed = await confirm({
      title: t("library:drafts.discarding.title"),
      message: t("library:drafts.discarding.message", { name: draft.scheme.name }),
      action: t("library:discard"),
    });
    if (confirmed) discard(draft);
  }

  return (
    <Section title={t("library:drafts.title")} style={styles.aboveList}>
      {drafts.map((draft) => (
        <Row
          key={draft.windowId}
          title={draft.scheme.name}
          detail={describeScheme(draft.scheme, today, draft.keptAt)}
          trailing={
            <View style={styles.draftButtons}>
              <Button
                compact
                label={t("library:drafts.restore")}
                aria-label={t("library:drafts.restoreNamed", { name: draft.scheme.name })}
                onPress={() => resume(draft)}
              />
              <IconButton
                label={t("library:drafts.discardNamed", { name: draft.scheme.name })}
                icon="trash-outline"
                tone="muted"
                onPress={() => confirmDiscard(draft)}
              />
            </View>
          }
        />
      ))}
    </Section>
  );
}
