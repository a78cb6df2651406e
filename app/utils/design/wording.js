import { roundToDecimals } from "../../../modules/basics/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";

const BRIEF = { digits: 3 };

/** A length on the scale of a spot. */
export const formatSpot = (mm) =>
  mm < 1
    ? formatAmount(roundToDecimals(1000 * mm, 2), "µm", undefined, BRIEF)
    : formatAmount(mm, "fineMm", undefined, BRIEF);

export const fieldUnitOf = ({ isFar }) => (isFar ? "deg" : "mm");

/** A place in a Judgement's field. */
export const placeName = (at, judgement, units) =>
  at === 0 ? t("design:report.centre") : formatAmount(at, fieldUnitOf(judgement), units, BRIEF);
