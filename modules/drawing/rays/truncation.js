import { memoized, roundToDigits } from "../../basics/index.js";
import { t } from "../../text/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, plated, polylines, text, textBox } from "../shapes.js";

const MOST_ENDS = 200;
const MOST_MARKS = 5;
const LEAST_SHARE = 0.001;
const ARM = 2.6;
const LABEL = { width: 125, height: 40 };

/** Where light was cut off. Of very many ends a sample stands in, carrying the share of all. */
const truncatedEnds = memoized((rays) => {
  const { count, truncated, x2, y2 } = rays;
  const portion = rays.power.truncated / MOST_ENDS;
  const ends = [];
  for (let i = 0, share = 0; i < count; i++) {
    share += truncated[i];
    if (share < portion) continue;
    ends.push({ point: [x2[i], y2[i]], share });
    share = 0;
  }
  return ends.sort((a, b) => b.share - a.share);
});

function markShapes({ x, y, share }, frame) {
  const { ground, warning } = frame.colors;
  const words = t("board:notTraced", { percent: roundToDigits(100 * share, 2) });
  const toRight = text(frame, [x + 10, y - 13], words, { fill: warning, anchor: "start" });
  const label =
    textBox(toRight).right < frame.width ? toRight : { ...toRight, x: x - 10, anchor: "end" };
  // prettier-ignore
  const cross = [[[x - ARM, y - ARM], [x + ARM, y + ARM]], [[x - ARM, y + ARM], [x + ARM, y - ARM]]];
  return [
    circle([x, y], 6.5, { fill: ground, stroke: warning, strokeWidth: 1.3 }),
    polylines(cross, { stroke: warning, strokeWidth: 1.3 }),
    ...plated(label, frame),
  ];
}

/**
 * A cross where light met the bounce limit or the budget, with its share of a source. Ends that lie
 * close together are counted at the brightest of them. A draft has none.
 */
export function truncationShapes(rays, frame) {
  if (rays.isDraft || rays.power.truncated < LEAST_SHARE) return [];
  const marks = [];
  for (const { point, share } of truncatedEnds(rays)) {
    const [x, y] = toScreen(frame, point);
    if (!isOnScreen(frame, [x, y])) continue;
    // Measured in labels, which are much wider than they are high.
    const gapTo = (mark) =>
      Math.max(Math.abs(mark.x - x) / (2 * LABEL.width), Math.abs(mark.y - y) / LABEL.height) /
      frame.textScale;
    const [nearest] = [...marks].sort((a, b) => gapTo(a) - gapTo(b));
    if (nearest && (gapTo(nearest) < 1 || marks.length === MOST_MARKS)) nearest.share += share;
    else marks.push({ x, y, share });
  }
  return marks
    .filter((mark) => mark.share >= LEAST_SHARE)
    .flatMap((mark) => markShapes(mark, frame));
}
