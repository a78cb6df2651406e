import { groupBy, isRecord, runWithPauses } from "../../basics/index.js";
import { findProblem, isSource } from "../../kinds/index.js";
import { LIMITS, SchemeError, shortened } from "../../scheme/index.js";
import { importedScheme } from "../importedScheme.js";
import { note, question, refusal } from "../problems.js";
import { BODIES } from "./bodies.js";
import { GRADED } from "./graded.js";
import { MARKS } from "./marks.js";
import { createExpander } from "./modules.js";
import { withPresentNames } from "./oldNames.js";
import { withOverlaps } from "./overlaps.js";
import { createReading } from "./reading.js";
import {
  noteCutLight,
  withClearRims,
  withLightUnblocked,
  withMirrorsFacingLight,
  withRunsJoined,
} from "./settle.js";
import { SHEETS } from "./sheets.js";
import { SOURCES, withColoursJoined } from "./sources.js";
import { unusable } from "./values.js";

const LATEST_VERSION = 5;
const MOST_OBJECTS = 2000;

/** Each gives one part or several: `{element}`, `{annotation}`, or a Body. */
const READERS = new Map(Object.entries({ ...SOURCES, ...SHEETS, ...BODIES, ...GRADED, ...MARKS }));

const typeOf = (object) => (typeof object?.type === "string" ? shortened(object.type) : "?");

/** What `read` gives, or nothing if it finds the object unusable, which `losses` then lists. */
function attempt(type, losses, read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof SchemeError)) throw error;
    losses.push({ type, reason: error.phrase });
    return [];
  }
}

function checked(element) {
  const problem = findProblem(element);
  if (!problem) return element;
  throw element.props.glass?.A < 1 ? unusable("belowOne") : new SchemeError(problem.phrase);
}

function partsOf(object, reading) {
  if (!READERS.has(object?.type)) throw unusable("unknownType");
  if (object.notDone) return [];
  const type = typeOf(object);
  const parts = [READERS.get(object.type)(object, { ...reading, type })].flat();
  for (const { element, edges } of parts) {
    // A body's index is checked later, when it has been multiplied by those around it.
    if (element)
      checked(edges ? { ...element, props: { ...element.props, glass: { A: 1, B: 0 } } } : element);
  }
  return parts.map((part) => ({ ...part, type }));
}

function elementsOfBody({ element, layers, around }, reading) {
  if (around.length === 1) return (layers ?? [element]).map(checked);
  if (around.some((body) => body.layers || body.element.props.absorptionPerMm))
    throw unusable("gradientOverlap");
  reading.note("overlaps");
  return checked(element);
}

const tooMany = (found) => refusal("scene.tooMany", { found, most: LIMITS.elements });

/** Asks about what cannot be traced, unless it has been answered, and then notes it. */
function settleLosses(losses, answers) {
  const notes = [...groupBy(losses, (loss) => JSON.stringify(loss)).values()].map((same) =>
    note("scene.leftOut", { ...same[0], count: same.length }),
  );
  const optical = losses.filter(({ type }) => !Object.hasOwn(MARKS, type));
  if (optical.length === 0 || answers.leaveOut) return notes;
  const types = [...new Set(optical.map(({ type }) => type))].slice(0, 6).join(", ");
  throw question("leaveOut", { count: optical.length, types, reason: optical[0].reason });
}

function* readInSteps(scene, fileName, answers) {
  const losses = [];
  const expand = createExpander(scene.modules);
  const objects = scene.objs.flatMap((object) =>
    attempt(typeOf(object), losses, () => expand(object)),
  );
  if (objects.length > MOST_OBJECTS) throw tooMany(objects.length);
  const reading = createReading(scene, objects.filter(isRecord));
  const parts = [];
  for (const object of objects)
    yield parts.push(...attempt(typeOf(object), losses, () => partsOf(object, reading)));

  const given = parts.filter(({ edges }) => edges);
  if (given.length > LIMITS.elements) throw tooMany(parts.filter(({ element }) => element).length);
  const bodies = yield* withOverlaps(given, LIMITS.elements);
  const others = parts
    .filter(({ element, edges }) => element && !edges)
    .map(({ element }) => element);
  let elements = [
    ...withColoursJoined(others.filter(isSource)),
    ...bodies.flatMap((body) => attempt(body.type, losses, () => elementsOfBody(body, reading))),
    ...others.filter((element) => !isSource(element)),
  ];
  if (elements.length > LIMITS.elements) elements = withRunsJoined(elements);
  if (Math.max(elements.length, bodies.length) > LIMITS.elements)
    throw tooMany(Math.max(elements.length, bodies.length));
  const lossNotes = settleLosses(losses, answers);
  yield;

  const outlines = new Map(bodies.map(({ element, edges }) => [element, edges]));
  elements = withLightUnblocked(elements, reading);
  elements = withClearRims(withMirrorsFacingLight(elements, reading), outlines, reading);
  noteCutLight(elements, reading);
  yield;
  // Plain lines are the first to go where there is no room for all.
  const marks = parts.flatMap(({ annotation }) => annotation ?? []);
  const annotations = [false, true]
    .flatMap((isLine) => marks.filter(({ kind }) => (kind === "line") === isLine))
    .slice(0, LIMITS.annotations);
  if (marks.length > annotations.length) reading.note("manyMarks", { most: LIMITS.annotations });
  const name = typeof scene.name === "string" ? scene.name : "";
  const scheme = importedScheme(
    { name, elements, annotations, overlays: reading.overlays },
    fileName,
  );
  return { scheme, notes: [...lossNotes, ...reading.notes] };
}

/** `{scheme, notes}` from a scene's parsed JSON, which has a list of `objs`. */
export function readScene(scene, fileName, answers) {
  if (typeof scene.version === "number" && scene.version > LATEST_VERSION)
    throw refusal("scene.newer");
  return runWithPauses(readInSteps(withPresentNames(scene), fileName, answers));
}
