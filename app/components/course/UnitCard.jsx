import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { selectLessons, selectPractice } from "../../store/courseSlices.js";
import { ROUND_LENGTH } from "../../utils/course/practice.js";
import SchemePreview from "../board/SchemePreview.jsx";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import useStyles from "./course.styles.js";

const STATE_ICONS = {
  open: { name: "ellipse-outline", tone: "faint" },
  begun: { name: "play-circle-outline", tone: "accent" },
  done: { name: "checkmark-circle", tone: "success" },
};

function CourseRow({ title, detail, state, cover, onPress }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const size = { width: sizes.trigger, height: sizes.row };
  const picture = (
    <View style={[styles.cover, size]}>
      {cover ? (
        <SchemePreview scheme={cover} palette="dark" {...size} />
      ) : (
        <Icon name="barbell-outline" tone="accent" />
      )}
    </View>
  );
  return (
    <Row
      {...{ title, detail, onPress }}
      aria-label={t(`course:list.spoken.${state}`, { title, detail })}
      leading={picture}
      trailing={<Icon {...STATE_ICONS[state]} />}
    />
  );
}

function stateOf(isBegun, isDone) {
  if (isDone) return "done";
  return isBegun ? "begun" : "open";
}

/** A unit's `lessons`, and then its practice. */
export default function UnitCard({ unit, lessons, style }) {
  const navigation = useNavigation();
  const records = useSelector(selectLessons);
  const best = useSelector(selectPractice)[unit.id];
  const { number, title } = unit;
  return (
    <Section title={number ? t("course:list.unit", { number, title }) : title} style={style}>
      {lessons.map((lesson) => (
        <CourseRow
          key={lesson.id}
          title={lesson.title}
          detail={lesson.question}
          cover={lesson.cover}
          state={stateOf(records[lesson.id], records[lesson.id]?.isDone)}
          onPress={() => navigation.navigate("lesson", { id: lesson.id })}
        />
      ))}
      {unit.problems.length > 0 && (
        <CourseRow
          title={t("shell:titles.practice")}
          detail={t(best === undefined ? "course:practice.detail" : "course:practice.best", {
            best,
            total: ROUND_LENGTH,
          })}
          state={stateOf(best !== undefined, best === ROUND_LENGTH)}
          onPress={() => navigation.navigate("practice", { id: unit.id })}
        />
      )}
    </Section>
  );
}
