import { roundToDigits, withValueAt } from "../../basics/index.js";
import { isDetector } from "../../kinds/index.js";
import { formatShare } from "../../text/index.js";

/**
 * What the board, a picture or a file shows of a scheme's screens and detectors.
 * @typedef {object} Readings
 * @property {object[]} hits  as `measure` gives them
 * @property {import("./cells.js").Pattern[]} patterns  of the lit part of each screen
 * @property {boolean} [isRough]  while they are a draft, or from before the last edit
 */

const FILE_DIGITS = 6;

/** @type {Readings} */
export const NO_READINGS = Object.freeze({ hits: [], patterns: [] });

/** A screen's or detector's figures among Readings, a measurement or a trace. */
export const hitOn = ({ id }, { hits }) => hits.find(({ elementId }) => elementId === id);

/** Marked where the limit on work may have spoilt it, and a dash until there is a hit. */
export const formatIntensity = (hit) =>
  (hit?.isCut ? "≈" : "") + formatShare(hit?.intensity ?? null);

/** The elements with each detector's `readout` filled in, as files carry it. */
export const withReadouts = (elements, readings) =>
  elements.map((element) =>
    isDetector(element)
      ? withValueAt(
          element,
          ["props", "readout"],
          roundToDigits(hitOn(element, readings).intensity, FILE_DIGITS),
        )
      : element,
  );
