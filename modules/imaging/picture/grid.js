// Rays go back from a grid of nodes on the screen, through the stop, to the scene. Pixels between the
// nodes are interpolated.
import { clamp } from "../../basics/index.js";
import { findPupil, walkPupil } from "../rays/Pupil.js";
import { fromPoint, sunflower } from "../rays/starts.js";
import { createSurface, isBounded } from "../rays/surface.js";
import { backwardPath } from "../routes/course.js";
import { bandsOf } from "./bands.js";
import { placeIn } from "./film.js";

const { hypot, max, min, PI, round, sqrt } = Math;

/** Samples fill an ellipse this much larger than the stop's, and are clipped on the real edges. */
const OVERFILL = 1.08;
/** In cells. No edge that is further off matters. */
const FAR_FROM_EDGE = 50;
const MOST_GROWTH = 3;

/** Numbers for each ray: where it meets the subject (x, y), its weight, and its margin. */
export const PER_RAY = 4;

/** Far off the axis the stop's middle may be out of reach, while some light still gets past its rim. */
function aimedOrGuessed(last, start, tuning, da, db) {
  const aimed = last.aimedFrom(start, tuning, da, db);
  const isLikely = Math.abs(Math.log(aimed?.area / last.area)) < Math.log(MOST_GROWTH);
  return isLikely ? aimed : last.moved(start, da, db);
}

/** Each node is aimed from its neighbours: along the middle column, and from there along each row. */
function aimNodes(seed, [seedColumn, seedRow], count, startOf, tuning) {
  const pupils = new Array(count * count).fill(null);
  function march(from, column, row, toRight, toBelow) {
    let [last, da, db] = [from, 0, 0];
    for (
      let [x, y] = [column, row];
      x >= 0 && x < count && y >= 0 && y < count;
      x += toRight, y += toBelow
    ) {
      const pupil = (pupils[y * count + x] ??= aimedOrGuessed(last, startOf(x, y), tuning, da, db));
      [last, da, db] = [pupil, pupil.a - last.a, pupil.b - last.b];
    }
  }
  for (const way of [1, -1]) march(seed, seedColumn, seedRow, 0, way);
  for (let row = 0; row < count; row++) {
    const middle = pupils[row * count + seedColumn];
    for (const way of [1, -1]) march(middle, seedColumn, row, way, 0);
  }
  return pupils;
}

/** How far rays move over each edge: `across` half the pupil, and `along` one cell of the grid. */
function sweepsOf(pupil, neighbour, tuning) {
  const placesOf = (ray) => ray && [ray.edgeV.slice(), ray.edgeZ.slice()];
  const middle = placesOf(pupil.trace(0, 0, tuning));
  const from = (other, factor) =>
    pupil.path.edges.map((_, i) =>
      middle && other ? factor * hypot(other[0][i] - middle[0][i], other[1][i] - middle[1][i]) : 0,
    );
  return {
    across: from(placesOf(pupil.trace(0.1, 0.1, tuning)), sqrt(50)),
    along: from(placesOf(neighbour?.trace(0, 0, tuning)), 10),
  };
}

/**
 * Aims from `count` × `count` nodes of a frame, starting from a ray's `landing` at the end of a Field.
 * Null if nothing closes round the light. `white` is the most light that a white scene could send.
 */
export function aimGrid({ scene, course }, landing, frame, { count, partsColours }) {
  const { end, first } = course;
  const way = -Math.sign(first.dx * scene.plane.cos + first.dy * scene.plane.sin);
  const path = backwardPath(course, createSurface(scene.plane, { way }));
  const tuning = path.tunedTo(course.last.wavelengthNm);
  const heading = { cos: -end.way * end.cos, sin: -end.way * end.sin };
  const startAt = ({ v, z }) => fromPoint(end.x - v * end.sin, end.y + v * end.cos, z, heading);
  const known = findPupil(path, tuning, startAt({ v: landing.v, z: 0 }), landing.dv / landing.du);
  if (!known) return null;

  const cellMm = frame.widthMm / (count - 1);
  const placeOf = (column, row) => placeIn(frame, column / (count - 1), row / (count - 1));
  const nodeAt = (offsetMm) => clamp(round((count - 1) / 2 + offsetMm / cellMm), 0, count - 1);
  const nearest = [nodeAt(-frame.right * frame.z), nodeAt(frame.up * (frame.v - landing.v))];
  const { v, z } = placeOf(...nearest);
  const toward = (part) => startAt({ v: landing.v + part * (v - landing.v), z: part * z });
  const seed = walkPupil(known, tuning, toward) ?? known;
  const pupils = aimNodes(seed, nearest, count, (x, y) => startAt(placeOf(x, y)), tuning);

  // Radiance goes as the square of the refractive index.
  const densening = (tuning.indices[0] / tuning.indices.at(-1)) ** 2;
  const lightAt = (pupil) => pupil.area / (1 + pupil.a ** 2 + pupil.b ** 2) ** 2;
  const neighbour = known.aimedFrom(startAt({ v: landing.v + cellMm / 10, z: 0 }), tuning);
  return {
    path,
    heading,
    count,
    pupils,
    densening,
    isFar: scene.isFar,
    bands: bandsOf(known, partsColours),
    sweeps: sweepsOf(known.fit(tuning, 1e-6) ?? known, neighbour?.fit(tuning, 1e-6), tuning),
    white: densening * max(lightAt(known), lightAt(pupils[pupils.length >> 1])),
  };
}

