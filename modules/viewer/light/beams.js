import { clamp, directionOf, dot, middleItem, toLocal, toWorld } from "../../basics/index.js";
import { mixedRgb } from "../../drawing/index.js";
import { dimmed, fromBytes } from "../palette.js";
import { reachOf } from "../plan/extent.js";
import {
  apparent,
  colorOf,
  evenSteps,
  sheetBetween,
  stationOf,
  stepsOf,
  turned,
} from "./strokes.js";

const MOST_BEAMS = 90;
const HAZE_FROM_INTENSITY = 0.03;
const CONE = { strength: 0.15, turns: evenSteps(24), leastCosine: 0.4 };
const RIM_LINE = { first: 2, stride: 4, strength: 0.55 };
const STEPS_ALONG_A_SPAN = 24;
const SHEET_STRENGTH = 0.13;
const SPECTRUM = { strength: 0.8, widestGapNm: 40, mostRays: 9 };

/** A long beam narrows or fades on its way; a short one between two faces hardly does. */
const stepsAlong = (ray, box) =>
  evenSteps(clamp(Math.ceil((STEPS_ALONG_A_SPAN * reachOf(ray, box).length) / box.span), 1, 12));

/** At most three colours of a beam, which stand for its red, green and blue parts. */
function bandsOf(beam) {
  const size = Math.ceil(beam.length / 3);
  const bands = [];
  for (let first = 0; first < beam.length; first += size) {
    const members = beam.slice(first, first + size);
    const color = fromBytes(mixedRgb(members.map(([ray]) => ray.nm)));
    bands.push({ rays: middleItem(members), color });
  }
  return bands.map(({ rays, color }) => ({ rays, color: dimmed(color, bands.length ** -0.55) }));
}

const roundAxis = ([x, y], angle) => ({
  axis: [x, y, 0],
  normal: [-y * Math.cos(angle), x * Math.cos(angle), Math.sin(angle)],
});

/** A cone is brighter where the same light is narrower. */
const hazeOf = (intensity, radius, box) =>
  CONE.strength * apparent(intensity) * clamp(((0.07 * box.span) / radius) ** 0.7, 0.3, 3);

/** The surface through a Stretch's rim rays, and a few of those that leave the board. */
function paintSlanting({ axis, sections }, box, paint) {
  const lit = sections.map(({ beam, left, ...section }) => ({
    ...section,
    ...beam[0][0],
    color: dimmed(fromBytes(mixedRgb(beam.map(([ray]) => ray.nm))), left),
  }));
  const rows = lit.map(({ rim, centre, depth, color, intensity }) =>
    [...rim, rim[0]].map((point) => {
      const across = (point[1] - centre[1]) * axis[0] - (point[0] - centre[0]) * axis[1];
      const angle = Math.atan2(point[2], across);
      return {
        point,
        color: dimmed(color, hazeOf(intensity, depth, box)),
        ...roundAxis(axis, angle),
      };
    }),
  );
  paint.haze(rows);
  for (let ray = RIM_LINE.first; ray < sections[0].rim.length; ray += RIM_LINE.stride) {
    const stations = lit.map(({ rim, color, level }) => ({
      point: rim[ray],
      color: dimmed(color, RIM_LINE.strength * apparent(level)),
    }));
    paint.thread(stations, 1);
  }
}

/** The surface that wraps a turned beam. */
function paintCone({ rays, color }, box, paint) {
  const [{ source, intensity }] = rays;
  const axis = directionOf(source.angleDeg);
  const cosines = rays.map(({ heading }) => dot(heading, axis));
  if (cosines.some((cosine) => cosine * Math.sign(cosines[0]) < CONE.leastCosine)) return;

  const sections = stepsAlong(rays[0], box).map((t) => {
    const crossings = rays
      .map((ray) => {
        const { point, left } = stationOf(ray, box, t);
        const [u, v] = toLocal(source, point);
        return { u, radius: Math.abs(v), left };
      })
      .sort((a, b) => b.radius - a.radius);
    const isHollow = rays.at(-1).launch - rays[0].launch >= rays.length;
    const hollow = isHollow ? crossings.at(-1).radius / (crossings[0].radius || 1) : 0;
    return { ...crossings[0], hollow };
  });
  const rows = sections.map(({ u, radius, left, hollow }) => {
    const shade = dimmed(color, left * hazeOf(intensity, radius, box));
    return CONE.turns.map((turn) => {
      const angle = 2 * Math.PI * turn;
      return {
        point: turned(source, toWorld(source, [u, radius]), angle),
        color: shade,
        ...roundAxis(axis, angle),
        hollow,
      };
    });
  });
  paint.haze(rows);
}

/** The light between neighbouring rays of a beam that stays in the plane. */
function paintSheet({ rays, color }, box, paint) {
  const runs = [[rays[0]]];
  for (const ray of rays.slice(1)) {
    if (ray.launch === runs.at(-1).at(-1).launch + 1) runs.at(-1).push(ray);
    else runs.push([ray]);
  }
  const colorAt = ({ intensity }) => dimmed(color, SHEET_STRENGTH * apparent(intensity));
  for (const run of runs.filter(({ length }) => length > 2)) {
    paint.haze(sheetBetween(run, box, colorAt, stepsAlong(run[0], box)));
  }
}

/** The colours between the sampled wavelengths of white light, so that its spectrum is whole. */
function paintSpectrum(beam, box, paint) {
  beam.slice(1).forEach((rays, i) => {
    if (rays.length > SPECTRUM.mostRays || rays[0].nm - beam[i][0].nm > SPECTRUM.widestGapNm)
      return;
    for (const ray of rays) {
      const bluer = beam[i].find(({ launch }) => launch === ray.launch);
      const colorAt = ({ nm, level }) =>
        dimmed(colorOf(nm), SPECTRUM.strength * apparent(level) ** 0.7);
      if (bluer) paint.spectrum(sheetBetween([bluer, ray], box, colorAt, stepsOf(ray)));
    }
  });
}

/** The body of each beam, as if there were a little smoke in the room. */
export function* paintBeams({ beams, cones, box }, paint) {
  for (const stretch of cones.slanting) paintSlanting(stretch, box, paint);
  const bright = beams.filter(([[ray]]) => ray.intensity >= HAZE_FROM_INTENSITY);
  for (const beam of bright.slice(0, MOST_BEAMS)) {
    yield;
    paintSpectrum(beam, box, paint);
    if (cones.slanting.some(({ source }) => source === beam[0][0].source)) continue;
    for (const band of bandsOf(beam)) {
      (cones.isTurned(band.rays[0]) ? paintCone : paintSheet)(band, box, paint);
    }
  }
}
