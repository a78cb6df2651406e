import { cornerDeg, distance } from "../basics/index.js";
import { formatInUnit } from "../text/index.js";

const MEASURES = {
  ruler: { unit: "mm", of: (points) => distance(...points) },
  protractor: { unit: "deg", of: (points) => Math.abs(cornerDeg(points)) },
};

/** Whether a point of an annotation is waiting for its image or ray to come back. */
export const isAdrift = ({ attachments = [] }) => attachments.some((it) => it?.isLost);

/** A ruler's millimetres or a protractor's degrees; null while it is adrift. */
export const annotationValue = (annotation) =>
  isAdrift(annotation) ? null : MEASURES[annotation.kind].of(annotation.points);

/** The same as text. A label measures nothing. */
export function annotationReading(annotation, units) {
  const measure = MEASURES[annotation.kind];
  return measure ? formatInUnit(annotationValue(annotation), measure.unit, units) : "";
}
