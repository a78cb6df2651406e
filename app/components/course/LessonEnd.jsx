import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { practicals, units } from "../../content/course/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useCourse } from "../../hooks/course/useCourse.js";
import { countDone } from "../../utils/course/progress.js";
import SchemePreview from "../board/SchemePreview.jsx";
import useStyles from "./course.styles.js";
import Ending from "./Ending.jsx";
import IdeaCard from "./IdeaCard.jsx";

const PICTURE_FROM_HEIGHT = 700;

/** After a unit's last lesson, its practice comes first. */
export default function LessonEnd({ lesson }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { sizes, textScale } = useTheme();
  const hasRoomForPicture = useWindowDimensions().height > PICTURE_FROM_HEIGHT * textScale;
  const { lessons, records } = useCourse();
  const isPractical = practicals.lessons.includes(lesson);
  const endsUnit = (unit) => unit.lessons.findLast((other) => lessons.includes(other)) === lesson;
  const unit = units.find((it) => endsUnit(it) && it.problems.length > 0);
  return (
    <Ending
      title={t(isPractical ? "course:end.practical" : "course:end.title")}
      detail={
        isPractical
          ? lesson.question
          : t("course:list.done", { done: countDone(lessons, records), count: lessons.length })
      }
      offer={
        unit && {
          label: t("course:end.practise"),
          onPress: () => navigation.replace("practice", { id: unit.id }),
        }
      }
    >
      <IdeaCard lesson={lesson}>
        {hasRoomForPicture && (
          <View style={styles.endPicture}>
            <SchemePreview
              scheme={lesson.cover}
              palette="dark"
              width={6 * sizes.touch}
              height={2 * sizes.row}
            />
          </View>
        )}
      </IdeaCard>
    </Ending>
  );
}
