import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useStepWords } from "../../hooks/steps/useStepWords.js";
import Section from "../Section.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Prose from "../steps/Prose.jsx";
import useStyles from "./course.styles.js";

/** A lesson's idea in exam words, under any `children`. */
export default function IdeaCard({ lesson, children }) {
  const styles = useStyles();
  const words = useStepWords(lesson.steps.at(-1));
  return (
    <Section>
      {children}
      <View style={styles.idea}>
        <SectionLabel>{t("course:end.idea")}</SectionLabel>
        <Prose text={lesson.idea} say={words.before} tone="prose" />
      </View>
    </Section>
  );
}
