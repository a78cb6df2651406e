import { useEffect, useRef } from "react";
import { Platform, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { firstNotes } from "../../utils/library/readImport.js";
import AlertText from "../AlertText.jsx";
import Button from "../Button.jsx";
import Icon from "../Icon.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import useStyles from "./importing.styles.js";

const MOST_NOTES = 30;

export function NoteList({ title, notes }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      {firstNotes(notes, MOST_NOTES).map((note) => (
        <Text key={note} selectable tone="muted" style={styles.note}>
          {note}
        </Text>
      ))}
    </Section>
  );
}

/** What an import saved, and what it could not keep. */
export default function ImportNotes({ summary, notes, onDone }) {
  const styles = useStyles();
  const done = useRef(null);
  // The button that had the keyboard's focus has just gone.
  useEffect(() => void (Platform.OS === "web" && done.current.focus({ preventScroll: true })), []);
  return (
    <>
      <View style={styles.summary}>
        <Icon name="checkmark-circle" tone="accent" />
        <AlertText text={summary} variant="strong" tone="text" style={styles.fill} />
      </View>
      <NoteList title={t("importing:notes")} notes={notes} />
      <Button ref={done} kind="primary" label={t("common:done")} onPress={onDone} />
    </>
  );
}
