// Choices that depend on where the light goes, or on how many elements there are.
import {
  directionOf,
  distance,
  groupBy,
  headingDeg,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import {
  createTracer,
  ENDED,
  endOf,
  startOf,
  TRACE_LIMITS,
  traceRays,
} from "../../engine/index.js";
import {
  flipped,
  isDetector,
  isGlassLens,
  isIdealOptic,
  isMirror,
  isOpaque,
  modeOf,
} from "../../kinds/index.js";
import { freeBody } from "./bodies.js";
import { straightEdge } from "./edges.js";
import { alongEdges } from "./sheets.js";

const BUDGET = 4000;
const MOST_TURNS = 8;
const NOTED_PART = 0.01;
const BLOCKS_FROM_PART = 0.1;
// Of the light that meets a lens.
const ON_RIM = { noted: 0.002, matters: 0.05 };

/** The share of light that ends on each element in some way, by the element's index. */
function tally(rays, counts) {
  const shares = rays.elements.map(() => 0);
  for (let i = 0; i < rays.count; i++) {
    if (rays.element[i] >= 0 && counts(i, rays.elements[rays.element[i]]))
      shares[rays.element[i]] += rays.share[i];
  }
  return shares;
}

/** An ideal mirror there focuses from both sides. Here it has a front, so each is turned to its light. */
export function withMirrorsFacingLight(given, reading) {
  const isTwoFaced = (element) => isMirror(element) && isIdealOptic(element);
  if (!given.some(isTwoFaced)) return given;
  const turned = new Set();
  let elements = given;
  for (let turn = 0; ; turn++) {
    const rays = traceRays(elements, { budget: BUDGET });
    const isFromBehind = (i, element) =>
      toLocal(element, startOf(rays, i))[0] > toLocal(element, endOf(rays, i))[0];
    const [front, back] = [false, true].map((side) =>
      tally(rays, (i, element) => isFromBehind(i, element) === side),
    );
    const backward = [...elements.keys()].filter((i) => isTwoFaced(elements[i]) && back[i] > 0);
    const toTurn = backward.filter((i) => !turned.has(i) && back[i] > front[i]);
    if (toTurn.length === 0 || turn === MOST_TURNS) {
      if (backward.length > 0) reading.note("idealMirror");
      return elements;
    }
    toTurn.forEach((i) => turned.add(i));
    elements = given.map((element, i) => (turned.has(i) ? flipped(element) : element));
  }
}

/** A lens's rim is clear there and black here, so one whose rim matters becomes a free outline. */
export function withClearRims(elements, outlines, reading) {
  if (!elements.some(isGlassLens)) return elements;
  const rays = traceRays(elements, { budget: BUDGET });
  const entering = tally(rays, (i) => rays.medium[i] !== rays.element[i]);
  const absorbed = tally(rays, (i) => rays.ended[i] === ENDED.ABSORBED);
  return elements.map((element, i) => {
    const part = isGlassLens(element) ? absorbed[i] / entering[i] : 0;
    if (part > ON_RIM.matters) {
      const { glass, coated } = element.props;
      return freeBody(outlines.get(element), { glass, coated }).element;
    }
    if (part > ON_RIM.noted) reading.note("blackRim");
    return element;
  });
}

/** A detector lets light through there, so one that would keep it from other objects is switched off. */
export function withLightUnblocked(elements, reading) {
  if (!elements.some(isDetector)) return elements;
  const [rays, tracer] = [traceRays(elements, { budget: BUDGET }), createTracer(elements)];
  function goesOn(i) {
    const [x, y] = endOf(rays, i);
    const [dx, dy] = directionOf(headingDeg(startOf(rays, i), [x, y]));
    const [{ ended }] = tracer.first({ x, y, dx, dy, wavelengthNm: rays.wavelengthNm[i] }, false);
    return ended !== ENDED.ESCAPED && ended !== ENDED.ABSORBED;
  }
  const read = tally(rays, (_, element) => isDetector(element));
  const kept = tally(rays, (i, element) => isDetector(element) && goesOn(i));
  const blocks = (_, i) => kept[i] > BLOCKS_FROM_PART * read[i];
  if (!elements.some(blocks)) return elements;
  reading.note("detectorOff");
  const cleared = elements.map((element, i) =>
    blocks(element, i) ? { ...element, enabled: false } : element,
  );
  return withLightUnblocked(cleared, reading);
}

/** Notes a scene, such as a maze or a cavity, whose light goes on for more reflections than ours can. */
export function noteCutLight(elements, reading) {
  const { power, pruned } = traceRays(elements, { budget: BUDGET });
  if (pruned || !(power.truncated > NOTED_PART * power.emitted)) return;
  reading.note("reflections", { most: TRACE_LIMITS.bounces });
}

/** Takes from `edges` a run of them that join end to end. */
function takeRun(edges) {
  const run = [edges.pop()];
  for (let ends = 0; ends < 2;) {
    const { to } = run.at(-1);
    const touches = (point) => distance(point, to) < 1e-6;
    const at = edges.findIndex((edge) => touches(edge.from) || touches(edge.to));
    if (at < 0) {
      run.splice(0, run.length, ...run.map((edge) => straightEdge(edge.to, edge.from)).reverse());
      ends++;
    } else {
      const [edge] = edges.splice(at, 1);
      run.push(straightEdge(to, touches(edge.from) ? edge.to : edge.from));
    }
  }
  return run;
}

/** Fewer elements for the same scene: plain mirrors that touch become one, and so do walls. */
export function withRunsJoined(elements) {
  const isPlain = (element) => isOpaque(element) && ["flat", "wall"].includes(modeOf(element).id);
  const likeness = ({ kind, props }) => JSON.stringify([kind, { ...props, lengthMm: 0 }]);
  const joined = [...groupBy(elements.filter(isPlain), likeness).values()].flatMap((alike) => {
    const edges = alike.map((element) =>
      straightEdge(
        ...[-0.5, 0.5].map((part) => toWorld(element, [0, part * element.props.lengthMm])),
      ),
    );
    const runs = [];
    while (edges.length > 0) runs.push(takeRun(edges));
    return runs
      .flatMap((run) => alongEdges(alike[0].kind, run, alike[0].props))
      .map(({ element }) => element);
  });
  return [...elements.filter((element) => !isPlain(element)), ...joined];
}
