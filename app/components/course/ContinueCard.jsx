import { t } from "../../../modules/text/index.js";
import { useCourse } from "../../hooks/course/useCourse.js";
import { countDone } from "../../utils/course/progress.js";
import CourseCard from "../catalog/CourseCard.jsx";

/** The next lesson, and how many are done. */
export default function ContinueCard(card) {
  const { lessons, records, next } = useCourse();
  const hasBegun = lessons.some(({ id }) => records[id]);
  const tally = t("course:list.done", { done: countDone(lessons, records), count: lessons.length });
  if (!next)
    return (
      <CourseCard
        scheme={lessons.at(-1).cover}
        title={t("course:list.allDone")}
        detail={tally}
        {...card}
      />
    );
  return (
    <CourseCard
      scheme={next.cover}
      title={next.title}
      detail={hasBegun ? tally : next.question}
      action={t(hasBegun ? "catalog:course.continue" : "catalog:course.start")}
      {...card}
    />
  );
}
