import { examples, lessons, practicals, puzzles, units } from "../../app/content/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import { readFixture } from "./fixtures.js";

const listed = (sort, items) => items.map(({ id }) => `${sort}/${id}`);

/** Every id by which progress, a task, an address or a script may name bundled content. */
export const contentIds = () =>
  [
    ...listed("example", examples),
    ...listed("preset", Object.values(PRESETS).flat()),
    ...listed("puzzle", puzzles),
    ...listed("unit", units),
    ...[...lessons, ...practicals.lessons].flatMap(({ id, steps }) =>
      listed(`lesson/${id}`, steps),
    ),
  ].sort();

export const RELEASED_IDS = "released-ids.txt";

export function lostIds() {
  const present = new Set(contentIds());
  return readFixture(RELEASED_IDS)
    .trim()
    .split("\n")
    .filter((id) => !present.has(id));
}
