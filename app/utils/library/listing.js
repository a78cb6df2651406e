// How Studio home names, dates and groups the saved schemes.
import { alphabetically, t } from "../../../modules/text/index.js";
import { matcherFor } from "../search.js";

const DAYS_BACK = { today: 0, yesterday: 1, pastWeek: 7 };

const byName = (a, b) => alphabetically(a.name, b.name);

export const midnight = (now, daysAgo = 0) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo);

export const entryName = (entry) => entry.name || t("library:names.unreadable");

/** "7 elements · Jan 5", or with the time if it was changed `today`. */
export function describeScheme(scheme, today, changedAt = scheme.updatedAt) {
  const date = new Date(changedAt);
  const when = t(date >= today ? "library:dates.time" : "library:dates.day", { date });
  return t("library:card.detail", { count: scheme.elements.length, when });
}

function byPeriod(entries, today) {
  const starts = Object.entries(DAYS_BACK).map(([id, days]) => [id, midnight(today, days)]);
  const sections = new Map();
  for (const entry of entries) {
    const date = new Date(entry.updatedAt);
    const id = isNaN(date) ? "undated" : starts.find(([, start]) => date >= start)?.[0];
    const key = id ?? 12 * date.getFullYear() + date.getMonth();
    if (!sections.has(key)) {
      const title = id ? t(`library:sections.${id}`) : t("library:dates.month", { date });
      sections.set(key, { title, items: [] });
    }
    sections.get(key).items.push(entry);
  }
  return [...sections.values()];
}

/** What Studio home lists, as `[{title, items}]`, from `entries` that come newest first. */
export function librarySections(entries, { order, query }, today) {
  const matches = matcherFor(query);
  if (!matches && order === "recent") return byPeriod(entries, today);
  const items = entries.filter(({ name }) => !matches || matches(name));
  if (order === "name") items.sort(byName);
  const title = t(matches ? "library:sections.found" : "library:sections.alphabetical");
  return items.length > 0 ? [{ title, items }] : [];
}
