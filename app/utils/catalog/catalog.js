import { groupBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { fold, matcherFor } from "../search.js";

export const categoryOf = (example) => t(`catalog:categories.${example.categoryId}`);

/** The order of the catalog and of Studio's row alike. `order` is "category" or "title". */
export function sortExamples(examples, order) {
  const byTitle = (a, b) => (fold(a.title) < fold(b.title) ? -1 : 1);
  const byCategory = (a, b) => a.sortIndex - b.sortIndex;
  return [...examples].sort(order === "title" ? byTitle : byCategory);
}

const cardText = (example) =>
  [example.title, categoryOf(example), example.idea, ...example.topics].join(" ");

function searchSections(examples, matches) {
  const best = examples.filter((example) => matches(cardText(example)));
  const mentioned = examples.filter(
    (example) => !best.includes(example) && matches(`${cardText(example)} ${example.note}`),
  );
  return [
    { title: t("catalog:sections.best"), items: best },
    { title: t("catalog:sections.mentioned"), items: mentioned },
  ].filter((section) => section.items.length > 0);
}

/** What the catalog shows, as `[{title, items}]`. A search must find every word of `query`. */
export function catalogSections(examples, { order, query }) {
  const sorted = sortExamples(examples, order);
  const matches = matcherFor(query);
  if (matches) return searchSections(sorted, matches);
  if (order === "title") return [{ title: t("catalog:sections.all"), items: sorted }];
  return Array.from(groupBy(sorted, categoryOf), ([title, items]) => ({ title, items }));
}
