import { TIE_MM } from "../limits.js";
import { line } from "./curves.js";

const WIDEST_DIFFRACTING_MM = 0.2;
const NARROWEST_WINDOW_MM = 1;
const MOST_DRAWN_OPENINGS = 200;

export const FEWEST_GRATING_OPENINGS = 20;

/** The distance between the lines of a grating: a plate of slits, or a ruled mirror. */
export const linePitchMm = ({ pitchMm, linesPerMm }) => pitchMm ?? 1 / linesPerMm;

export const diffracts = ({ count, widthMm }) => count > 0 && widthMm <= WIDEST_DIFFRACTING_MM;

/** The width of the central strip of a plate in which narrow openings diffract every ray. */
export const diffractingWindowMm = ({ count, pitchMm }) =>
  Math.max(NARROWEST_WINDOW_MM, count > 1 ? count * pitchMm : 0);

/** The number of the opening at height v of the plate, edges included, or −1 on a bar. */
export function openingAt({ count, widthMm, pitchMm }, v) {
  const middle = (count - 1) / 2;
  const nearest = Math.max(0, Math.min(count - 1, Math.round(v / pitchMm + middle)));
  return Math.abs(v - (nearest - middle) * pitchMm) <= widthMm / 2 + TIE_MM ? nearest : -1;
}

export const isOpenAt = (props, v) => openingAt(props, v) >= 0;

const strip = (role, fromV, toV) => line(role, [0, fromV], [0, toV]);

/** The solid parts of a slit's plate. Openings too fine or many to draw are one "grating" strip. */
export function slitCurves(props) {
  const { count, widthMm, pitchMm, lengthMm } = props;
  const half = lengthMm / 2;
  const firstCentre = (-(count - 1) * pitchMm) / 2;
  const first = Math.max(0, Math.ceil((-half - widthMm / 2 - firstCentre) / pitchMm));
  const last = count - 1 - first;

  if (diffracts(props) || last - first >= MOST_DRAWN_OPENINGS) {
    const edge = Math.min(half, diffractingWindowMm(props) / 2);
    const grating = strip("grating", -edge, edge);
    if (edge === half) return [grating];
    return [strip("sheet", -half, -edge), grating, strip("sheet", edge, half)];
  }

  const bars = [];
  let barStart = -half;
  for (let opening = first; opening <= last; opening++) {
    const barEnd = firstCentre + opening * pitchMm - widthMm / 2;
    if (barEnd > barStart) bars.push(strip("sheet", barStart, barEnd));
    barStart = barEnd + widthMm;
  }
  if (barStart < half) bars.push(strip("sheet", barStart, half));
  return bars;
}
