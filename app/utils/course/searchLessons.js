import { t } from "../../../modules/text/index.js";
import { matcherFor } from "../search.js";

const ideaOf = ({ idea }) => t(idea.key);
const termsOf = (lesson) => ideaOf(lesson).match(/\*\*.+?\*\*/g) ?? [];

const TEXTS_BY_RANK = [
  ({ title }) => [title],
  (lesson) => [lesson.title, ...termsOf(lesson)],
  (lesson) => [lesson.title, lesson.question, ideaOf(lesson)],
];

/** The lessons that are named by a query, then those that define it, and then those that mention it. */
export function searchLessons(lessons, query) {
  const matches = matcherFor(query);
  if (!matches) return [];
  const ranked = TEXTS_BY_RANK.flatMap((textsOf) =>
    lessons.filter((lesson) => matches(textsOf(lesson).join(" "))),
  );
  return [...new Set(ranked)];
}
