import { between, toLocal } from "../basics/index.js";
import { depthAt, widestConicMm } from "../kinds/index.js";
import { placesAcross } from "./bundles.js";
import { curveOf, SURFACE } from "./surfaces.js";

const RAYS = 9;
const SPARE = { sized: 1.03, stated: 1.001, hole: 1.05 };

/** The heights at which rays go through a mirror after they have been sent back toward it. */
function heightsThrough(mirror, at, rays) {
  const curve = curveOf(mirror);
  const gap = ([u, v]) => u - depthAt(curve, v);
  return rays.flatMap((hits) => {
    const points = hits.slice(at + 1).map(({ point }) => toLocal(mirror, point));
    return points.slice(1).flatMap((to, i) => {
      const from = points[i];
      const [, v] = between(from, to, gap(from) / (gap(from) - gap(to)));
      const isOnMirror = Math.abs(v - mirror.offsetMm) < mirror.widthMm / 2;
      return gap(from) < 0 !== gap(to) < 0 && isOnMirror ? v : [];
    });
  });
}

/**
 * The surfaces with a width each. A lens program lets light through a mirror that it has finished
 * with, so a telescope's file may lack the hole; that is added, and marked `hasNewHole`.
 */
export function sizeSurfaces(placed, { axial, bundles, stopMm }) {
  const raysOf = (bundle) =>
    placesAcross(bundle, RAYS)
      .map(bundle.hitsAt)
      .filter((hits) => hits.length === placed.length);
  const axialRays = raysOf(axial);
  const rays = [...axialRays, ...bundles.flatMap(raysOf)];

  function widthOf(surface, at) {
    const { widthMm, offsetMm, clips, isStop, before, substance, role } = surface;
    const needed = (some) =>
      2 * Math.max(0, ...some.map((hits) => Math.abs(hits[at].v - offsetMm)));
    if (widthMm && clips) return widthMm;
    if (isStop && role === SURFACE.FACE && before === substance) return stopMm;
    if (widthMm) return Math.max(widthMm, SPARE.stated * needed(axialRays));
    return SPARE.sized * needed(rays) || stopMm;
  }

  return placed.map((surface, at) => {
    const widthMm = Math.min(widthOf(surface, at), widestConicMm(surface.radiusMm, surface.conic));
    const sized = { ...surface, widthMm };
    if (surface.role !== SURFACE.MIRROR || surface.holeMm > 0) return sized;
    const heights = heightsThrough(sized, at, rays);
    const isCentral = heights.some((v) => v < 0) && heights.some((v) => v > 0);
    const holeMm = 2 * SPARE.hole * Math.max(...heights.map(Math.abs));
    return isCentral && holeMm < widthMm ? { ...sized, holeMm, hasNewHole: true } : sized;
  });
}
