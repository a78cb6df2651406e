import { distance, middleItem, minus } from "../../basics/index.js";
import { BEGAN, ENDED } from "../../engine/index.js";
import { t } from "../../text/index.js";
import { toScreen } from "../frame.js";
import { isClearOf, plated, text, textBox, textBoxesIn } from "../shapes.js";
import { clip } from "./clip.js";

const MOST_SEGMENTS_READ = 3000;
const EDGE = 30;
const STOPS = [0.55, 0.8, 0.3, 1, 0.05];
const TOGETHER_WITHIN = 13;

/** How good a place for a label a segment is: colours are furthest apart on their last stretch. */
function merit({ intensity, ended, began }, i, length) {
  const goesOn = ended[i] === ENDED.FACE || ended[i] === ENDED.SHEET;
  const weight = goesOn && began[i] !== BEGAN.EMITTED ? 0.3 : goesOn ? 0.4 : 1;
  return weight * intensity[i] * Math.min(length, 80);
}

/** The best place on screen for each wavelength of each source. */
function bestPlaces(rays, frame) {
  const places = new Map();
  const stride = Math.ceil(rays.count / MOST_SEGMENTS_READ);
  for (let i = 0; i < rays.count; i += stride) {
    const [x, y] = toScreen(frame, [rays.x1[i], rays.y1[i]]);
    const [dx, dy] = minus(toScreen(frame, [rays.x2[i], rays.y2[i]]), [x, y]);
    const shown = clip(frame, -EDGE, x, y, dx, dy);
    if (!shown) continue;
    const nm = Math.round(rays.wavelengthNm[i]);
    const key = rays.source[i] * 10_000 + nm;
    const score = merit(rays, i, Math.hypot(dx, dy) * (shown.to - shown.from));
    if (score <= (places.get(key)?.score ?? 0)) continue;
    const { from, to } = shown;
    function pointAt(stop) {
      const t = from + stop * (to - from);
      return [x + t * dx, y + t * dy];
    }
    places.set(key, { nm, score, pointAt, point: pointAt(STOPS[0]) });
  }
  return Array.from(places.values()).sort((a, b) => a.nm - b.nm);
}

export function nameWavelengths(wavelengthsNm) {
  const all = [...new Set(wavelengthsNm.map(Math.round))].sort((a, b) => a - b);
  return all.length > 3
    ? t("board:wavelengths.range", { from: all[0], to: all.at(-1) })
    : t("board:wavelengths.each", { sum: all.join(" + ") });
}

/**
 * "532 nm" on each colour of light. Colours that run together, or side by side, share one label.
 * It slides along its ray to keep clear of any text among the `others` shapes.
 */
export function wavelengthLabelShapes(rays, frame, others = []) {
  const groups = [];
  for (const place of bestPlaces(rays, frame)) {
    const isNear = ({ point }) => distance(point, place.point) < TOGETHER_WITHIN;
    const group = groups.find((members) => isNear(members.at(-1)));
    if (group) group.push(place);
    else groups.push([place]);
  }
  const taken = textBoxesIn(others);
  return groups.flatMap((group) => {
    const name = nameWavelengths(group.map(({ nm }) => nm));
    const label = STOPS.map(middleItem(group).pointAt)
      .map((point) => text(frame, point, name, { fontSize: 11 }))
      .find((shape) => isClearOf(taken, shape));
    if (!label) return [];
    taken.push(textBox(label));
    return plated(label, frame);
  });
}
