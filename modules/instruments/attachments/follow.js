import { originOf, roundToDecimals, sameData } from "../../basics/index.js";
import { LIMITS, withAttachments } from "../../scheme/index.js";
import { placeOfLandmark } from "./landmarks.js";
import { placeOnOutline } from "./outlines.js";
import { placeOfHit, placeOnNormal, placeOnRay } from "./rays.js";

/** Each is `(attachment, elements, theElementsThatItNames)`. The other kinds are landmarks. */
const PLACE_BY_KIND = {
  centre: (_attachment, _elements, [element]) => originOf(element),
  outline: placeOnOutline,
  hit: placeOfHit,
  normal: placeOnNormal,
  ray: placeOnRay,
};

const namedBy = ({ ids }, elements) => ids.map((id) => elements.find((it) => it.id === id));

/** Where an Attachment is among whole elements, or null if it is nowhere on the board. */
export function placeOf(attachment, elements) {
  const place = PLACE_BY_KIND[attachment.to] ?? placeOfLandmark;
  const point = place(attachment, elements, namedBy(attachment, elements));
  const isOnBoard = point?.every((mm) => Math.abs(mm) <= LIMITS.distanceMm);
  return isOnBoard ? point.map((mm) => roundToDecimals(mm, 10)) : null;
}

function followed(annotation, elements) {
  if (!annotation.attachments) return annotation;
  const points = [...annotation.points];
  const attached = withAttachments(annotation, (attachment, i) => {
    if (!attachment || !namedBy(attachment, elements).every(Boolean)) return null;
    const place = placeOf(attachment, elements);
    if (!place) return { ...attachment, isLost: true };
    points[i] = place;
    const { isLost, ...found } = attachment;
    return found;
  });
  const moved = { ...attached, points };
  return sameData(moved, annotation) ? annotation : moved;
}

/**
 * A scheme whose attached points are where they now belong; itself, if they all are. A point whose
 * image or ray has gone waits where it was, and one whose element has gone is free.
 */
export function followAttachments(scheme) {
  const annotations = scheme.annotations.map((it) => followed(it, scheme.elements));
  const isSame = annotations.every((it, i) => it === scheme.annotations[i]);
  return isSame ? scheme : { ...scheme, annotations };
}
