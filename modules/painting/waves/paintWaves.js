import { roundTo } from "../../basics/index.js";
import {
  drawnPitchMm,
  enlargementOf,
  lightColor,
  MOST_SHOWN_OPENINGS,
  wavelengthRgb,
} from "../../drawing/index.js";
import { MM_PER_NM } from "../../engine/index.js";
import { isDiffractor } from "../../kinds/index.js";
import { followPlane } from "../../light/plane/index.js";
import { phrase } from "../../text/index.js";
import { edgesIn, pointsPerMmUp } from "../edges.js";
import { LightMeter, liftOf } from "../metering.js";
import { CrestPen } from "./CrestPen.js";
import { tubesOf } from "./crests.js";

const { max, min, round } = Math;

// More sets of crests than this from one light would be a tangle.
const FEW = {
  lines: 3,
  colours: 3,
  loneColours: 3,
  slices: 3,
  points: 2,
  generations: 1,
  isSharp: true,
  hasPaths: true,
};
const FINAL = { work: 60_000, phases: 24, shades: 8 };
const DRAFT = { work: 8000, phases: 8, shades: 4 };
const MOST_PIECES = 500_000;

const LONE_FRONT_MM = 3 * 550 * MM_PER_NM;
const FRONT_PER_SLITS_SPAN = 1.7;
const OPACITY = { gamma: 0.48, typical: 0.8 };
const COLOUR_STEP_NM = 10;
const TRIES_PER_SLICE = 100_000;

const hasFewSlits = ({ count }) => count > 1 && count <= MOST_SHOWN_OPENINGS;

/** Calls `visit(tube, step)` for each piece of every `stride`th crest of some tubes, and `onEnd` after each crest. */
function* forEachPiece(tubes, stride, visit, onEnd) {
  const first = tubes.reduce((least, { firstStep }) => min(least, firstStep), Infinity);
  const last = tubes.reduce((most, { lastStep }) => max(most, lastStep), -Infinity);
  for (let step = first, tries = 0; step <= last; step += stride) {
    for (const tube of tubes) if (tube.crossAt(step)) visit(tube, step);
    onEnd?.();
    tries += tubes.length;
    if (tries < TRIES_PER_SLICE) continue;
    tries = 0;
    yield;
  }
}

/** Each ribbon's tubes, with the `brightest` level and the number of `pieces` at one phase. */
function* surveyed(ribbons, frame, phases, meter) {
  const edgesOf = edgesIn(frame);
  const trains = [];
  for (const ribbon of ribbons) {
    const [wavelengthNm] = ribbon.wavelengthsNm;
    const stepMm = (wavelengthNm * MM_PER_NM * enlargementOf(frame)) / phases;
    const tubes = tubesOf(ribbon, edgesOf(ribbon.rays), { stepMm, phases }, frame);
    const train = { tubes, wavelengthNm, brightest: 0, pieces: 0 };
    yield* forEachPiece(tubes, phases, ({ x1, y1, x2, y2, level }) => {
      meter.add(level, Math.abs(x2 - x1) + Math.abs(y2 - y1));
      train.brightest = max(train.brightest, level);
      train.pieces += 1;
    });
    if (train.pieces > 0) trains.push(train);
    yield;
  }
  return trains.sort((a, b) => b.brightest - a.brightest);
}

/** @returns {Generator<undefined, import("../../drawing/painted.js").CrestLayer[]>} */
function* crestsOf(ribbons, frame, brightness, { phases, shades }) {
  const meter = new LightMeter();
  const trains = yield* surveyed(ribbons, frame, phases, meter);
  const [typical, gamma] = [meter.typical(), OPACITY.gamma * liftOf(brightness)];
  const leastLevels = Array.from(
    { length: shades },
    (_, i) => typical * ((i + 0.75) / shades / OPACITY.typical) ** (1 / gamma),
  );
  const byColour = new Map();
  function layersOf(nm) {
    const color = lightColor(wavelengthRgb(nm), frame.colors);
    const layer = (_, i) => ({
      color,
      opacity: (i + 1) / shades,
      phases: Array(phases).fill(""),
    });
    if (!byColour.has(color)) byColour.set(color, leastLevels.map(layer));
    return byColour.get(color);
  }

  const pen = new CrestPen();
  let pieces = 0;
  for (const { tubes, wavelengthNm, brightest, ...train } of trains) {
    if (brightest < leastLevels[0] || pieces > MOST_PIECES) break;
    const layers = layersOf(roundTo(wavelengthNm, COLOUR_STEP_NM));
    const draw = (tube, step) => {
      let shade = shades - 1;
      while (tube.level < leastLevels[shade] && shade > 0) shade--;
      const phase = round(step - phases * Math.floor(step / phases));
      if (tube.level >= leastLevels[0]) pen.draw(layers[shade].phases, phase, tube);
    };
    yield* forEachPiece(tubes, 1, draw, () => pen.lift());
    pieces += train.pieces * phases;
    yield;
  }
  return [...byColour.values()].flat().filter((layer) => layer.phases.some(Boolean));
}

/** The `crests` of some elements' light, and the `notes` that state their scale. */
export function* paintWaves({ elements, frame, brightness, isDraft }) {
  const { work, ...detail } = isDraft ? DRAFT : FINAL;
  const enlargement = enlargementOf(frame);
  const plates = elements
    .filter((each) => each.enabled && isDiffractor(each))
    .map(({ props }) => props)
    .filter(hasFewSlits);
  const partSlits = (props) =>
    hasFewSlits(props) ? drawnPitchMm(props, frame) / props.pitchMm : null;
  const spans = plates.map((props) => (props.count - 1) * drawnPitchMm(props, frame));
  const loneWidthMm = max(
    (LONE_FRONT_MM * enlargement * frame.zoom) / pointsPerMmUp(frame),
    FRONT_PER_SLITS_SPAN * max(...spans),
  );
  const { ribbons, isCut } = yield* followPlane(elements, { ...FEW, work, loneWidthMm, partSlits });

  const notes = [phrase("light:notes.wavelength", { times: enlargement })];
  const parting = round(min(...plates.map(partSlits)));
  if (parting < enlargement) notes.push(phrase("light:notes.slits", { times: parting }));
  return { crests: yield* crestsOf(ribbons, frame, brightness, detail), notes, isCut };
}
