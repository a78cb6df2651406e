// From a point of the optimiser to a lens. Its focal length and its focus are solved for at every
// point, so the optimiser moves only among lenses that have both right.
import { cosDeg, sinDeg, sumOf } from "../basics/index.js";
import { createSurface } from "../imaging/index.js";
import { focusingRowOf, placeSurfaces } from "../prescriptions/index.js";

const LARGE_CONIC = 10;
const NUDGE = 1e-6;
const SOLVED = { within: 1e-13, mostTries: 20 };

const lengthen = (surfaces, { gapAt }, amount, sizeMm) =>
  void (surfaces[gapAt].thicknessMm += amount * sizeMm);

const CHANGES = {
  curvatures(surfaces, { at, radiusMm }, amount, sizeMm) {
    const curvature = (radiusMm ? 1 / radiusMm : 0) + amount / sizeMm;
    if (amount !== 0) surfaces[at].radiusMm = curvature === 0 ? null : 1 / curvature;
  },
  conics: (surfaces, { at }, amount) => void (surfaces[at].conic += amount * LARGE_CONIC),
  gaps: lengthen,
  thicknesses: lengthen,
  // It is set last, from the focus.
  focus() {},
};

/** `corrected(point)`: the nearby point at which the lens has that focal length, or null. */
function createCorrector(freedoms, focalAt, focalMm) {
  const missAt = (point) => focalMm / focalAt(point) - 1;
  const bends = freedoms.some(({ kind }) => kind === "curvatures");
  const firstMiss = missAt(freedoms.map(() => 0));
  const slopes = freedoms.map(({ kind }, i) =>
    bends && kind !== "curvatures"
      ? 0
      : (missAt(freedoms.map((_, k) => (k === i ? NUDGE : 0))) - firstMiss) / NUDGE,
  );
  return (given) => {
    let [point, miss, steepness] = [given, missAt(given), Math.hypot(...slopes) ** 2];
    for (let i = 0; i < SOLVED.mostTries; i++) {
      if (Math.abs(miss) < SOLVED.within) return point;
      const [step, lastMiss] = [-miss / steepness, miss];
      if (!Number.isFinite(step)) break;
      point = point.map((value, k) => value + step * slopes[k]);
      miss = missAt(point);
      steepness = (miss - lastMiss) / step;
    }
    return null;
  };
}

/**
 * `vary(point)` gives the `surfaces` of a TestedLens with each Freedom changed by one value, and the
 * `point` that has the `focalMm`, if one is to be held. It gives null where that cannot be had.
 */
export function createVariation({ prescription, rows, paraxialOf }, freedoms, focalMm) {
  const sizeMm = Math.max(...rows.slice(0, -1).map(({ widthMm }) => widthMm));
  const focusing = focusingRowOf(rows);
  const screenAt = freedoms.findIndex(({ kind }) => kind === "focus");
  const lengthOf = (surfaces) => sumOf(surfaces, ({ thicknessMm }) => thicknessMm);

  function surfacesAt(point) {
    const surfaces = prescription.surfaces.map((surface) => ({ ...surface }));
    freedoms.forEach(({ kind, row }, i) => CHANGES[kind](surfaces, row, point[i], sizeMm));
    return surfaces;
  }
  const focalAt = (point) => paraxialOf(surfacesAt(point)).focalMm;
  const corrected = focalMm ? createCorrector(freedoms, focalAt, focalMm) : (point) => point;

  return function vary(given) {
    const point = corrected(given);
    if (!point) return null;
    const surfaces = surfacesAt(point);
    if (focusing) {
      surfaces[focusing.gapAt].thicknessMm +=
        screenAt < 0
          ? lengthOf(prescription.surfaces) - lengthOf(surfaces)
          : paraxialOf(surfaces).defocusMm + point[screenAt] * sizeMm;
    }
    return { point, surfaces };
  };
}

/** The Row that one of a Field's surfaces moves with, if there is one. */
export const rowOfEdge = (rows, { elementId, faceNumber }) =>
  rows.find(({ owners }) =>
    owners.some(
      ({ face, ...owner }) =>
        owner.elementId === elementId && (!face || faceNumber < 0 || face === faceNumber + 1),
    ),
  );

/** `fieldWith(surfaces)`: a TestedLens's Field once its prescription has those surfaces. */
export function createRefitter({ prescription, rows, field }) {
  const rowsByEdge = new Map(field.path.edges.map((edge) => [edge, rowOfEdge(rows, edge)]));
  return function fieldWith(surfaces) {
    const placed = placeSurfaces({ surfaces, start: prescription.start });
    return field.altered((edge) => {
      const row = rowsByEdge.get(edge);
      if (!row) return edge;
      const { x, y, radiusMm, conic, widthMm } = placed[row.number - 1];
      const moved = createSurface(edge);
      moved.x += x - row.x;
      moved.y += y - row.y;
      if (edge.blocks) return moved;
      moved.outerMm += (widthMm - row.widthMm) / 2;
      if (radiusMm === row.radiusMm && conic === row.conic) return moved;
      const side = Math.sign(edge.cos * cosDeg(row.angleDeg) + edge.sin * sinDeg(row.angleDeg));
      moved.curvature = radiusMm ? side / radiusMm : 0;
      moved.conic = conic;
      moved.asphere &&= { ...edge.asphere, curvature: moved.curvature, conic };
      return moved;
    });
  };
}
