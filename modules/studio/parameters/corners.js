import { sameData } from "../../basics/index.js";
import { field as fields } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { derived } from "./builders.js";

/** The corners of an outline. When one is added or removed, the edges beside it become straight. */
export const corners = (name, field) =>
  derived(
    field,
    (props) => props[name],
    (points, { [name]: before, arcsDeg }) => {
      if (!arcsDeg || points.length === before.length) return { [name]: points };
      const edgeAt = (list, i) => [list[i], list[(i + 1) % list.length]];
      const arcOf = (edge) =>
        arcsDeg[before.findIndex((_, i) => sameData(edgeAt(before, i), edge))];
      return { [name]: points, arcsDeg: points.map((_, i) => arcOf(edgeAt(points, i)) ?? 0) };
    },
  );

const edgeCount = ({ path, vertices }) => (path ? path.length - 1 : vertices.length);

/** A switch, which then shows the angle through which each edge turns. */
export const arcs = (name, { item, maxItems, usedWhen }) => [
  derived(
    fields.toggle("curvedEdges", false),
    (props) => props[name] !== null,
    (areCurved) => ({ [name]: areCurved ? [] : null }),
  ),
  ...Array.from({ length: maxItems }, (_, edge) =>
    derived(
      {
        ...item,
        id: `arc${edge + 1}`,
        label: phrase("kinds:fields.arcOfEdge", { number: edge + 1 }),
        usedWhen: (props) => usedWhen(props) && props[name] !== null && edge < edgeCount(props),
      },
      (props) => props[name][edge] ?? 0,
      (turnDeg, props) => ({
        [name]: Array.from({ length: edgeCount(props) }, (_, i) =>
          i === edge ? turnDeg : (props[name][i] ?? 0),
        ),
      }),
    ),
  ),
];
