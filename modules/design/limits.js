// What keeps a lens buildable, and what else it must hold to. A lens that starts beyond a limit may
// stay there, but may not go further.
import { sumOf } from "../basics/index.js";
import { KINDS } from "../kinds/index.js";
import { focusingRowOf, roomAfter } from "../prescriptions/index.js";
import { rowOfEdge } from "./variation.js";

// As parts of a surface's width.
const THINNEST = { glassMiddle: 0.04, glassRim: 0.02, air: 0.002 };
const THICKEST_GLASS = 0.5;
/** The sine of the steepest slope of a face. */
const STEEPEST = 0.9;
const TIGHTEST_MM = KINDS.lens.fields.r1Mm.minMagnitude;
const HARMLESS_DISTORTION = 0.01;
// What is not held is still kept near, or every lens would grow longer and weaker without end.
const LOOSE = { focalLength: 0.2, length: 2, magnification: 0.99 };
/** The optimiser starts to feel a limit at this part of its usual size. */
const MARGIN = 0.005;
const ROUNDING = 1e-6;

const atLeast = (value, least, size) => ({ value, least, size });
const atMost = (value, most, size) => atLeast(-value, -most, size);

function addShapeLimits(limits, rows, row, surfaces) {
  const { radiusMm, conic, widthMm } = surfaces[row.at];
  const sizeMm = Math.min(widthMm, rows[row.number].widthMm);
  const rooms = roomAfter(rows, row, surfaces);
  rooms.forEach((roomMm, i) => {
    const ofGlass = i === 0 ? THINNEST.glassMiddle : THINNEST.glassRim;
    limits.push(atLeast(roomMm, (row.lens ? ofGlass : THINNEST.air) * sizeMm, sizeMm));
  });
  if (row.lens) limits.push(atMost(rooms[0], THICKEST_GLASS * sizeMm, sizeMm));
  const curvature = radiusMm ? 1 / Math.abs(radiusMm) : 0;
  limits.push(
    atMost((1 + conic) * ((curvature * widthMm) / 2) ** 2, STEEPEST ** 2, 1),
    atMost(curvature * TIGHTEST_MM, 1, 1),
  );
}

/**
 * `slacksOf(surfaces, traced)` for changed surfaces of a TestedLens and their ray test, of which
 * `first` is that of the lens as it is. The `iris` is a Row that will be opened to suit the light.
 */
export function createLimits(lens, { held, movesScreen, isRefigured, iris }, first) {
  const { rows, field, prescription, focalMm, paraxialOf } = lens;
  const { convergence } = paraxialOf(prescription.surfaces);
  const optics = rows.slice(0, -1);
  const barrel = rows.slice(0, (focusingRowOf(rows)?.number ?? 1) - 1);
  const lengthOf = (surfaces) =>
    sumOf(barrel, (row) => row.onward * surfaces[row.gapAt].thicknessMm);
  const longestMm = lengthOf(prescription.surfaces) * (held.length ? 1 : LOOSE.length);
  const rims = field.path.edges.flatMap((edge, at) => {
    const row = rowOfEdge(optics, edge);
    return row && row !== iris && !edge.blocks ? { at, outerMm: edge.outerMm } : [];
  });

  function limitsOf(surfaces, { reachesMm, distortion }) {
    const limits = rims.map(({ at, outerMm }) => atMost(reachesMm[at], outerMm, 2 * outerMm));
    optics.forEach((row) => addShapeLimits(limits, rows, row, surfaces));
    limits.push(atMost(lengthOf(surfaces), longestMm, rows[0].widthMm));
    if (held.distortion) {
      limits.push(
        ...[distortion, -distortion].map((value) => atMost(value, HARMLESS_DISTORTION, 0.1)),
      );
    }
    if (!held.focalLength && movesScreen) {
      limits.push(
        atMost(Math.abs(paraxialOf(surfaces).focalMm / focalMm - 1), LOOSE.focalLength, 1),
      );
    }
    // A smaller image of a near object would have smaller spots, and show no more.
    if (movesScreen && !isRefigured && !field.scene.isFar) {
      limits.push(atLeast(convergence / paraxialOf(surfaces).convergence, LOOSE.magnification, 1));
    }
    return limits;
  }

  const floors = limitsOf(prescription.surfaces, first).map(
    ({ value, least, size }) => Math.min(value, least) - ROUNDING * MARGIN * size,
  );
  return (surfaces, traced) =>
    limitsOf(surfaces, traced).map(({ value, size }, i) => (value - floors[i]) / (MARGIN * size));
}
