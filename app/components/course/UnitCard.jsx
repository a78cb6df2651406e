import { t } from "../../../modules/text/index.js";
import Section from "../Section.jsx";
import { LessonRow, PracticeRow } from "./CourseRows.jsx";

/** A unit's `lessons`, and then its practice. */
export default function UnitCard({ unit, lessons, style }) {
  const { number, title } = unit;
  return (
    <Section title={number ? t("course:list.unit", { number, title }) : title} style={style}>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
      {unit.problems.length > 0 && <PracticeRow unit={unit} />}
    </Section>
  );
}
