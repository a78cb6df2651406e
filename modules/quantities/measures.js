// Rulers and protractors are quantities too, named by their kind: ["ruler", id].
import { annotationValue, followAttachments } from "../instruments/index.js";
import { phrase } from "../text/index.js";

const UNIT_BY_KIND = { ruler: "mm", protractor: "deg" };

export const isMeasure = ([name]) => Object.hasOwn(UNIT_BY_KIND, name);

export const measuresOf = (annotations) =>
  annotations.map(({ kind, id }) => [kind, id]).filter(isMeasure);

export const MEASURES = Object.entries(UNIT_BY_KIND).map(([name, unit]) => [
  name,
  { unit, suits: ({ kind }) => kind === name },
]);

/** It follows its attachments to the bench's elements first, which may be one step of a sweep. */
export function readMeasure([name, id], { elements, annotations = [] }) {
  const own = annotations.filter((it) => it.id === id && it.kind === name);
  return followAttachments({ elements, annotations: own }).annotations.map(annotationValue)[0];
}

/** "Ruler", or "Ruler 2" among several. */
export function measureLabel([name, id], items) {
  const alike = items.filter(({ kind }) => kind === name).map((item) => item.id);
  const kind = phrase(`quantities:names.${name}`);
  return alike.length > 1
    ? phrase("kinds:numbered", { kind, number: alike.indexOf(id) + 1 })
    : kind;
}
