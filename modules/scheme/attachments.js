import * as v from "valibot";

import { LIMITS } from "./limits.js";

/**
 * What one point of an annotation follows. docs/reference/scheme-format.md says which keys each kind has.
 * @typedef {object} Attachment
 * @property {string} to
 * @property {string[]} ids  of the elements that it depends on
 * @property {true} [isLost]  while the image or ray is not there
 */

/** For each kind, how many elements it may name. */
export const ATTACHMENT_ID_COUNTS = {
  centre: [1],
  outline: [1],
  focus: [1],
  cardinalPoint: [1],
  objectFoot: [1],
  image: [2],
  imageFoot: [2],
  seen: [2],
  hit: [2],
  normal: [2],
  ray: [1, 2],
};

export function attachmentsSchema(count) {
  const whole = v.optional(v.pipe(v.number(), v.safeInteger()));
  const within = (least, most) =>
    v.optional(v.pipe(v.number(), v.minValue(least), v.maxValue(most)));
  const attachment = v.pipe(
    v.object({
      to: v.picklist(Object.keys(ATTACHMENT_ID_COUNTS)),
      ids: v.array(v.pipe(v.string(), v.maxLength(LIMITS.idLength))),
      index: whole,
      ray: whole,
      colour: whole,
      branch: v.optional(v.picklist(["transmitted", "extraordinary", "reflected", "diffracted"])),
      order: whole,
      part: within(0, 1),
      distanceMm: v.optional(v.pipe(v.number(), v.finite())),
      isLost: v.optional(v.boolean()),
    }),
    v.check(({ to, ids }) => ATTACHMENT_ID_COUNTS[to].includes(ids.length)),
  );
  return v.pipe(v.array(v.nullable(attachment)), v.length(count));
}

/** An annotation with `change(attachment, index)` for each point's Attachment; null is a free point. */
export function withAttachments({ attachments: before, ...annotation }, change) {
  const attachments = annotation.points.map((_, i) => change(before?.[i] ?? null, i));
  return attachments.some(Boolean) ? { ...annotation, attachments } : annotation;
}

/** The same with one point elsewhere, and free unless it is given an `attachment`. */
export const withPointAt = (annotation, index, point, attachment = null) =>
  withAttachments(
    { ...annotation, points: annotation.points.map((old, i) => (i === index ? point : old)) },
    (old, i) => (i === index ? attachment : old),
  );

/** An annotation among elements that have `newIds`, a Map. It lets go of any that has none. */
export const reattached = (annotation, newIds) =>
  withAttachments(annotation, (attachment) =>
    attachment?.ids.every((id) => newIds.has(id))
      ? { ...attachment, ids: attachment.ids.map((id) => newIds.get(id)) }
      : null,
  );
