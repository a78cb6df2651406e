import { groupBy } from "../../../modules/basics/index.js";
import { fold, holds, wordsOf } from "../search.js";

/** The order of the catalog and of Studio's row alike. `order` is "category" or "title". */
export function sortExamples(examples, order) {
  const byTitle = (a, b) => (fold(a.title) < fold(b.title) ? -1 : 1);
  const byCategory = (a, b) => a.sortIndex - b.sortIndex;
  return [...examples].sort(order === "title" ? byTitle : byCategory);
}

function searchSections(examples, words) {
  const holdsAll = (text) => words.every((word) => holds(text, word));
  const card = ({ title, category, idea, topics }) =>
    fold([title, category, idea, ...topics].join(" "));
  const best = examples.filter((example) => holdsAll(card(example)));
  const mentioned = examples.filter(
    (example) => !best.includes(example) && holdsAll(`${card(example)} ${fold(example.note)}`),
  );
  return [
    { title: "Best matches", items: best },
    { title: "Mentioned in the note", items: mentioned },
  ].filter((section) => section.items.length > 0);
}

/** What the catalog shows, as `[{title, items}]`. A search must find every word of `query`. */
export function catalogSections(examples, { order, query }) {
  const sorted = sortExamples(examples, order);
  const words = wordsOf(query);
  if (words.length > 0) return searchSections(sorted, words);
  if (order === "title") return [{ title: "All examples", items: sorted }];
  const categories = groupBy(sorted, ({ category }) => category);
  return Array.from(categories, ([title, items]) => ({ title, items }));
}
