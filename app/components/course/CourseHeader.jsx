import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { settingChoices, useSetting } from "../../hooks/useSetting.js";
import Chip from "../Chip.jsx";
import SectionLabel from "../SectionLabel.jsx";
import ContinueCard from "./ContinueCard.jsx";
import useStyles from "./course.styles.js";

export default function CourseHeader() {
  const styles = useStyles();
  const [syllabus, setSyllabus] = useSetting("syllabus");
  return (
    <View style={styles.header}>
      <ContinueCard hasListButton={false} style={styles.lead} />
      <SectionLabel>{t("course:list.syllabus")}</SectionLabel>
      <View role="radiogroup" aria-label={t("course:list.syllabus")} style={styles.chips}>
        {Object.entries(settingChoices("syllabus")).map(([id, label]) => (
          <Chip
            key={id}
            ticks
            label={label}
            selected={id === syllabus}
            onPress={() => setSyllabus(id)}
          />
        ))}
      </View>
    </View>
  );
}
