// Glass whose index is a formula of the place. A medium here has an index that is a parabola along one
// direction or along the radius, so such a glass becomes as many layers as it takes to follow it.
import {
  cosDeg,
  distance,
  encloses,
  headingDeg,
  sinDeg,
  spreadOf,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import { edgesThrough } from "../../kinds/index.js";
import { elementAt } from "../../scheme/index.js";
import { discBody, freeBody, pathEdges } from "./bodies.js";
import { bezierEdges, parametricRuns } from "./curves.js";
import { boxOf, closed, pointAlong } from "./edges.js";
import { functionOf } from "./formulas.js";
import { commonParts } from "./overlaps.js";
import { boardPoint, pointsAt, unusable } from "./values.js";

const LAYER_COUNTS = [1, 2, 4, 8, 16];
// As parts of the whole change in the index.
const FOLLOWS_WITHIN = 3e-4;
const SYMMETRIC_WITHIN = 1e-5;
const AIR_WITHIN = 0.002;

/** `valueAt(point, nm)` for one of an object's formulas. */
function fieldOf(object, formula) {
  const [x, y] = object.origin ? boardPoint(object.origin) : [0, 0];
  const evaluate = functionOf(formula, ["x", "y", "lambda"]);
  return (point, nm) => evaluate(point[0] - x, y - point[1], nm);
}

/** Points along an outline, and a scatter of points within it. */
function pointsIn(edges) {
  const rim = edges.flatMap((edge) => [0, 1, 2, 3, 4, 5, 6, 7].map((i) => pointAlong(edge, i / 8)));
  const { low, high } = boxOf(rim);
  const scattered = (i) =>
    [0.7549, 0.5698].map((step, axis) => low[axis] + ((i * step) % 1) * (high[axis] - low[axis]));
  const inner = Array.from({ length: 200 }, (_, i) => scattered(i + 1)).filter((point) =>
    encloses(rim, point),
  );
  return { rim, points: [...inner, ...rim] };
}

/** Layers `{from, to, middle, index, slope, fall}` that follow `indexAt` over a range, about their middles. */
function layersOver([least, most], indexAt, change) {
  for (const count of LAYER_COUNTS) {
    const half = (most - least) / count / 2;
    const layers = Array.from({ length: count }, (_, i) => {
      const middle = least + (2 * i + 1) * half;
      const [below, index, above] = [middle - half, middle, middle + half].map(indexAt);
      const [slope, fall] = [
        (above - below) / (2 * half),
        (2 * index - above - below) / (2 * half * half),
      ];
      return { from: middle - half, to: middle + half, middle, index, slope, fall };
    });
    const follows = ({ middle, index, slope, fall }) =>
      [-0.83, -0.58, -0.21, 0.37, 0.58].every((part) => {
        const g = part * half;
        return (
          Math.abs(index + slope * g - fall * g * g - indexAt(middle + g)) <=
          FOLLOWS_WITHIN * change
        );
      });
    if (layers.every(follows)) return layers;
  }
  throw unusable("gradient");
}

function slabs({ edges }, indexAt, change, props) {
  const { rim, points } = pointsIn(edges);
  const step = 1e-4;
  const slopeAt = ([x, y]) => [
    indexAt([x + step, y]) - indexAt([x - step, y]),
    indexAt([x, y + step]) - indexAt([x, y - step]),
  ];
  const slope = points
    .slice(0, 8)
    .map(slopeAt)
    .sort((a, b) => Math.hypot(...b) - Math.hypot(...a))[0];
  const [x, y] = points[0];
  const frame = { x, y, angleDeg: Number((headingDeg([0, 0], slope) - 90).toFixed(5)) };
  const indexOf = (v) => indexAt(toWorld(frame, [0, v]));
  const isLevel = (point) =>
    Math.abs(indexOf(toLocal(frame, point)[1]) - indexAt(point)) <= SYMMETRIC_WITHIN * change;
  if (!points.every(isLevel)) throw unusable("gradient");

  const { low, high } = boxOf(rim.map((point) => toLocal(frame, point)));
  const [left, right, size] = [2 * low[0] - high[0], 2 * high[0] - low[0], high[1] - low[1]];
  return layersOver([low[1], high[1]], indexOf, change).flatMap((layer, i, layers) => {
    const [from, to] = [
      i === 0 ? layer.from - size : layer.from,
      i === layers.length - 1 ? layer.to + size : layer.to,
    ];
    const strip = [[left, from], [right, from], [right, to], [left, to]].map((corner) => toWorld(frame, corner)); // prettier-ignore
    const [ownX, ownY] = toWorld(frame, [(left + right) / 2, layer.middle]);
    const own = { ...frame, x: ownX, y: ownY };
    const gradient = {
      glass: { A: layer.index, B: 0 },
      indexSlopePerMm: layer.slope,
      indexFallPerMm2: layer.fall,
    };
    return commonParts(edges, closed(edgesThrough(strip))).map((part) => {
      const { element } = freeBody(part, { ...props, ...gradient });
      const vertices = element.props.vertices.map((vertex) =>
        toLocal(own, toWorld(element, vertex)),
      );
      return { edges: part, element: elementAt(own, "medium", { ...element.props, vertices }) };
    });
  });
}

/** Discs within each other, or null if the index does not depend on the distance from the origin alone. */
function shells(object, { edges, element }, indexAt, change, props) {
  const centre = object.origin ? boardPoint(object.origin) : [0, 0];
  const indexOf = (r) => indexAt([centre[0] + r * cosDeg(30), centre[1] + r * sinDeg(30)]);
  const { rim, points } = pointsIn(edges);
  const offCentre = distance(centre, [element.x, element.y]);
  const radius = element.props.widthMm / 2 - offCentre;
  const isRound = (point) =>
    Math.abs(indexOf(distance(centre, point)) - indexAt(point)) <= SYMMETRIC_WITHIN * change;
  // A rim that is off centre does not matter where the glass has thinned into air.
  const fadesOut = rim.every((point) => Math.abs(indexAt(point) - 1) < AIR_WITHIN);
  if (!(radius > 0 && points.every(isRound) && (offCentre < 1e-6 || fadesOut))) return null;
  return layersOver([0, radius], indexOf, change).map(({ to, middle, index, slope, fall }) =>
    discBody(centre, to, {
      ...props,
      glass: { A: index - slope * middle - fall * middle * middle, B: 0 },
      indexSlopePerMm: slope + 2 * fall * middle,
      indexFallPerMm2: fall,
    }),
  );
}

const graded = (usualIndex, bodyOf) => (object, reading) => {
  const body = bodyOf(object, reading);
  const { points } = pointsIn(body.edges);
  const [nm] = reading.wavelengthsNm;
  reading.spend(points.length * reading.wavelengthsNm.length);
  const [index, absorption] = [object.refIndexFn ?? usualIndex, object.absorptionFn ?? "0"].map(
    (formula) => fieldOf(object, formula),
  );
  const everywhere = (holds) =>
    reading.wavelengthsNm.every((each) => points.every((point) => holds(point, each)));
  const absorptionPerMm = absorption(points[0], nm);
  if (!everywhere((point, each) => absorption(point, each) === absorptionPerMm))
    throw unusable("absorption");
  if (!everywhere((point, each) => index(point, each) === index(point, nm)))
    throw unusable("gradient");

  const indexAt = (point) => index(point, nm);
  const change = spreadOf(points.map(indexAt));
  const props = { absorptionPerMm, coated: object.partialReflect === false };
  if (change === 0) {
    const glass = { A: indexAt(points[0]), B: 0 };
    return {
      ...body,
      element: { ...body.element, props: { ...body.element.props, ...props, glass } },
    };
  }
  if (points.some((point) => indexAt(point) < 1 - 1e-6)) throw unusable("belowOne");
  const isDisc = body.element.props.shape === "disc";
  const layers =
    (isDisc && shells(object, body, indexAt, change, props)) || slabs(body, indexAt, change, props);
  if (layers.length > 1) reading.note("layers", { type: reading.type, layers: layers.length });
  return { ...body, layers: layers.map(({ element }) => element) };
};

const RIPPLES = "1.1+0.1\\cos(0.1y)";
const MOUND = "1+e^{-\\frac{x^2+y^2}{50^2}}";

export const GRADED = {
  GrinGlass: graded(RIPPLES, (object) => freeBody(closed(pathEdges(object)))),
  CurveGrinGlass: graded(RIPPLES, (object, reading) =>
    freeBody(closed(bezierEdges(object, reading))),
  ),
  ParamGrinGlass: graded(MOUND, (object, reading) =>
    freeBody(closed(parametricRuns(object, reading).flat())),
  ),
  CircleGrinGlass: graded(MOUND, (object) => {
    const [centre, rim] = pointsAt(object, "p1", "p2");
    return discBody(centre, distance(centre, rim));
  }),
};
