import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { savedTasks } from "../../store/taskStores.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import useStyles from "./catalog.styles.js";

const SHOWN_FOR_MS = 8 * 24 * 60 * 60 * 1000;

/** A pupil's way back to this week's task. Older ones are under Studio's Tasks. */
export default function LatestTask() {
  const styles = useStyles();
  const navigation = useNavigation();
  const [since] = useState(() => Date.now() - SHOWN_FOR_MS);
  const [task] = Object.values(useSelector(savedTasks.selectEntries))
    .filter(({ isOwn, savedAt }) => !isOwn && savedAt > since)
    .sort((a, b) => b.savedAt - a.savedAt);
  if (!task) return null;
  return (
    <Section style={styles.courseOffer}>
      <Row
        icon="school-outline"
        title={task.title}
        detail={t("catalog:latestTask")}
        trailing={<Icon name="chevron-forward" tone="faint" small />}
        onPress={() => navigation.navigate("task", { id: task.id })}
      />
    </Section>
  );
}
