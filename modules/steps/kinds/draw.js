// Draw the parts of a diagram. The answer is `{parts}`, with a list of points for each.
import * as v from "valibot";

import { withValueAt } from "../../basics/index.js";
import { isSource } from "../../kinds/index.js";
import { PLACE, RAY_OPTIONS } from "../../quantities/index.js";
import { ID, list, listWithIds, mistakesOf, POSITIVE, STEP_LIMITS, TEXT } from "../format/terms.js";
import { placesOf } from "../setupShapes.js";
import { isDrawn } from "../sketch/lines.js";
import { markPart } from "../sketch/marking.js";
import { sketchOf } from "../sketch/targets.js";
import { RIGHT } from "../verdicts.js";

const legCount = (least) =>
  v.optional(v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(STEP_LIMITS.legs)));

function partSchema({ point, elementId }) {
  const part = (kind, entries) =>
    v.strictObject({
      id: ID,
      kind: v.literal(kind),
      text: v.optional(TEXT),
      say: v.optional(TEXT),
      within: v.optional(POSITIVE),
      mistakes: mistakesOf({ points: list(point, 1, STEP_LIMITS.legs) }),
      ...entries,
    });
  const ray = { of: elementId(isSource), ...RAY_OPTIONS, given: legCount(0) };
  return v.variant("kind", [
    part("ray", { ...ray, legs: legCount(1) }),
    part("normal", { ...ray, surface: legCount(1) }),
    part("extension", ray),
    part("image", { of: elementId(), source: v.optional(elementId(isSource)) }),
    part("point", { at: point }),
    part("arrow", { from: point, to: point }),
    part("line", { from: point, to: point }),
    part("wavelet", { from: point, to: point }),
  ]);
}

const right = (step) => ({ parts: sketchOf(step).targets.map((target) => target.right) });

export const draw = {
  fields: (terms) => ({ parts: listWithIds(partSchema(terms), 1, STEP_LIMITS.parts) }),
  problemOf(step) {
    if (step.controls.length > 0) return "controlsInDrawing";
    if (step.scheme.overlays.stretch > 1) return "stretchedDrawing";
    return sketchOf(step).targets.includes(null) ? "nothingToDraw" : null;
  },
  answerFields: ({ parts }) => ({
    parts: list(list(PLACE, 0, STEP_LIMITS.legs), parts.length, parts.length),
  }),
  blank: ({ parts }) => ({ parts: parts.map(() => []) }),
  finish: (step, { parts }) =>
    sketchOf(step).targets.every((target, i) => isDrawn(target, parts[i])) && { parts },
  judge(step, { parts }) {
    const marks = sketchOf(step).targets.map((target, i) =>
      markPart(target, parts[i], step.scheme.elements),
    );
    return { ...(marks.find(({ isRight }) => !isRight) ?? RIGHT), marks };
  },
  right,
  wrong: (step) =>
    step.parts.flatMap(({ mistakes }, i) =>
      mistakes.map(({ id, say, points }) => {
        const places = placesOf(points, step.scheme.elements);
        return { id, say, answer: places && withValueAt(right(step), ["parts", i], places) };
      }),
    ),
};
