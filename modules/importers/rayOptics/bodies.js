// Pieces of glass. Each becomes a lens or a disc if it has that shape, and otherwise a free outline.
import { distance, midpoint, toLocal, toWorld, withoutNoise } from "../../basics/index.js";
import { circleOf, edgesThrough, findProblem, reversedEdges, sag } from "../../kinds/index.js";
import { elementAt } from "../../scheme/index.js";
import {
  bezierEdges,
  conicOf,
  graphOf,
  graphPoints,
  graphSides,
  HALF_ELLIPSE,
  parametricRuns,
} from "./curves.js";
import {
  arcThrough,
  areaOf,
  boxOf,
  circleEdges,
  closed,
  cutAt,
  fitEdges,
  localRun,
  MOST_EDGES,
  pointAlong,
  straightEdge,
} from "./edges.js";
import { alongEdges } from "./sheets.js";
import {
  boardPoint,
  frameAcross,
  frameAlong,
  listAt,
  numberAt,
  pointsAt,
  unusable,
} from "./values.js";

/**
 * @typedef {object} Body
 * @property {object[]} edges  Its outline, counter-clockwise
 * @property {object} element  With its shape and its own glass
 */

const ALIGNED_WITHIN_MM = 1e-5;
const MOST_HALVINGS = 4;
const HALF_PLANE_MARGIN = 0.15;

/** @returns {Body} */
export function freeBody(outline, props) {
  if (outline.length === 0) throw unusable("noCurve");
  const edges = areaOf(outline) < 0 ? reversedEdges(outline) : outline;
  const { frame, points, arcsDeg } = localRun(
    edges.length < 3 ? edges.flatMap((edge) => cutAt(edge, [0.5])) : edges,
  );
  const shape = { shape: "polygon", vertices: points.slice(0, -1), arcsDeg };
  return { edges, element: elementAt(frame, "medium", { ...shape, ...props }) };
}

export function discBody([x, y], radius, props) {
  const element = elementAt({ x, y, angleDeg: 0 }, "medium", {
    shape: "disc",
    widthMm: withoutNoise(2 * radius),
    ...props,
  });
  return { edges: circleEdges([x, y], radius), element };
}

/** The lens between two faces `{depthMm, radiusMm, conic}` along a frame's u, if that is a valid one. */
function lensOf(frame, faces, widthMm) {
  const [front, back] = [...faces].sort((a, b) => a.depthMm - b.depthMm);
  const [x, y] = toWorld(frame, [(front.depthMm + back.depthMm) / 2, 0]);
  const lens = elementAt({ ...frame, x, y }, "lens", {
    widthMm: withoutNoise(widthMm),
    thicknessMm: withoutNoise(back.depthMm - front.depthMm),
    r1Mm: front.radiusMm,
    r2Mm: back.radiusMm,
    conic1: front.conic,
    conic2: back.conic,
  });
  return (front.radiusMm || back.radiusMm) && !findProblem(lens) ? lens : null;
}

/** The lens that an outline is, if it has two faces of one width on one axis, and at most a rim between. */
function lensIn(edges) {
  const [first] = edges.filter(circleOf);
  if (!first || ![2, 4].includes(edges.length)) return null;
  const second = edges[(edges.indexOf(first) + edges.length / 2) % edges.length];
  if (edges.some((edge) => edge !== first && edge !== second && circleOf(edge))) return null;
  const frame = frameAcross(first.from, first.to);
  const [a, b] = [second.from, second.to].map((end) => toLocal(frame, end));
  const misses = [a[0] - b[0], a[1] + b[1], Math.abs(a[1]) - frame.lengthMm / 2];
  if (misses.some((mm) => Math.abs(mm) > ALIGNED_WITHIN_MM)) return null;
  const faces = [first, second].map((edge) => {
    const [depthMm] = toLocal(frame, pointAlong(edge, 0.5));
    const circle = circleOf(edge);
    return {
      depthMm,
      conic: 0,
      radiusMm: circle && Number((toLocal(frame, circle.centre)[0] - depthMm).toPrecision(11)),
    };
  });
  return lensOf(frame, faces, frame.lengthMm);
}

/** The outline through a list of corners, among which a point marked `arc` bends the edge past it. */
export function pathEdges(object) {
  const path = listAt(object, "path");
  const points = path.map(boardPoint);
  const at = (i) => points[i % points.length];
  return path
    .flatMap((corner, i) => {
      if (corner.arc) return [];
      return path[(i + 1) % path.length].arc
        ? arcThrough(at(i), at(i + 1), at(i + 2))
        : straightEdge(at(i), at(i + 1));
    })
    .filter(({ from, to }) => distance(from, to) > 0);
}

function glassOf(object, { hasColours }) {
  const glass = {
    A: numberAt(object, "refIndex", 1.5),
    B: hasColours ? numberAt(object, "cauchyB", 0.004) : 0,
  };
  return { glass, coated: object.partialReflect === false };
}

// A glass's index may be below 1 until it has been multiplied by those around it.
const withGlass = (element, props) => ({ ...element, props: { ...element.props, ...props } });

function outlined(edges, object, reading) {
  const body = freeBody(closed(edges));
  return {
    ...body,
    element: withGlass(lensIn(body.edges) ?? body.element, glassOf(object, reading)),
  };
}

