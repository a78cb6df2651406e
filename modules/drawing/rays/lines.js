import { ENDED } from "../../engine/index.js";
import { screenMatrix } from "../frame.js";
import { NONE } from "./bundles.js";

const { sqrt } = Math;
const { DETECTED, ESCAPED } = ENDED;

/**
 * A segment on the screen, from (x, y) along (dx, dy), and the screen or detector that it `landsOn`.
 * @typedef {{x: number, y: number, dx: number, dy: number, landsOn: ?object}} Line
 */

/** A function from a segment's index to its Line. Light that escapes runs on past the frame. */
export function linesOnScreen({ x1, y1, x2, y2, ended, element, elements }, frame) {
  const [scaleX, , , scaleY, left, top] = screenMatrix(frame);
  const across = frame.width + frame.height;
  return function lineOf(i) {
    const x = left + x1[i] * scaleX;
    const y = top + y1[i] * scaleY;
    const dx = left + x2[i] * scaleX - x;
    const dy = top + y2[i] * scaleY - y;
    const ending = ended[i];
    const longer =
      ending === ESCAPED ? (sqrt(x * x + y * y) + across) / sqrt(dx * dx + dy * dy) : 1;
    const landsOn = ending === DETECTED ? elements[element[i]] : null;
    return { x, y, dx: dx * longer, dy: dy * longer, landsOn };
  };
}

/** The `middle` Line of a bundle, and the bundle's width `atStart` and `atEnd`. */
export function measureBundle(leader, nextMember, lineOf) {
  const { x, y, dx, dy, landsOn } = lineOf(leader);
  const length = sqrt(dx * dx + dy * dy) || 1;
  const acrossX = -dy / length;
  const acrossY = dx / length;
  let startLow = 0;
  let startHigh = 0;
  let endLow = 0;
  let endHigh = 0;
  for (let i = nextMember[leader]; i !== NONE; i = nextMember[i]) {
    const member = lineOf(i);
    const start = (member.x - x) * acrossX + (member.y - y) * acrossY;
    const end = start + member.dx * acrossX + member.dy * acrossY;
    if (start < startLow) startLow = start;
    if (start > startHigh) startHigh = start;
    if (end < endLow) endLow = end;
    if (end > endHigh) endHigh = end;
  }
  const shift = (startLow + startHigh) / 2;
  const lean = (endLow + endHigh) / 2 - shift;
  const middle = {
    x: x + shift * acrossX,
    y: y + shift * acrossY,
    dx: dx + lean * acrossX,
    dy: dy + lean * acrossY,
    landsOn,
  };
  return { middle, atStart: startHigh - startLow, atEnd: endHigh - endLow };
}
