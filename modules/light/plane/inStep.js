// Beams that share both their edges add in field, as they do in the outputs of an interferometer.
import { groupBy, sumOf } from "../../basics/index.js";
import { jonesProduct, visibilityAt } from "../../engine/index.js";
import { startPowerOf } from "../tubes/samples.js";

// Two rays lie together when this blend of their ends is equal to a ten-thousandth of a millimetre.
const placeOf = ({ x1, y1, x2, y2 }) =>
  Math.round(1e4 * (x1 + Math.SQRT2 * y1 + Math.E * x2 + Math.PI * y2));

function edgesOf({ samples }) {
  const [a, b] = [samples[0].leg.segment, samples.at(-1).leg.segment];
  return placeOf(a) <= placeOf(b) ? [a, b] : [b, a];
}

/** The real part of one field times the conjugate of another. */
function overlapOf(a, b, { wavelengthMm, coherenceMm }) {
  if (a !== b && !a.way.interferesWith(b.way)) return 0;
  let [re, im] = [0, 0];
  for (let j = 0; j < a.jones.length; j += 2) {
    re += a.jones[j] * b.jones[j] + a.jones[j + 1] * b.jones[j + 1];
    im += a.jones[j + 1] * b.jones[j] - a.jones[j] * b.jones[j + 1];
  }
  const phase = (2 * Math.PI * (a.pathMm - b.pathMm)) / wavelengthMm;
  const visibility = visibilityAt(a.groupMm - b.groupMm, coherenceMm);
  return visibility * (re * Math.cos(phase) - im * Math.sin(phase));
}

function merged(together, colour) {
  if (together.length === 1) return together[0];
  const fields = together.map((strip) => {
    const [{ jones, pathMm, groupMm }] = edgesOf(strip);
    return { way: strip.way, jones: jonesProduct(jones, colour.jones), pathMm, groupMm };
  });
  const apart = sumOf(fields, (field) => overlapOf(field, field, colour));
  const inField = sumOf(fields, (a) => sumOf(fields, (b) => overlapOf(a, b, colour)));
  const power = sumOf(together, (strip) => startPowerOf(strip)) * (inField / apart || 0);
  const [first] = together;
  return { ...first, gain: (first.gain * Math.max(0, power)) / startPowerOf(first) || 0 };
}

/** The strips of one family, with those that coincide made into one. */
export function mergedInField(strips, colour) {
  const groups = groupBy(strips, (strip) => edgesOf(strip).map(placeOf).join());
  return Array.from(groups.values(), (together) => merged(together, colour));
}
