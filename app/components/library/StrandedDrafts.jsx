import { View } from "react-native";

import { useMessages } from "../../context/MessagesContext.jsx";
import { useDraftActions, useStrandedDrafts } from "../../hooks/library/useDrafts.js";
import { describeScheme } from "../../utils/library/library.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import useStyles from "./StrandedDrafts.styles.js";

export default function StrandedDrafts() {
  const styles = useStyles();
  const { ask } = useMessages();
  const drafts = useStrandedDrafts();
  const { resume, discard } = useDraftActions();
  if (drafts.length === 0) return null;

  async function confirmDiscard(draft) {
    const confirmed = await ask({
      title: "Discard unsaved work?",
      message: `The changes to “${draft.scheme.name}” will be gone for good.`,
      choices: [{ label: "Cancel" }, { label: "Discard", value: true, kind: "danger" }],
    });
    if (confirmed) discard(draft);
  }

  return (
    <Section title="Unsaved work" style={styles.section}>
      {drafts.map((draft) => (
        <Row
          key={draft.windowId}
          title={draft.scheme.name}
          detail={describeScheme(draft.scheme, draft.keptAt)}
          trailing={
            <View style={styles.buttons}>
              <Button
                compact
                label="Restore"
                aria-label={`Restore ${draft.scheme.name}`}
                onPress={() => resume(draft)}
              />
              <IconButton
                label={`Discard ${draft.scheme.name}`}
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
