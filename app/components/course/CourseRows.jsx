import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { selectLessons, selectPractice, selectRounds } from "../../store/courseSlices.js";
import { ROUND_LENGTH } from "../../utils/course/practice.js";
import SchemePreview from "../board/SchemePreview.jsx";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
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

export function LessonRow({ lesson: { id, title, question, cover } }) {
  const navigation = useNavigation();
  const record = useSelector((state) => selectLessons(state)[id]);
  return (
    <CourseRow
      {...{ title, cover }}
      detail={question}
      state={stateOf(record, record?.isDone)}
      onPress={() => navigation.navigate("lesson", { id })}
    />
  );
}

function practiceDetail(best, round) {
  const total = ROUND_LENGTH;
  if (round) return t("course:practice.resume", { number: round.index + 1, total });
  return t(best === undefined ? "course:practice.detail" : "course:practice.best", { best, total });
}

export function PracticeRow({ unit: { id } }) {
  const navigation = useNavigation();
  const best = useSelector(selectPractice)[id];
  const round = useSelector(selectRounds)[id];
  return (
    <CourseRow
      title={t("shell:titles.practice")}
      detail={practiceDetail(best, round)}
      state={stateOf(round || best !== undefined, best === ROUND_LENGTH)}
      onPress={() =>
        navigation.navigate("practice", { id, seed: round?.seed, syllabus: round?.syllabus })
      }
    />
  );
}
