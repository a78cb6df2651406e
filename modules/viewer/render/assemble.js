import { NO_READINGS, readScreensInSlices } from "../../instruments/index.js";
import { takesReadings } from "../../kinds/index.js";
import { paintBeams } from "../light/beams.js";
import { paintDyes, paintHazes } from "../light/dyes.js";
import { paintFans } from "../light/fans.js";
import { paintBlooms, paintLandings } from "../light/landings.js";
import { paintLines } from "../light/lines.js";
import { paintPictures } from "../light/pictures.js";
import { buildElements } from "../models/index.js";
import { planScene } from "../plan/index.js";
import { readingCaptions } from "../plan/marks.js";
import { footprintOf } from "../plan/stance.js";
import { subjectOf } from "../plan/subject.js";
import { createPainter, createPicturePainter } from "./painter.js";

const CELL_GAUGES = 0.8;

/** One vertex from each small cell of space that the solids and the glass reach into. */
function cornersOf(group, plan) {
  const { centre } = footprintOf(plan);
  const corners = new Map();
  const cellOf = (offset) => Math.round(offset / (CELL_GAUGES * plan.sizes.gauge)) & 1023;
  for (const name of ["solid", "glass"]) {
    const { array } = group.getObjectByName(name).geometry.attributes.position;
    for (let i = 0; i < array.length; i += 3) {
      const cell =
        (cellOf(array[i] - centre[0]) << 20) |
        (cellOf(array[i + 1] - centre[1]) << 10) |
        cellOf(array[i + 2]);
      if (!corners.has(cell)) corners.set(cell, [array[i], array[i + 1], array[i + 2]]);
    }
  }
  return [...corners.values()];
}

/** A scheme as its `plan` and two groups of meshes. It needs no GPU, and pauses as it works. */
export function* assemble(scheme, notation, materials) {
  const plan = yield* planScene(scheme, notation);
  const hardware = createPainter(plan.stance);
  const benchZ = yield* buildElements(plan, hardware);
  // The light on a screen goes when the screen is hidden.
  paintBlooms(plan, hardware);
  const elements = hardware.toGroup(materials);

  const light = createPainter(plan.stance);
  yield;
  paintLines(plan, light);
  yield* paintBeams(plan, light);
  yield* paintFans(plan, light);
  paintDyes(plan, light);
  yield;
  paintHazes(plan, light);

  return {
    plan,
    elements,
    light: light.toGroup(materials),
    benchZ,
    subject: subjectOf(plan, cornersOf(elements, plan)),
  };
}

/** Adds what a first frame does not wait for: the patterns and pictures on screens, and the readings. */
export function* lightScreens({ plan, elements: group }, materials) {
  const { elements, pictures, marks } = plan;
  const needsReading = (it) =>
    takesReadings(it) && !pictures.some(({ targetId }) => targetId === it.id);
  const readings = elements.some(needsReading)
    ? yield* readScreensInSlices({ elements, hasDetectorPatterns: true })
    : NO_READINGS;
  const paint = createPicturePainter(plan.stance, materials, group);
  yield* paintLandings(plan, readings, paint);
  yield* paintPictures(plan, paint);
  const others = marks.captions.filter(({ isReading }) => !isReading);
  marks.captions = [...readingCaptions(plan, readings), ...others];
}
