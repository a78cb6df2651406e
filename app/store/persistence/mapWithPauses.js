import { runWithPauses } from "../../../modules/basics/index.js";

function* mapInSteps(items, convert) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(convert(item, index));
    yield;
  }
  return results;
}

/** Maps a long list without holding up the screen. */
export const mapWithPauses = (items, convert) => runWithPauses(mapInSteps(items, convert));
