import { isScreen } from "../kinds/index.js";
import { readingIdOf } from "../sweep/index.js";
import { suggestedReadings } from "./readings.js";
import { likeliestSetting, PLACING_READINGS } from "./settings.js";

const SECONDARY = [...PLACING_READINGS, "magnification"];

/** A table ends with whatever is there to be read. Moving a screen changes only what lands on it. */
function outcomeOf(scheme, varied) {
  const outcomes = suggestedReadings(scheme).filter(([name]) => !SECONDARY.includes(name));
  if (!varied || !isScreen(varied)) return outcomes.at(-1);
  return outcomes.find(([name]) => name === "fringeSpacing") ?? ["spot", varied.id];
}

/** The choices for planSweep that do what a pupil would do with the table, row by row. */
export function likeliestSweep(scheme, selection) {
  const { elements } = scheme;
  const { element, parameter } = likeliestSetting(elements, selection) ?? {};
  const elementId = parameter?.movedId ?? element?.id ?? selection[0];
  const outcome = outcomeOf(
    scheme,
    elements.find(({ id }) => id === elementId),
  );
  return { elementId, numberId: parameter?.id, readingId: outcome && readingIdOf(outcome) };
}
