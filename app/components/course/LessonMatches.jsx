import { t } from "../../../modules/text/index.js";
import { lessons, practicals } from "../../content/course/index.js";
import { searchLessons } from "../../utils/course/searchLessons.js";
import Section from "../Section.jsx";
import useStyles from "./course.styles.js";
import { LessonRow } from "./CourseRows.jsx";

// The examples that were found must still show under them.
const MOST_SHOWN = 2;

/** The lessons that best fit a search of the examples. */
export default function LessonMatches({ query }) {
  const styles = useStyles();
  const found = searchLessons([...lessons, ...practicals.lessons], query);
  if (found.length === 0) return null;
  return (
    <Section title={t("course:list.found")} style={styles.matches}>
      {found.slice(0, MOST_SHOWN).map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
    </Section>
  );
}
