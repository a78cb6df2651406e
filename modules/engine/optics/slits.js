import { diffractingWindowMm, FEWEST_GRATING_OPENINGS, ROLE } from "../../kinds/index.js";
import { TIE_MM } from "../constants.js";
import { splitIntoOrders } from "./gratings.js";
import { ONWARD } from "./IndexSurface.js";

export const isGrating = ({ role, props }) =>
  role === ROLE.DIFFRACTOR && props.count >= FEWEST_GRATING_OPENINGS;

/** The part of the strip that holds a plate's openings which is open. */
export const openPartOf = ({ count, widthMm, pitchMm }) =>
  count === 1 ? 1 : Math.min(1, widthMm / pitchMm);

/** Whether a hit is in that strip. For one ray of no width, it is at least 1 mm wide. */
export function isAmongOpenings({ surface, v }, isLoneRay) {
  const { props } = surface.part;
  const widthMm = isLoneRay ? diffractingWindowMm(props) : props.count * props.pitchMm;
  return Math.abs(v) <= widthMm / 2 + TIE_MM;
}

export function meetGrating(run, hit) {
  const { props } = hit.surface.part;
  splitIntoOrders(run, hit, openPartOf(props), ONWARD);
}
