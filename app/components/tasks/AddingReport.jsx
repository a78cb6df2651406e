import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { firstNotes } from "../../utils/library/readImport.js";
import AlertText from "../AlertText.jsx";
import IconButton from "../IconButton.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import useStyles from "./tasks.styles.js";

const MOST_NOTES = 60;

/** How many answers were added, and what was not. */
export default function AddingReport({ count, notes, onDismiss }) {
  const styles = useStyles();
  return (
    <Section>
      <View style={styles.proposal}>
        <AlertText
          variant="strong"
          tone={count > 0 ? "success" : "text"}
          text={t("tasks:adding.added", { count })}
          style={[styles.padded, styles.fill]}
        />
        <IconButton label={t("common:dismiss")} icon="close" tone="muted" onPress={onDismiss} />
      </View>
      {notes.length > 0 && (
        <View style={styles.padded}>
          {firstNotes(notes, MOST_NOTES).map((note) => (
            <Text key={note} variant="detail" tone="prose">
              {note}
            </Text>
          ))}
        </View>
      )}
    </Section>
  );
}
