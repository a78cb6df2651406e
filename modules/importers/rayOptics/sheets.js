// Mirrors, blockers and the other objects that have no thickness.
import {
  distance,
  headingDeg,
  midpoint,
  toLocal,
  toWorld,
  withoutNoise,
} from "../../basics/index.js";
import { isSelected } from "../../engine/index.js";
import {
  circleOf,
  diffracts,
  FEWEST_GRATING_OPENINGS,
  KINDS,
  widestConicMm,
} from "../../kinds/index.js";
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
  circleEdges,
  fitEdges,
  localRun,
  MOST_EDGES,
  pointAlong,
  straightEdge,
} from "./edges.js";
import { USUAL_NM } from "./sources.js";
import { frameAcross, frameAlong, numberAt, pointsAt, unusable } from "./values.js";

const LEAST_RADIUS_MM = KINDS.mirror.fields.curvatureMm.minMagnitude;

const endsOf = (object) => pointsAt(object, "p1", "p2");
const lineOf = (object) => straightEdge(...endsOf(object));
const arcOf = (object) => arcThrough(...pointsAt(object, "p1", "p3", "p2"));

function flat(kind, { from, to }, props) {
  const frame = frameAcross(from, to);
  return { element: elementAt(frame, kind, { lengthMm: withoutNoise(frame.lengthMm), ...props }) };
}

/** As many elements as a run of edges needs. */
export function alongEdges(kind, edges, props) {
  const length = Math.ceil(edges.length / MOST_EDGES);
  return Array.from({ length }, (_, i) => {
    const { frame, points, arcsDeg } = localRun(edges.slice(i * MOST_EDGES, (i + 1) * MOST_EDGES));
    return { element: elementAt(frame, kind, { ...props, path: points, arcsDeg }) };
  });
}

/** The colours on which an object acts, or null if it acts on all. Light of the others passes. */
function bandOf(object, { hasColours }) {
  if (!hasColours || !object.filter) return null;
  const [middle, half] = [
    numberAt(object, "wavelength", USUAL_NM),
    numberAt(object, "bandwidth", 10),
  ];
  return {
    bandNm: [Math.max(0, middle - half), middle + half],
    invertBand: Boolean(object.invert),
  };
}

const filterFor = (edge, { bandNm, invertBand }, dichroic) =>
  flat("filter", edge, { passBandNm: bandNm, invertBand: !invertBand, dichroic });

function coatingOf(object, reading) {
  const band = bandOf(object, reading);
  return band && { reflectBandNm: band.bandNm, invertBand: band.invertBand, dichroic: true };
}

/** A mirror whose vertex is `depthMm` to the left of a line's middle. Its hollow side is its front. */
function conicMirror(frame, { depthMm, radiusMm, conic }, props) {
  const [x, y] = toWorld(frame, [0, depthMm]);
  const angleDeg = frame.angleDeg + (radiusMm > 0 ? -90 : 90);
  const widest = widestConicMm(radiusMm, conic);
  const shape = {
    curvatureMm: radiusMm && -Math.abs(radiusMm),
    conic,
    lengthMm: Math.min(frame.lengthMm, widest),
  };
  return { element: elementAt({ x, y, angleDeg }, "mirror", { ...shape, ...props }) };
}

function arcMirror(edge, props) {
  const circle = circleOf(edge);
  if (!circle) return flat("mirror", edge, props);
  if (Math.abs(edge.turnDeg) > 180 || circle.radius < LEAST_RADIUS_MM) {
    if (props?.linesPerMm) throw unusable("tooDetailed");
    return alongEdges("mirror", [edge], props);
  }
  const [x, y] = pointAlong(edge, 0.5);
  const radiusMm = withoutNoise(circle.radius);
  const shape = {
    curvatureMm: -radiusMm,
    lengthMm: Math.min(distance(edge.from, edge.to), 2 * radiusMm),
  };
  return {
    element: elementAt({ x, y, angleDeg: headingDeg(circle.centre, [x, y]) }, "mirror", {
      ...shape,
      ...props,
    }),
  };
}

/** An object along a curve that arcs only come close to. */
function fitted(kind, runs, props, reading) {
  if (runs.flat().some(circleOf)) reading.note("fittedCurve", { type: reading.type });
  return runs.flatMap((edges) => alongEdges(kind, edges, props));
}

function blocker(edge, object, reading) {
  if (distance(edge.from, edge.to) < KINDS.slit.fields.lengthMm.min) return [];
  const band = bandOf(object, reading);
  return band ? filterFor(edge, band, false) : flat("slit", edge, { count: 0 });
}

function gratingOf(object, reading, isMirror) {
  if (object.customBrightness || isMirror) reading.note("gratingOrders", { type: reading.type });
  return numberAt(object, "lineDensity", 1000);
}

/** A surface with a law of its own can be kept only where that law is to absorb. */
const absorbing = (build) => (object, reading) => {
  if (object.outRays?.length !== 0 || !object.twoSided) throw unusable("ownLaw");
  return build(object, reading);
};

