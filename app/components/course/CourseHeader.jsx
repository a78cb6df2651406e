import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { settingChoices, useSetting } from "../../hooks/useSetting.js";
import FilterChips from "../FilterChips.jsx";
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
      <View style={styles.edgeToEdge}>
        <FilterChips
          label={t("course:list.syllabus")}
          choices={settingChoices("syllabus")}
          value={syllabus}
          onChange={setSyllabus}
        />
      </View>
    </View>
  );
}
