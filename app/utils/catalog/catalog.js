import { groupBy } from "../../../modules/basics/index.js";
import { alphabetically, t } from "../../../modules/text/index.js";
import { matcherFor } from "../search.js";

export const categoryOf = (example) => t(`catalog:categories.${example.categoryId}`);

/** The order of the catalog and of Studio's row alike. `order` is "category" or "title". */
export function sortExamples(examples, order) {
  const byTitle = (a, b) => alphabetically(a.title, b.title);
  const byCategory = (a, b) => a.sortIndex - b.sortIndex;
  return [...examples].sort(order === "title" ? byTitle : byCategory);
}

const cardText = (example) =>
  [example.title, categoryOf(example), example.idea, ...example.topics].join(" ");

/** Unless the order is by title, those that a query names come before those that are about it. */
function searchSections(examples, matches, { order, noteOf }) {
  const named = order === "title" ? [] : examples.filter(({ title }) => matches(title));
  const best = [...new Set([...named, ...examples.filter((it) => matches(cardText(it)))])];
  const mentioned = examples.filter(
    (example) => !best.includes(example) && matches(`${cardText(example)} ${noteOf(example)}`),
  );
  return [
    { title: t("catalog:sections.best"), items: best },
    { title: t("catalog:sections.mentioned"), items: mentioned },
  ].filter((section) => section.items.length > 0);
}

/**
 * What the catalog shows of the examples with a `tag`, or of all, as `[{title, items}]`. A search must
 * find every word of `query` on the card or in `noteOf(example)`.
 */
export function catalogSections(examples, { order, query, tag, noteOf = ({ note }) => note }) {
  const sorted = sortExamples(examples, order).filter((it) => !tag || it.tags.includes(tag));
  const matches = matcherFor(query);
  if (matches) return searchSections(sorted, matches, { order, noteOf });
  if (order === "title") return [{ title: t("catalog:sections.all"), items: sorted }];
  return Array.from(groupBy(sorted, categoryOf), ([title, items]) => ({ title, items }));
}
