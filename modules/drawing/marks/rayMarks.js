import { between, distance, memoized, middleItem } from "../../basics/index.js";
import { endOf, startOf, startsFringes } from "../../engine/index.js";
import { polarizationFigure } from "../../instruments/index.js";
import { lightColor, mixedRgb } from "../colour.js";
import { gapOnScreen } from "../frame.js";
import { circle, polygons, polylines } from "../shapes.js";
import { facing, visiblePart } from "./pen.js";

const MOST_SEGMENTS_READ = 6000;
const MOST_BEAMS = 48;
const FAINTEST_WITH_DIAL = 0.05;
const FAINTEST_WITH_ARROW = 0.1;
const ARROWS_PER_BEAM = 5;
const ROOM_FOR_MARK = 34;
const DIAL_RADIUS = 9.5;
const OUT_OF_BOARD_BELOW = -0.99;
/** The textbook sign for a field that points at the reader. */
// prettier-ignore
const DOT = [[[0, 0], [0.2, 0], [0.1, 0.17], [-0.1, 0.17], [-0.2, 0], [-0.1, -0.17], [0.1, -0.17], [0.2, 0]]];
/** A mark sits this far along a long ray at most, near to what sent it on its way. */
const FURTHEST_ALONG = 90;

/** The bright segments, as lists of those that run side by side from one face to another. */
const beamsOf = memoized(({ count, intensity, parent, surface, source, began, wave }) => {
  const beams = new Map();
  for (let i = 0; i < count && i < MOST_SEGMENTS_READ; i++) {
    if (intensity[i] < FAINTEST_WITH_DIAL) continue;
    const from = parent[i] < 0 ? -1 : surface[parent[i]];
    const key = (((from * 16_384 + surface[i]) * 128 + source[i]) * 8 + began[i]) * 4 + wave[i];
    const beam = beams.get(key);
    if (beam) beam.push(i);
    else if (beams.size < MOST_BEAMS) beams.set(key, [i]);
  }
  return Array.from(beams.values());
});

/** Where a mark goes on a segment, with a pen that faces along it; null if there is no room. */
function placeOn(rays, i, fraction, frame) {
  const [from, to] = visiblePart(frame, startOf(rays, i), endOf(rays, i));
  if (!from) return null;
  const { at, length } = facing(from, to);
  if (length < ROOM_FOR_MARK * frame.symbolScale) return null;
  const stretch = Math.min(1, (2 * FURTHEST_ALONG * frame.symbolScale) / length);
  return { point: between(from, to, fraction * stretch), at };
}

/** A beam's segments, as a list for each ray. A source launches all the colours of a ray together. */
function raysOf({ wavelengthNm }, beam) {
  const lists = [];
  for (let k = 0; k < beam.length; k++) {
    if (wavelengthNm[beam[k]] === wavelengthNm[beam[0]]) lists.push([]);
    lists[lists.length - 1].push(beam[k]);
  }
  return lists;
}

export function directionShapes(rays, frame) {
  const heads = new Map();
  const size = 4 * frame.symbolScale * Math.sqrt(frame.rayWeight);
  for (const beam of beamsOf(rays)) {
    if (rays.intensity[middleItem(beam)] < FAINTEST_WITH_ARROW) continue;
    // The outer rays of fringes are too faint to be drawn, so their arrows would stand alone.
    if (startsFringes(rays, beam[0])) continue;
    const all = raysOf(rays, beam);
    const chosen = all.length > ARROWS_PER_BEAM ? [all[0], middleItem(all), all.at(-1)] : all;
    for (const colours of chosen) {
      const i = middleItem(colours);
      const place = placeOn(rays, i, 0.62, frame);
      if (!place) continue;
      const { point, at } = place;
      const endsAlike = (k) => gapOnScreen(frame, endOf(rays, k), endOf(rays, i)) < size;
      const key = colours
        .filter(endsAlike)
        .map((k) => rays.wavelengthNm[k])
        .join();
      if (!heads.has(key)) heads.set(key, []);
      // prettier-ignore
      heads.get(key).push([at(point, size), at(point, -size, 0.8 * size), at(point, -0.5 * size), at(point, -size, -0.8 * size)]);
    }
  }
  return Array.from(heads, ([key, outlines]) => {
    const rgb = mixedRgb(key.split(",").map(Number));
    return polygons(outlines, { rgb, fill: lightColor(rgb, frame.colors) });
  });
}

/** One dial on each beam, like the one on a polarizer: the light's state, seen end on. */
export function polarizationShapes(rays, frame) {
  const { ground, muted, ink } = frame.colors;
  const radius = DIAL_RADIUS * frame.symbolScale;
  const centres = [];
  const figures = [];
  for (const beam of beamsOf(rays)) {
    const i = middleItem(middleItem(raysOf(rays, beam)));
    const place = placeOn(rays, i, 0.45, frame);
    if (!place) continue;
    const { point, at } = place;
    if (centres.some((centre) => distance(centre, point) < 2 * radius)) continue;
    centres.push(point);
    const stokes = [rays.s1[i], rays.s2[i], rays.s3[i]];
    for (const run of stokes[0] < OUT_OF_BOARD_BELOW ? DOT : polarizationFigure(stokes)) {
      figures.push(run.map(([out, up]) => at(point, 0.72 * radius * out, 0.72 * radius * up)));
    }
  }
  return [
    ...centres.map((centre) =>
      circle(centre, radius, { fill: ground, stroke: muted, strokeWidth: 0.8 * frame.symbolScale }),
    ),
    polylines(figures, { stroke: ink, strokeWidth: 1.3 * frame.symbolScale }),
  ];
}
