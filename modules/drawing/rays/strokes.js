import { clip } from "./clip.js";
import { FAINTEST_LEVEL } from "./exposure.js";
import { createLight } from "./lights.js";

// SVG paints over; light adds. So strokes that lie on one line are found, cut where any of them
// starts or ends, and each stretch is drawn once with the sum of their colours.

const MARGIN = 4;
const SHORTEST = 0.05;
const SAME_PLACE = 0.15;
const DIRECTION_STEPS = 2000;
const LONGEST_SEARCH = 24;

const { round, sqrt } = Math;

function addLight(stroke, light, level) {
  const own = stroke.light;
  stroke.level += level;
  if (light === own) return;
  const part = level / stroke.level;
  const mixed = (channel) => own[channel] + part * (light[channel] - own[channel]);
  stroke.light = createLight(mixed("r"), mixed("g"), mixed("b"), light.band);
}

const byNear = (a, b) => a.near - b.near;
const byFar = (a, b) => a.far - b.far;

/** Goes along a line, adding each stroke's light where it opens and taking it away where it closes. */
function paintStretches(strokes, paint) {
  const opening = strokes.sort(byNear);
  const closing = strokes.slice().sort(byFar);
  const count = strokes.length;
  const { light: first } = strokes[0];
  const isMixed = strokes.some(({ light }) => light !== first);
  let [x, y, place, r, g, b, sum] = [0, 0, 0, 0, 0, 0, 0];
  for (let opened = 0, closed = 0; closed < count;) {
    const opens = opened < count && opening[opened].near < closing[closed].far;
    const stroke = opens ? opening[opened++] : closing[closed++];
    const nextX = opens ? stroke.x1 : stroke.x2;
    const nextY = opens ? stroke.y1 : stroke.y2;
    const nextPlace = opens ? stroke.near : stroke.far;
    const level = opens ? stroke.level : -stroke.level;
    if (sum >= FAINTEST_LEVEL && nextPlace - place > SHORTEST) {
      paint(x, y, nextX, nextY, isMixed ? createLight(r, g, b, first.band) : first, sum, false);
    }
    if (isMixed) {
      r += level * stroke.light.r;
      g += level * stroke.light.g;
      b += level * stroke.light.b;
    }
    sum += level;
    x = nextX;
    y = nextY;
    place = nextPlace;
  }
}

/**
 * Collects strokes, and hands each merged one to `paint`. A stroke's `near` and `far` are its ends'
 * places along its line, and a line is its first stroke, with the rest following by `next`.
 */
export function createStrokes(frame, paint) {
  const { width, height } = frame;
  const lines = new Map();
  let lastLine = null;

  function add(startX, startY, endX, endY, light, level, isVeil) {
    // Light going either way shares a line. The odd slope keeps common directions off the divide.
    const isReversed = endX - startX < 0.318 * (startY - endY);
    let x1 = isReversed ? endX : startX;
    let y1 = isReversed ? endY : startY;
    let x2 = isReversed ? startX : endX;
    let y2 = isReversed ? startY : endY;
    const dx = x2 - x1;
    const dy = y2 - y1;
    const isWithin = x1 > 0 && x1 < width && x2 > 0 && x2 < width;
    if (!(isWithin && y1 > 0 && y1 < height && y2 > 0 && y2 < height)) {
      const shown = clip(frame, MARGIN, x1, y1, dx, dy);
      if (!shown) return;
      x2 = x1 + shown.to * dx;
      y2 = y1 + shown.to * dy;
      x1 += shown.from * dx;
      y1 += shown.from * dy;
    }
    const length = sqrt(dx * dx + dy * dy);
    if (!(length > SHORTEST)) return;
    if (isVeil) return paint(x1, y1, x2, y2, light, level, true);

    const alongX = dx / length;
    const alongY = dy / length;
    const near = x1 * alongX + y1 * alongY;
    const far = x2 * alongX + y2 * alongY;
    const offset = round((x1 * alongY - y1 * alongX) / SAME_PLACE);
    const heading =
      (((alongX + 1) * DIRECTION_STEPS + 0.5) << 12) | ((alongY + 1) * DIRECTION_STEPS + 0.5);
    const key = (offset * (1 << 24) + heading) * 4 + light.band;

    const line = lines.get(key);
    for (let other = line, tries = 0; other && tries < LONGEST_SEARCH; other = other.next) {
      const gapSquared =
        (other.near - near) * (other.near - near) + (other.far - far) * (other.far - far);
      if (gapSquared < SAME_PLACE * SAME_PLACE) return addLight(other, light, level);
      tries++;
    }
    const stroke = { x1, y1, x2, y2, near, far, light, level, next: line?.next, before: lastLine };
    if (line) line.next = stroke;
    else lines.set(key, (lastLine = stroke));
  }

  /** Paints some of the lines that are left, and returns whether that was all of them. */
  function paintLines(most) {
    let line = lastLine;
    for (let i = 0; i < most && line !== null; i++, line = line.before) {
      if (line.next) {
        const strokes = [];
        for (let stroke = line, count = 0; stroke; stroke = stroke.next) strokes[count++] = stroke;
        paintStretches(strokes, paint);
      } else {
        paint(line.x1, line.y1, line.x2, line.y2, line.light, line.level, false);
      }
    }
    lastLine = line;
    return line === null;
  }

  return { add, paintLines };
}
