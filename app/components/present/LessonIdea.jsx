import { ScrollView } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useStepWords } from "../../hooks/steps/useStepWords.js";
import SectionLabel from "../SectionLabel.jsx";
import Prose from "../steps/Prose.jsx";
import Text from "../Text.jsx";
import useStyles from "./present.styles.js";

/** A presented lesson's last slide, for the class to copy. */
export default function LessonIdea({ lesson }) {
  const styles = useStyles();
  const words = useStepWords(lesson.steps.at(-1));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.idea}>
      <SectionLabel>{t("course:end.idea")}</SectionLabel>
      <Text variant="title">{lesson.title}</Text>
      <Prose text={lesson.idea} say={words.before} tone="prose" />
    </ScrollView>
  );
}