/**
 * Pass or fail would give staircases. So an edge near a pupil fades a ray over that ray's own width,
 * and an edge near an image gives it a margin, in cells, which is interpolated.
 */
function fadesOf({ path, sweeps }, samples) {
  const spacing = sqrt(PI / samples);
  const widths = path.edges.map(
    (edge, i) => sweeps.across[i] * (isBounded(edge) ? min(spacing, 2 * (OVERFILL - 1)) : spacing),
  );
  const isSharp = path.edges.map(
    (edge, i) => edge.outerMm < Infinity && sweeps.along[i] > widths[i],
  );
  return {
    isSharp,
    darkBelow:
      -3 - 2 * max(...isSharp.map((is, i) => (is ? sweeps.across[i] / sweeps.along[i] : 0))),
    scales: Float64Array.from(
      widths,
      (width, i) => 1 / max(1e-9, isSharp[i] ? sweeps.along[i] : width),
    ),
    steepness: max(1, ...widths.map((width, i) => (isSharp[i] ? sweeps.along[i] / width : 0))),
  };
}

function noteRay(rays, at, ray, weight, { isSharp, scales }, isFar, layout) {
  let [cover, margin] = [1, FAR_FROM_EDGE];
  for (let edge = 0; edge < scales.length; edge++) {
    const clear = ray.clearances[edge] * scales[edge];
    if (isSharp[edge]) margin = clear < margin ? clear : margin;
    else cover = clear + 0.5 < cover ? clear + 0.5 : cover;
  }
  const scale = -layout.up / layout.width;
  rays[at] = scale * (isFar ? -ray.dz / ray.du : ray.z);
  rays[at + 1] = scale * ((isFar ? -ray.dv / ray.du : ray.v) - layout.middle);
  rays[at + 2] = cover > 0 ? cover * weight * ray.weight : 0;
  rays[at + 3] = max(margin, -FAR_FROM_EDGE);
}

/**
 * Traces so many `samples` in each band from each node, to a subject that has a `layout`. Places on
 * it are from its middle, in parts of its width, and NaN for a ray that was lost.
 */
export function* traceGrid(grid, layout, samples) {
  const { path, pupils, bands, heading, count } = grid;
  const points = sunflower(samples);
  const fades = fadesOf(grid, samples);
  const tunings = bands.flatMap((band) =>
    Array.from({ length: samples }, (_, i) => band.tuningOf(i)),
  );
  const rays = new Float32Array(pupils.length * tunings.length * PER_RAY);

  function traceNode(pupil, first) {
    const share = (pupil.area * OVERFILL ** 2 * grid.densening) / samples;
    for (let i = 0, at = first; i < tunings.length; i++, at += PER_RAY) {
      // Deep in a shadow, one ray stands for all.
      if (rays[first + 3] < fades.darkBelow) {
        for (let k = 0; k < PER_RAY; k++) rays[at + k] = rays[first + k];
        continue;
      }
      const point = 2 * (i % samples);
      const ray = pupil.launch(OVERFILL * points[point], OVERFILL * points[point + 1]);
      const cos = ray.dx * heading.cos + ray.dy * heading.sin;
      if (path.trace(tunings[i])) {
        noteRay(rays, at, ray, share * cos * cos * cos * cos, fades, grid.isFar, layout);
      } else {
        rays[at] = NaN;
        rays[at + 3] = -1;
      }
    }
  }
  for (let node = 0; node < pupils.length; node++) {
    traceNode(pupils[node], node * tunings.length * PER_RAY);
    if (node % count === 0) yield;
  }
  return { count, bands, samples, rays, steepness: fades.steepness };
}
