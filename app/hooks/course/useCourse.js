import { useSelector } from "react-redux";

import { lessons as allLessons } from "../../content/course/index.js";
import { selectLessons } from "../../store/courseSlices.js";
import { inSyllabus, nextLesson } from "../../utils/course/progress.js";
import { useSetting } from "../useSetting.js";

/** The `lessons` of the chosen syllabus, the `records` of progress, and the `next` lesson or null. */
export function useCourse() {
  const records = useSelector(selectLessons);
  const lessons = inSyllabus(allLessons, useSetting("syllabus")[0]);
  return { lessons, records, next: nextLesson(lessons, records) };
}
