// The run of lines and arcs that a mirror or a wall may follow.
import { phrase } from "../../text/index.js";
import { broken, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { curvesOfEdge, edgesThrough } from "../geometry/edges.js";
import { keptWithPoints } from "../geometry/keptShapes.js";
import { sheet } from "../geometry/shapes.js";

export const hasNoPath = (props) => !props.path;

export const PATH_FIELDS = {
  path: field.vertices("vertices", null, {
    optional: true,
    minItems: 2,
    nullLabel: phrase("kinds:nulls.none"),
    usedWhen: (props) => !hasNoPath(props),
  }),
  arcsDeg: field.arcs({ usedWhen: (props) => !hasNoPath(props) }),
};

export const pathRule = ({ path }) =>
  edgesThrough(path).length === 0 ? broken("path", "pathEmpty") : null;

const sheetAlong = keptWithPoints((path, arcsDeg) =>
  sheet(edgesThrough(path, arcsDeg).flatMap((edge) => curvesOfEdge("sheet", edge))),
);

export const PATH_MODE = {
  shape: ({ path, arcsDeg }) => sheetAlong(path, arcsDeg),
  traits: { followsPath: true, hasOpenings: false },
  variety: () => variety("freeForm"),
  essentials: () => ["angle", "x", "y"],
  flip: () => null,
  // prettier-ignore
  sample: { path: [[-8, -20], [0, -5], [-4, 20]], arcsDeg: [0, 30] },
};
