import { runWithPauses } from "../../../modules/basics/index.js";

function* mapInSteps(items, convert) {
  const results = [];
  for (const item of items) yield results.push(convert(item, results.length));
  return results;
}

/** Maps a long list without blocking the screen. */
export const mapWithPauses = (items, convert) => runWithPauses(mapInSteps(items, convert));
