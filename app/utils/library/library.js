import { matcherFor } from "../search.js";
import { counted } from "../wording.js";

// Making a formatter takes milliseconds, so each is made once, and only when it is needed.
function once(make) {
  let made;
  return () => (made ??= make());
}

const dateFormat = (options) => once(() => new Intl.DateTimeFormat(undefined, options));

const clock = dateFormat({ hour: "numeric", minute: "2-digit" });
const day = dateFormat({ day: "numeric", month: "short" });
const month = dateFormat({ month: "long", year: "numeric" });
const alphabet = once(() => new Intl.Collator(undefined, { numeric: true }));

const midnight = (now, daysAgo = 0) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo);

/** "7 elements · 5 Jan", or with the time for today. */
export function describeScheme(scheme, changedAt = scheme.updatedAt) {
  const date = new Date(changedAt);
  const format = date >= midnight(new Date()) ? clock() : day();
  return `${counted(scheme.elements.length, "element")} · ${format.format(date)}`;
}

function byPeriod(entries, now) {
  const recent = Object.entries({ Today: 0, Yesterday: 1, "Past week": 7 }).map(
    ([title, days]) => ({
      title,
      start: midnight(now, days),
    }),
  );
  const sections = new Map();
  for (const entry of entries) {
    const date = new Date(entry.updatedAt);
    const title = isNaN(date) ? "Undated" : recent.find(({ start }) => date >= start)?.title;
    const key = title ?? 12 * date.getFullYear() + date.getMonth();
    if (!sections.has(key)) sections.set(key, { title: title ?? month().format(date), items: [] });
    sections.get(key).items.push(entry);
  }
  return [...sections.values()];
}

/** What Studio home lists, as `[{title, items}]`, from `entries` that come newest first. */
export function librarySections(entries, { order, query }, now = new Date()) {
  const matches = matcherFor(query);
  if (!matches && order === "recent") return byPeriod(entries, now);
  const items = entries.filter(({ name }) => !matches || matches(name));
  if (order === "name") items.sort((a, b) => alphabet().compare(a.name, b.name));
  return items.length > 0 ? [{ title: matches ? "Found" : "A–Z", items }] : [];
}
