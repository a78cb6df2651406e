import { originOf } from "../../basics/index.js";
import { formatIntensity, hitOn } from "../../instruments/index.js";
import { boxCornersOf, isDetector, isTank } from "../../kinds/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { HANDLE_SIZE } from "../handles.js";
import { boxesOverlap, isClearOf, text, textBox } from "../shapes.js";
import { keptInside } from "./pen.js";

const GAP = 11;
const PAST_A_HANDLE = HANDLE_SIZE + 2;

// A detector may stand inside a medium, and its reading with it.
const isSolid = (element) => !isTank(element);

export function screenBox(element, frame) {
  const [low = originOf(element), high = low] = boxCornersOf(element);
  const [[left, bottom], [right, top]] = [low, high].map((point) => toScreen(frame, point));
  return { left, right, top, bottom };
}

/** The places for a caption, best first: under a box, over it, beside it, and then past its handles. */
function captionsAround({ left, right, top, bottom }, content, fill, frame) {
  const [x, y, gap] = [(left + right) / 2, (top + bottom) / 2, GAP * frame.textScale];
  return [
    keptInside(frame, text(frame, [x, bottom + gap], content, { fill })),
    keptInside(frame, text(frame, [x, top - gap], content, { fill })),
    text(frame, [right + GAP, y], content, { fill, anchor: "start" }),
    text(frame, [left - GAP, y], content, { fill, anchor: "end" }),
    keptInside(frame, text(frame, [x, bottom + gap + PAST_A_HANDLE], content, { fill })),
    keptInside(frame, text(frame, [x, top - gap - PAST_A_HANDLE], content, { fill })),
    text(frame, [right + PAST_A_HANDLE, y], content, { fill, anchor: "start" }),
    text(frame, [left - PAST_A_HANDLE, y], content, { fill, anchor: "end" }),
  ];
}

/**
 * The words of each `[element, words]` beside it, clear of the `elements` and of what is `covered`, and
 * if there is room, of what is `avoided`.
 */
export function captionsBeside(captioned, elements, frame, options) {
  const { covered, avoided = [], fill, prefersAbove } = options;
  if (captioned.length === 0) return [];
  const taken = [
    ...covered,
    ...elements.filter(isSolid).map((element) => screenBox(element, frame)),
  ];
  const fits = (box) =>
    isOnScreen(frame, [box.left, box.top]) &&
    isOnScreen(frame, [box.right, box.bottom]) &&
    !taken.some((other) => boxesOverlap(box, other));

  return captioned.flatMap(([element, words]) => {
    const [below, above, ...beside] = captionsAround(screenBox(element, frame), words, fill, frame);
    const captions = [...(prefersAbove ? [above, below] : [below, above]), ...beside];
    const fitting = (shape) => fits(textBox(shape));
    const caption =
      captions.find((shape) => fitting(shape) && isClearOf(avoided, shape)) ??
      captions.find(fitting);
    if (caption) taken.push(textBox(caption));
    return caption ?? [];
  });
}

/** Each detector's reading. */
export function readoutShapes(elements, readings, frame, covered) {
  const shows = ({ enabled, x, y }) => enabled && isOnScreen(frame, toScreen(frame, [x, y]));
  const captioned = elements
    .filter((it) => isDetector(it) && shows(it) && hitOn(it, readings))
    .map((detector) => [detector, formatIntensity(hitOn(detector, readings))]);
  const fill = readings.isRough ? frame.colors.muted : frame.colors.measure;
  return captionsBeside(captioned, elements, frame, { covered, fill });
}
