import { clip, shown } from "./clip.js";
import { FAINTEST_LEVEL } from "./exposure.js";

// SVG paints over; light adds. So strokes that lie on one line are found, cut where any of them
// starts or ends, and each stretch is drawn once with the sum of their colours.

const MARGIN = 4;
const SHORTEST = 0.05;
const SAME_PLACE = 0.15;
const DIRECTION_STEPS = 2000;
const LONGEST_SEARCH = 24;

// A stroke is a run of numbers in one flat list. NEAR and FAR are its ends' places along its line.
const STRIDE = 12;
const [X1, Y1, X2, Y2, NEAR, FAR, R, G, B, LEVEL, BAND, NEXT] = Array(STRIDE).keys();
const NONE = -1;

const { round, sqrt } = Math;

/** Collects about `expected` strokes, and hands each merged one to `paint`. */
export function createStrokes(frame, expected, paint) {
  let data = new Float64Array((expected + 16) * STRIDE);
  let used = 0;
  const lines = new Map();

  function add(startX, startY, endX, endY, light, level, isVeil) {
    const dx = endX - startX;
    const dy = endY - startY;
    // Light going either way shares a line. The odd slope keeps common directions off the divide.
    if (dx + 0.318 * dy < 0) return add(endX, endY, startX, startY, light, level, isVeil);
    const length = sqrt(dx * dx + dy * dy);
    if (!(length > SHORTEST) || !clip(frame, MARGIN, startX, startY, dx, dy)) return;
    const x1 = startX + shown.from * dx;
    const y1 = startY + shown.from * dy;
    const x2 = startX + shown.to * dx;
    const y2 = startY + shown.to * dy;
    const r = light.r * level;
    const g = light.g * level;
    const b = light.b * level;
    if (isVeil) return paint(x1, y1, x2, y2, r, g, b, level, light.band, true);

    const alongX = dx / length;
    const alongY = dy / length;
    const near = x1 * alongX + y1 * alongY;
    const far = x2 * alongX + y2 * alongY;
    const offset = round((x1 * alongY - y1 * alongX) / SAME_PLACE);
    const heading =
      (((alongX + 1) * DIRECTION_STEPS + 0.5) << 12) | ((alongY + 1) * DIRECTION_STEPS + 0.5);
    const line = (offset * 2 ** 24 + heading) * 4 + light.band;

    const first = lines.get(line) ?? NONE;
    for (let s = first, tries = 0; s !== NONE && tries < LONGEST_SEARCH; s = data[s + NEXT]) {
      const nearGap = data[s + NEAR] - near;
      const farGap = data[s + FAR] - far;
      if (nearGap * nearGap + farGap * farGap < SAME_PLACE * SAME_PLACE) {
        data[s + R] += r;
        data[s + G] += g;
        data[s + B] += b;
        data[s + LEVEL] += level;
        return;
      }
      tries++;
    }
    if (used === data.length) grow();
    const s = used;
    const list = data;
    used += STRIDE;
    lines.set(line, s);
    list[s + X1] = x1;
    list[s + Y1] = y1;
    list[s + X2] = x2;
    list[s + Y2] = y2;
    list[s + NEAR] = near;
    list[s + FAR] = far;
    list[s + R] = r;
    list[s + G] = g;
    list[s + B] = b;
    list[s + LEVEL] = level;
    list[s + BAND] = light.band;
    list[s + NEXT] = first;
  }

  function grow() {
    const larger = new Float64Array(2 * data.length);
    larger.set(data);
    data = larger;
  }

  function paintWhole(s) {
    // prettier-ignore
    paint(
      data[s + X1], data[s + Y1], data[s + X2], data[s + Y2],
      data[s + R], data[s + G], data[s + B], data[s + LEVEL], data[s + BAND], false,
    );
  }

  function paintStretches(first) {
    const ends = [];
    for (let s = first; s !== NONE; s = data[s + NEXT]) ends.push(s + NEAR, s + FAR);
    ends.sort((a, b) => data[a] - data[b]);
    let [x, y, place, r, g, b, level] = [0, 0, 0, 0, 0, 0, 0];
    for (const end of ends) {
      const opens = end % STRIDE === NEAR;
      const s = end - (opens ? NEAR : FAR);
      const nextX = data[s + (opens ? X1 : X2)];
      const nextY = data[s + (opens ? Y1 : Y2)];
      if (level >= FAINTEST_LEVEL && data[end] - place > SHORTEST) {
        paint(x, y, nextX, nextY, r, g, b, level, data[s + BAND], false);
      }
      const sign = opens ? 1 : -1;
      r += sign * data[s + R];
      g += sign * data[s + G];
      b += sign * data[s + B];
      level += sign * data[s + LEVEL];
      x = nextX;
      y = nextY;
      place = data[end];
    }
  }

  return {
    add,
    lines: () => Array.from(lines.values()),
    paintLine: (first) => (data[first + NEXT] === NONE ? paintWhole(first) : paintStretches(first)),
  };
}