export const SHEETS = {
  Mirror(object, reading) {
    const band = bandOf(object, reading);
    return band ? filterFor(lineOf(object), band, true) : flat("mirror", lineOf(object));
  },

  BeamSplitter: (object, reading) =>
    flat("mirror", lineOf(object), {
      reflectance: withoutNoise(1 - numberAt(object, "transRatio", 0.5)),
      ...coatingOf(object, reading),
    }),

  ArcMirror: (object, reading) => arcMirror(arcOf(object), coatingOf(object, reading)),

  ParabolicMirror(object, reading) {
    const frame = frameAlong(...endsOf(object));
    const [, depthMm] = toLocal(frame, ...pointsAt(object, "p3"));
    const radiusMm =
      Math.abs(depthMm) < 1e-9 ? null : withoutNoise(-(frame.lengthMm ** 2) / (8 * depthMm));
    return conicMirror(frame, { depthMm, radiusMm, conic: -1 }, coatingOf(object, reading));
  },

  IdealMirror: (object, reading) =>
    flat("mirror", lineOf(object), {
      ideal: true,
      curvatureMm: -2 * numberAt(object, "focalLength", 100),
      ...coatingOf(object, reading),
    }),

  CustomMirror(object, reading) {
    const graph = graphOf(object, object.eqn ?? HALF_ELLIPSE);
    const [conic, props] = [conicOf(graph), coatingOf(object, reading)];
    const sides = graphSides(object, graph, reading);
    if (sides) return alongEdges("mirror", sides, props);
    if (conic && Math.abs(conic.radiusMm ?? Infinity) >= LEAST_RADIUS_MM)
      return conicMirror(graph.frame, conic, props);
    return fitted("mirror", [fitEdges(graphPoints(graph, reading))], props, reading);
  },

  ParamMirror: (object, reading) =>
    fitted("mirror", parametricRuns(object, reading), coatingOf(object, reading), reading),

  CurveMirror: (object, reading) =>
    fitted("mirror", [bezierEdges(object, reading)], coatingOf(object, reading), reading),

  IdealLens(object) {
    const frame = frameAcross(...endsOf(object));
    const props = {
      widthMm: withoutNoise(frame.lengthMm),
      idealFocalMm: numberAt(object, "focalLength", 100),
    };
    return { element: elementAt(frame, "lens", props) };
  },

  Blocker: (object, reading) => blocker(lineOf(object), object, reading),

  CircleBlocker(object, reading) {
    const [centre, rim] = endsOf(object);
    const [{ element }] = alongEdges("slit", circleEdges(centre, distance(centre, rim)), {
      count: 0,
    });
    const band = bandOf(object, reading);
    const blocks = (nm) => !band || isSelected(band.bandNm, band.invertBand, nm);
    const enabled = reading.wavelengthsNm.every(blocks);
    if (!enabled && reading.wavelengthsNm.some(blocks)) throw unusable("roundFilter");
    return { element: { ...element, enabled } };
  },

  Aperture(object, reading) {
    const [from, to, ...jaws] = pointsAt(object, "p1", "p2", "p3", "p4");
    const opening = { count: 1, widthMm: withoutNoise(distance(...jaws)) };
    const isCentred = distance(midpoint(from, to), midpoint(...jaws)) < 1e-6;
    // A narrow slit would diffract here, which it does not there.
    if (
      isCentred &&
      !diffracts(opening) &&
      !bandOf(object, reading) &&
      opening.widthMm < distance(from, to)
    ) {
      return flat("slit", { from, to }, opening);
    }
    return [from, to].flatMap((end, i) => blocker(straightEdge(end, jaws[i]), object, reading));
  },

  DiffractionGrating(object, reading) {
    const linesPerMm = gratingOf(object, reading, object.mirrored);
    if (object.mirrored) return flat("mirror", lineOf(object), { linesPerMm });
    return flat("slit", lineOf(object), {
      pitchMm: 1 / linesPerMm,
      widthMm: numberAt(object, "slitRatio", 0.5) / linesPerMm,
      count: Math.max(FEWEST_GRATING_OPENINGS, Math.ceil(distance(...endsOf(object)) * linesPerMm)),
    });
  },

  ConcaveDiffractionGrating: (object, reading) =>
    arcMirror(arcOf(object), { linesPerMm: gratingOf(object, reading, true) }),

  Detector(object, reading) {
    reading.note("detector");
    return flat("detector", lineOf(object));
  },

  CustomSurface: absorbing((object) => flat("slit", lineOf(object), { count: 0 })),
  CustomArcSurface: absorbing((object) => alongEdges("slit", [arcOf(object)], { count: 0 })),
  CustomCurveSurface: absorbing((object, reading) =>
    fitted("slit", [bezierEdges(object, reading)], { count: 0 }, reading),
  ),
  CustomParamSurface: absorbing((object, reading) =>
    fitted("slit", parametricRuns(object, reading), { count: 0 }, reading),
  ),
};
