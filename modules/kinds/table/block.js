// The box, disc, polygon or semicircle that a crystal and a medium share.
import { segmentsCross, sumOf, triangleArea } from "../../basics/index.js";
import { broken } from "../defineKind.js";
import * as field from "../fields/types.js";
import { arc, line, sampleCurve } from "../geometry/curves.js";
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
export function blockShape({ shape, thicknessMm, widthMm, vertices, arcsDeg }) {
  if (shape === "polygon") return polygon(vertices, arcsDeg);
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

export function blockRule(props) {
  if (props.shape !== "polygon") return null;
  const vertices = props.arcsDeg
    ? blockShape(props).curves.flatMap((curve) => sampleCurve(curve).slice(1))
    : props.vertices;
  const edges = vertices.map((vertex, i) => [vertex, vertices[(i + 1) % vertices.length]]);
  const crossed = edges.some(([a, b], i) =>
    edges.some(([c, d], j) => j > i && segmentsCross(a, b, c, d)),
  );
  if (crossed) return broken("vertices", "outlineCrosses");
  const area = sumOf(edges, ([a, b]) => triangleArea(vertices[0], a, b));
  return Math.abs(area) < 1e-6 ? broken("vertices", "outlineEmpty") : null;
}
