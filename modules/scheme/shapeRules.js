// Rules that tie several props together. Each returns `{field, message}`, or null when all is well.
import { roundToDigits, segmentsCross, sumOf, triangleArea } from "../basics/index.js";

const mm = (value) => `${roundToDigits(value, 6)} mm`;

export function lensRule({ widthMm, r1Mm, r2Mm, idealFocalMm }) {
  if (idealFocalMm !== null) return null;
  const tightest = Math.min(Math.abs(r1Mm ?? Infinity), Math.abs(r2Mm ?? Infinity));
  if (widthMm <= 2 * tightest) return null;
  return {
    field: "widthMm",
    message: `Width (${mm(widthMm)}) must not exceed twice the radius (${mm(tightest)}).`,
  };
}

export function mirrorRule({ lengthMm, curvatureMm, conic, holeMm }) {
  if (holeMm >= lengthMm) {
    return { field: "holeMm", message: "The hole must be smaller than the mirror." };
  }
  if (curvatureMm === null || conic <= -1) return null;
  const widest = (2 * Math.abs(curvatureMm)) / Math.sqrt(1 + conic);
  if (lengthMm <= widest) return null;
  return {
    field: "lengthMm",
    message: `Length (${mm(lengthMm)}) must not exceed the width of this curve (${mm(widest)}).`,
  };
}

export function slitRule({ widthMm, count, pitchMm }) {
  if (count < 2 || widthMm <= pitchMm) return null;
  return {
    field: "pitchMm",
    message: `The opening (${mm(widthMm)}) must not exceed the pitch (${mm(pitchMm)}).`,
  };
}

export function polygonRule({ shape, vertices }) {
  if (shape !== "polygon") return null;
  const edges = vertices.map((vertex, i) => [vertex, vertices[(i + 1) % vertices.length]]);
  const crossed = edges.some(([a, b], i) =>
    edges.some(([c, d], j) => j > i && segmentsCross(a, b, c, d)),
  );
  if (crossed) return { field: "vertices", message: "The outline must not cross itself." };
  const area = sumOf(edges, ([a, b]) => triangleArea(vertices[0], a, b));
  if (Math.abs(area) < 1e-6) {
    return { field: "vertices", message: "The outline must enclose an area." };
  }
  return null;
}
