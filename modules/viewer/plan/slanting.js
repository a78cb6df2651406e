import { clamp, distance, dot, gapToRun, middleItem, nearest, sumOf } from "../../basics/index.js";
import { conesOf } from "../../imaging/index.js";
import { isSource } from "../../kinds/index.js";
import { blend } from "../palette.js";
import { reachOf } from "./extent.js";

/**
 * A cone of skew rays from one surface to the next.
 * @typedef {object} Stretch
 * @property {object} source
 * @property {number[]} axis its direction in the board
 * @property {Section[]} sections
 */

/**
 * @typedef {object} Section
 * @property {number[][]} rim the [x, y, z] of each ray round the cone
 * @property {number[]} centre
 * @property {number} depth how far it reaches out of the board
 * @property {object[][]} beam the drawn rays that run through it
 * @property {number} left the part of its brightness that is left, as free light fades
 */

const RIM_RAYS = 24;
const MOST_CONES = 12;
const STEPS_ALONG_A_SPAN = 24;
const LEAST_COSINE = 0.7;

const middleOf = (rim) => [0, 1, 2].map((axis) => sumOf(rim, (point) => point[axis]) / rim.length);
const chiefRayOf = (beam) => middleItem(middleItem(beam));

function stretchBetween(starts, ends, beams, box) {
  const [from, to] = [middleOf(starts), middleOf(ends)];
  const length = distance(from, to);
  const axis = [0, 1].map((i) => (to[i] - from[i]) / length);
  const alike = beams.filter((beam) => dot(chiefRayOf(beam).heading, axis) > LEAST_COSINE);
  const beamAt = (point) =>
    nearest(
      alike,
      (beam) => gapToRun(point, [chiefRayOf(beam).from, chiefRayOf(beam).to]),
      Infinity,
    );
  if (alike.length === 0) return [];

  const last = chiefRayOf(beamAt(blend(from, to, 0.99)));
  const { length: shownMm, fadesFrom } = last.escapes ? reachOf(last, box) : { length };
  const freeFrom = last.escapes ? distance(from, last.from) : 0;
  const steps = clamp(Math.ceil((STEPS_ALONG_A_SPAN * (freeFrom + shownMm)) / box.span), 1, 12);
  const sections = Array.from({ length: steps + 1 }, (_, step) => {
    const mm = ((freeFrom + shownMm) * step) / steps;
    const rim = starts.map((start, i) => blend(start, ends[i], mm / length));
    const faded = last.escapes ? Math.max(0, mm - freeFrom - fadesFrom) / (shownMm - fadesFrom) : 0;
    return {
      rim,
      centre: middleOf(rim),
      depth: Math.max(...rim.map(([, , z]) => Math.abs(z))),
      beam: beamAt(blend(from, to, clamp(mm / length, 0.01, 0.99))),
      left: 1 - faded ** 2,
    };
  });
  return { source: last.source, axis, sections };
}

/** @returns {Stretch[]} the true cones of some `sources`, whose light has no symmetry to be turned by */
export function slantingCones(sources, { elements, beams, box }) {
  const lit = elements.filter((element) => !isSource(element) || sources.includes(element));
  const wanted = { count: RIM_RAYS, freeMm: box.span, most: MOST_CONES };
  const cones = sources.length > 0 ? conesOf(lit, wanted) : [];
  return cones.flatMap(({ sourceId, rays: all }) => {
    const rays = all.filter(Boolean);
    if (rays.length < RIM_RAYS / 4) return [];
    const own = beams.filter(([[ray]]) => ray.source.id === sourceId && !ray.isStray);
    const rimAt = (corner) => rays.map((corners) => corners[corner]);
    return rays[0]
      .slice(1)
      .flatMap((_, leg) => stretchBetween(rimAt(leg), rimAt(leg + 1), own, box));
  });
}

/** How far out of the board a source's slanting cones reach, near a point of it. */
export function depthNear(stretches, source, point) {
  const sections = stretches.filter((it) => it.source === source).flatMap((it) => it.sections);
  return nearest(sections, ({ centre }) => distance(centre, point), Infinity)?.depth ?? 0;
}
