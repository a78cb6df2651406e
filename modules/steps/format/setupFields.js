import * as v from "valibot";

import { takesReadings } from "../../kinds/index.js";
import { PLACE } from "../../quantities/index.js";
import { list, NUMBER, POSITIVE, STEP_LIMITS, TEXT } from "./terms.js";

/**
 * What is on show during a step, or once it has been answered.
 * @typedef {object} Setup
 * @property {object} scheme
 * @property {"on" | "off" | "incident" | "sight"} light  "incident" shows each ray until it meets
 *   something, and "sight" only the rays that enter an eye
 * @property {import("../controls/controls.js").Control[]} controls
 * @property {{value: Array, label?: object}[]} readouts
 * @property {{kind: string, points: Array[], label?: object}[]} marks
 * @property {?{kind: "profile" | "spectrum" | "picture", of: string}} instrument
 * @property {boolean} showsReadings  whether screens and detectors show theirs on the board
 */

const MARK_POINTS = { label: 1, dot: 1, line: 2, ruler: 2, protractor: 3, arc: 3 };
const MOST_MOVED_TOGETHER = 8;

const controlSchema = ({ elementId }) =>
  v.strictObject({
    of: v.pipe(
      v.unknown(),
      v.transform((ids) => (typeof ids === "string" ? [ids] : ids)),
      list(elementId(), 1, MOST_MOVED_TOGETHER),
    ),
    set: v.string(),
    label: v.optional(TEXT),
    range: v.optional(v.strictTuple([NUMBER, NUMBER])),
    step: v.optional(POSITIVE),
    among: v.optional(list(v.union([v.string(), NUMBER]), 2, STEP_LIMITS.options)),
    about: v.optional(PLACE),
    fromDeg: v.optional(NUMBER),
  });

const markSchema = ({ point }) =>
  v.variant(
    "kind",
    Object.entries(MARK_POINTS).map(([kind, count]) =>
      v.strictObject({
        kind: v.literal(kind),
        points: list(point, count, count),
        label: v.optional(TEXT),
      }),
    ),
  );

const instrumentSchema = ({ elementId }) =>
  v.strictObject({
    kind: v.picklist(["profile", "spectrum", "picture"]),
    of: elementId(takesReadings),
    // Those of modules/imaging, which only the compute thread loads.
    subject: v.optional(
      v.picklist(["letter", "candle", "eyeChart", "testChart", "stars", "moon", "landscape"]),
    ),
    isHeld: v.optional(v.boolean()),
  });

export const SETUP_DEFAULTS = {
  controls: [],
  readouts: [],
  marks: [],
  instrument: null,
  showsReadings: true,
};

/** All are optional. A scheme has been read by then. */
export const setupFields = (terms) =>
  v.partial(
    v.strictObject({
      scheme: v.any(),
      light: v.picklist(["on", "off", "incident", "sight"]),
      controls: list(controlSchema(terms), 0, STEP_LIMITS.controls),
      readouts: list(
        v.strictObject({ value: terms.formula, label: v.optional(TEXT) }),
        0,
        STEP_LIMITS.readouts,
      ),
      marks: list(markSchema(terms), 0, STEP_LIMITS.marks),
      instrument: v.nullable(instrumentSchema(terms)),
      showsReadings: v.boolean(),
    }),
  ).entries;
