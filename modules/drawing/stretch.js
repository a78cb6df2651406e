// Heights can be drawn at a larger scale than lengths, as books draw a telescope.
import { memoized, sinDeg, spreadOf } from "../basics/index.js";
import { boxCornersOf, hasOpticalAxis, isBlock, isDiffractor } from "../kinds/index.js";
import { formatNumber, t } from "../text/index.js";
import { plated, text } from "./shapes.js";

/** The factors that are offered. */
export const STRETCHES = [1, 2, 3, 5, 10, 20, 50, 100];

/** How many times as long as it is high a bench may be. */
const THINNESS = { stretched: 2.5, offered: 6, unreadable: 10 };
const SHORTEST_UNREADABLE_MM = 500;
const MOST_TILT = sinDeg(10);

const sizeOf = memoized((elements) => {
  const points = elements.flatMap(boxCornersOf);
  const [lengthMm, heightMm] = [0, 1].map((axis) => spreadOf(points.map((point) => point[axis])));
  return { lengthMm, thinness: heightMm > 0 ? lengthMm / heightMm : 0 };
});

/** The stretch that would make some elements easy to read; 1 unless they lie in a thin row. */
export function suitedStretch(elements) {
  const { thinness } = sizeOf(elements);
  if (thinness < THINNESS.offered) return 1;
  return STRETCHES.findLast((factor) => factor <= thinness / THINNESS.stretched);
}

/** Stretching keeps straight lines straight, and images where they are, but it distorts angles. */
const showsAngles = ({ elements, annotations, overlays }) =>
  overlays.normals ||
  annotations.some(({ kind }) => kind === "protractor") ||
  elements.some((element) => isBlock(element) || Math.abs(sinDeg(element.angleDeg)) > MOST_TILT);

/** The stretch that a scheme asks for. If it leaves that open, only a long optical bench has any. */
export function stretchOf(scheme) {
  const { elements, overlays } = scheme;
  if (overlays.stretch) return overlays.stretch;
  if (showsAngles(scheme) || !elements.some((it) => hasOpticalAxis(it) || isDiffractor(it)))
    return 1;
  const { lengthMm, thinness } = sizeOf(elements);
  const isUnreadable = lengthMm >= SHORTEST_UNREADABLE_MM && thinness >= THINNESS.unreadable;
  return isUnreadable ? suitedStretch(elements) : 1;
}

export const stretchName = (stretch) =>
  t("board:stretch.factor", { factor: formatNumber(stretch) });

/** The factor, in the lower right corner of a picture that is stretched. */
export function stretchShapes(frame) {
  const { stretch, width, height, textScale, colors } = frame;
  if (stretch === 1) return [];
  const corner = [width - 16, height - 18 * textScale];
  return plated(
    text(frame, corner, stretchName(stretch), { fill: colors.muted, anchor: "end" }),
    frame,
  );
}
