import { roundToDecimals, roundToDigits } from "../../basics/index.js";
import { amount, phrase } from "../../text/index.js";

/** The presets that would give a picture, or a better one. */
const REMEDIES = {
  noSource: ["object"],
  noTarget: ["screen", "eye"],
  noImage: ["converging-lens", "eye"],
  noRealImage: ["eye"],
  diffracted: ["screen"],
};

/** A finding as a `note` for the reader, with its `remedies`. */
export const noteOf = ({ id, distanceMm = 0, accommodationD = 0, blurD = 0 }) => ({
  note: phrase(`picture:findings.${id}`, {
    distance: amount(roundToDigits(distanceMm, 3), "mm"),
    accommodation: amount(roundToDecimals(accommodationD, 1), "D"),
    error: amount(roundToDecimals(blurD, 1), "D"),
  }),
  remedies: REMEDIES[id] ?? [],
});
