// `records` are those of store/courseSlices.js.

export const inSyllabus = (lessonsOrProblems, syllabus) =>
  lessonsOrProblems.filter(({ syllabi }) => syllabus === "all" || syllabi.includes(syllabus));

export const countDone = (lessons, records) =>
  lessons.filter(({ id }) => records[id]?.isDone).length;

/** The first unfinished lesson from the one that was played last, going round; null if all are done. */
export function nextLesson(lessons, records) {
  const playedAt = ({ id }) => records[id]?.playedAt ?? "";
  const latest = lessons.map(playedAt).sort().at(-1);
  const from = lessons.findIndex((lesson) => playedAt(lesson) === latest);
  return [...lessons.slice(from), ...lessons].find(({ id }) => !records[id]?.isDone) ?? null;
}

/** The index of the first step that is still to do, or −1. */
export const firstUndone = ({ steps }, record) =>
  record?.isDone ? -1 : steps.findIndex(({ id }) => !record?.doneSteps.includes(id));
