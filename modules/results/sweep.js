import { readingIdOf } from "../sweep/index.js";
import { suggestedReadings } from "./readings.js";
import { likeliestSetting, PLACING_READINGS } from "./settings.js";

const SECONDARY = [...PLACING_READINGS, "magnification"];

/** The choices for planSweep that do what a pupil would do with the table, row by row. */
export function likeliestSweep(scheme, selection) {
  const { element, parameter } = likeliestSetting(scheme.elements, selection) ?? {};
  // A table ends with whatever was put on the bench to be read.
  const outcome = suggestedReadings(scheme).findLast(([name]) => !SECONDARY.includes(name));
  return {
    elementId: parameter?.movedId ?? element?.id ?? selection[0],
    numberId: parameter?.id,
    readingId: outcome && readingIdOf(outcome),
  };
}
