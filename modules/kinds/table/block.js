// The box, disc, polygon or semicircle that a crystal and a medium share.
import { segmentsCross, sumOf, triangleArea } from "../../basics/index.js";
import { broken } from "../defineKind.js";
import * as field from "../fields/types.js";
import { arc, line, sampleCurves } from "../geometry/curves.js";
import { keptWithPoints } from "../geometry/keptShapes.js";
import { body, polygon } from "../geometry/shapes.js";

export const BLOCK_FIELDS = {
  shape: field.choice("shape", ["box", "disc", "polygon", "semicircle"], { optional: true }),
  thicknessMm: field.length("thickness", 20, {
    optional: true,
    usedWhen: ({ shape }) => shape === "box",
  }),
  widthMm: field.length("width", 40, {
    optional: true,
    usedWhen: ({ shape }) => shape !== "polygon",
  }),
  // prettier-ignore
  vertices: field.vertices("vertices", [[-15, -20], [15, -20], [20, 5], [0, 20], [-20, 5]], {
    optional: true,
    usedWhen: ({ shape }) => shape === "polygon",
  }),
};

/** A box starts with its −u face. A disc is two half circles, and a semicircle its −u half. */
const freePolygon = keptWithPoints(polygon);

export function blockShape({ shape, thicknessMm, widthMm, vertices, arcsDeg }) {
  if (shape === "polygon") return freePolygon(vertices, arcsDeg);
  const u = thicknessMm / 2;
  const v = widthMm / 2;
  if (shape === "disc") {
    return body([arc("face", -v, 1 / v, 0, v, -v), arc("face", v, -1 / v, 0, -v, v)]);
  }
  if (shape === "semicircle") {
    return body([arc("face", -v, 1 / v, 0, v, -v), line("face", [0, -v], [0, v])]);
  }
  // prettier-ignore
  return polygon([[-u, v], [-u, -v], [u, -v], [u, v]]);
}

/** From left to right, each edge is tried only against those that begin before it ends. */
function anyCross(edges) {
  const spans = edges
    .map(([a, b]) => ({ a, b, left: Math.min(a[0], b[0]), right: Math.max(a[0], b[0]) }))
    .sort((one, other) => one.left - other.left);
  return spans.some(({ a, b, right }, i) => {
    for (let j = i + 1; spans[j]?.left <= right; j++) {
      if (segmentsCross(a, b, spans[j].a, spans[j].b)) return true;
    }
    return false;
  });
}

export function blockRule(props) {
  if (props.shape !== "polygon") return null;
  const vertices = props.arcsDeg
    ? sampleCurves(blockShape(props).curves).flatMap((points) => points.slice(1))
    : props.vertices;
  const edges = vertices.map((vertex, i) => [vertex, vertices[(i + 1) % vertices.length]]);
  if (anyCross(edges)) return broken("vertices", "outlineCrosses");
  const area = sumOf(edges, ([a, b]) => triangleArea(vertices[0], a, b));
  return Math.abs(area) < 1e-6 ? broken("vertices", "outlineEmpty") : null;
}
