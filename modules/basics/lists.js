/** Map.groupBy, which Hermes lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

/** An object with `valueOf(key)` under each of the keys. */
export const keyedBy = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

/** At most so many of a list, evenly spread, with its first and last. */
export function evenlyPicked(list, most) {
  if (list.length <= most) return list;
  return Array.from(
    { length: most },
    (_, i) => list[Math.round((i * (list.length - 1)) / (most - 1))],
  );
}

/** The item with the least `measure`, if that is within `reach`. The last of equals wins. */
export function nearest(items, measure, reach) {
  let best = null;
  let least = reach;
  for (const item of items) {
    const gap = measure(item);
    if (!(gap <= least)) continue;
    best = item;
    least = gap;
  }
  return best;
}

export function sumOf(items, valueOf = (item) => item) {
  let sum = 0;
  for (let i = 0; i < items.length; i++) sum += valueOf(items[i]);
  return sum;
}

/** From the least of some numbers to the greatest. */
export const spreadOf = (values) => Math.max(...values) - Math.min(...values);

export const middleItem = (items) => items[items.length >> 1];