/** A lens that is given by its thickness and radii, across the line from p1 to p2. */
function edgesByRadii(object) {
  if ((object.defBy ?? "DR1R2") !== "DR1R2") throw unusable("byFocalDistances");
  const frame = frameAlong(...pointsAt(object, "p1", "p2"));
  const half = frame.lengthMm / 2;
  return [-1, 1].map((side, i) => {
    const given = object.params?.[`r${i + 1}`];
    const curvature =
      given === null || Math.abs(parseFloat(given)) === Infinity
        ? 0
        : 1 / numberAt(object.params, `r${i + 1}`);
    if (!(Math.abs(curvature) * half <= 1)) throw unusable("badValue", { name: `r${i + 1}` });
    const depth = (side * numberAt(object.params, "d")) / 2;
    const points = [side, 0, -side].map((end) => [
      end * half,
      depth + sag(curvature, 0, end * half),
    ]);
    return arcThrough(...points.map((point) => toWorld(frame, point)));
  });
}

/** The glass between two graphs, in as many strips as it takes to follow them. */
function stripsBetween(graphs, range, reading, halvings = 0) {
  const [low, high] = graphs.map((graph) => graphPoints(graph, reading, range));
  const first = fitEdges(low, (MOST_EDGES >> 1) - 1);
  const edges = closed([...first, ...fitEdges(high.reverse(), MOST_EDGES - 2 - first.length)]);
  if (edges.length <= MOST_EDGES) return [edges];
  if (halvings === MOST_HALVINGS) throw unusable("tooDetailed");
  // The cut avoids the middle, where a ray would run along the joint.
  const cut = range[0] + 0.4871 * (range[1] - range[0]);
  return [[range[0], cut], [cut, range[1]]].flatMap((part) => stripsBetween(graphs, part, reading, halvings + 1)); // prettier-ignore
}

function fitted(edges, object, reading) {
  if (edges.some(circleOf)) reading.note("fittedCurve", { type: reading.type });
  return freeBody(closed(edges), glassOf(object, reading));
}

export const BODIES = {
  Glass: (object, reading) => outlined(pathEdges(object), object, reading),

  SphericalLens: (object, reading) =>
    outlined(object.path ? pathEdges(object) : edgesByRadii(object), object, reading),

  CircleGlass(object, reading) {
    const [centre, rim] = pointsAt(object, "p1", "p2");
    return discBody(centre, distance(centre, rim), glassOf(object, reading));
  },

  CustomGlass(object, reading) {
    const graphs = [object.eqn1 ?? "0", object.eqn2 ?? HALF_ELLIPSE].map((formula) =>
      graphOf(object, formula),
    );
    const sides = [1, -1].map((way, i) => graphSides(object, graphs[i], reading, way));
    if (sides.every(Boolean)) return outlined(sides.flat(), object, reading);
    const strips = stripsBetween(graphs, [-1, 1], reading);
    const { frame } = graphs[0];
    const axis = frameAcross(...pointsAt(object, "p1", "p2"));
    const side = Math.sign(toLocal(axis, toWorld(frame, [0, 1]))[0]);
    const along = (face) =>
      face && {
        ...face,
        depthMm: side * face.depthMm,
        radiusMm: face.radiusMm && side * face.radiusMm,
      };
    const faces = graphs.map(conicOf).map(along);
    const lens = strips.length === 1 && faces.every(Boolean) && lensOf(axis, faces, frame.lengthMm);
    if (lens) return { ...freeBody(strips[0]), element: withGlass(lens, glassOf(object, reading)) };
    return strips.map((edges) => fitted(edges, object, reading));
  },

  ParamGlass: (object, reading) => fitted(parametricRuns(object, reading).flat(), object, reading),

  CurveGlass: (object, reading) => fitted(bezierEdges(object, reading), object, reading),

  /** It fills the right of its line, so it becomes a block that holds the scene, with black far sides. */
  PlaneGlass(object, reading) {
    const frame = frameAlong(...pointsAt(object, "p1", "p2"));
    const { low, high } = boxOf(reading.landmarks.map((point) => toLocal(frame, point)));
    const margin = Math.max(HALF_PLANE_MARGIN * distance(low, high), reading.lengthScale * 100);
    const depth = margin - Math.min(0, low[1]);
    const reach = Math.max(margin, (high[1] + depth - (high[0] - low[0])) / 2 + margin);
    const [left, right] = [low[0] - reach, high[0] + reach];
    const corners = [[left, 0], [left, -depth], [right, -depth], [right, 0]].map((corner) => toWorld(frame, corner)); // prettier-ignore
    const [x, y] = midpoint(corners[0], corners[2]);
    const shape = {
      shape: "box",
      thicknessMm: depth,
      widthMm: right - left,
      ...glassOf(object, reading),
    };
    reading.note("halfPlane");
    return [
      {
        edges: closed(edgesThrough(corners)),
        element: elementAt({ x, y, angleDeg: frame.angleDeg - 90 }, "medium", shape),
      },
      ...alongEdges("slit", edgesThrough(corners), { count: 0 }),
    ];
  },
};
