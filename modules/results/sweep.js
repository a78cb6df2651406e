import { isScreen, takesReadings } from "../kinds/index.js";
import { readingIdOf } from "../sweep/index.js";
import { suggestedReadings } from "./readings.js";
import { likeliestSetting } from "./settings.js";

/** What a change of distance shows. Moving a screen changes only what lands on it. */
function outcomeOf(scheme, moved) {
  const wanted = isScreen(moved) ? "fringeSpacing" : "imageDistance";
  return suggestedReadings(scheme).findLast(([name]) => name === wanted) ?? ["spot", moved.id];
}

/** The choices for planSweep that do what a pupil would do with the table, row by row. */
export function likeliestSweep(scheme, selection) {
  const find = (wanted) => scheme.elements.find(({ id }) => id === wanted);
  const { element, parameter } = likeliestSetting(scheme.elements, selection) ?? {};
  const [moved, selected] = [parameter?.movedId, selection[0]].map(find);
  if (moved) {
    const readingId = readingIdOf(outcomeOf(scheme, moved));
    return { elementId: moved.id, numberId: parameter.id, readingId };
  }
  // A detector is selected because it was added last, and moving it would show nothing.
  return { elementId: (selected && takesReadings(selected) && element?.id) || selection[0] };
}
