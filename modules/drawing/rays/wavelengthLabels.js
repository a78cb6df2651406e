import { BEGAN, ENDED } from "../../engine/index.js";
import { toScreen } from "../frame.js";
import { boxesOverlap, polyline, text, textBox } from "../shapes.js";
import { clip, shown } from "./clip.js";

const MOST_SEGMENTS_READ = 3000;
const EDGE = 30;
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
    const dx = (rays.x2[i] - rays.x1[i]) * frame.zoom;
    const dy = (rays.y1[i] - rays.y2[i]) * frame.zoom;
    if (!clip(frame, -EDGE, x, y, dx, dy)) continue;
    const nm = Math.round(rays.wavelengthNm[i]);
    const key = rays.source[i] * 10_000 + nm;
    const score = merit(rays, i, Math.hypot(dx, dy) * (shown.to - shown.from));
    if (score <= (places.get(key)?.score ?? 0)) continue;
    const t = shown.from + 0.55 * (shown.to - shown.from);
    places.set(key, { nm, score, x: x + t * dx, y: y + t * dy });
  }
  return Array.from(places.values()).sort((a, b) => a.nm - b.nm);
}

export function nameWavelengths(wavelengthsNm) {
  const all = [...new Set(wavelengthsNm.map(Math.round))].sort((a, b) => a - b);
  return `${all.length > 3 ? `${all[0]}–${all.at(-1)}` : all.join(" + ")} nm`;
}

function plateUnder(label, frame) {
  const { left, right, top, bottom } = textBox(label);
  const ends = [left + 3, right - 3].map((x) => [x, label.y]);
  return polyline(ends, {
    stroke: frame.colors.ground,
    strokeWidth: bottom - top,
    strokeOpacity: 0.85,
  });
}

/** "532 nm" on each colour of light. Colours that run together, or side by side, share one. */
export function wavelengthLabelShapes(rays, frame) {
  const groups = [];
  for (const place of bestPlaces(rays, frame)) {
    const isNear = ({ x, y }) => Math.hypot(x - place.x, y - place.y) < TOGETHER_WITHIN;
    const group = groups.find((members) => isNear(members.at(-1)));
    if (group) group.push(place);
    else groups.push([place]);
  }
  const labels = [];
  for (const group of groups) {
    const { x, y } = group[group.length >> 1];
    const label = text(frame, [x, y], nameWavelengths(group.map(({ nm }) => nm)), {
      fontSize: 11,
      halo: null,
    });
    if (!labels.some((other) => boxesOverlap(textBox(other), textBox(label)))) labels.push(label);
  }
  return labels.flatMap((label) => [plateUnder(label, frame), label]);
}
