import { linePitchMm } from "../../kinds/index.js";
import { BEGAN } from "../constants.js";
import { orderAmplitude, orderSpacing } from "../laws/waves.js";

const { ceil, floor, max, min, PI, sqrt } = Math;

const GRAZING = 1e-12;
const MOST_ORDERS = 2000;
// An order that is kept starts this many times above the cut-off, so that it outlives a few faces.
const HEADROOM = 2;

/** The part of one side's orders beyond the `highest` that travel; their power falls as 1/m². */
const travellingPart = (highest, lastOrder) => max(0, 1 - (highest + 0.5) / (lastOrder + 0.5));

function sendOrder(run, order, amplitude) {
  const ray = run.twin;
  ray.gratingOrder = order;
  ray.dim(amplitude * amplitude);
  if (amplitude < 0) ray.delay(PI);
  const least = HEADROOM * run.faintest;
  if (ray.intensity < least) {
    ray.weight *= ray.intensity / least;
    ray.intensity = least;
  }
  run.keepBrighter();
}

/**
 * Splits the current ray into a grating's orders, which leave ONWARD or BACK. The cut-off judges
 * each by its part of all that the grating passes. What the bars stop, and orders that cannot
 * travel, are absorbed.
 */
export function splitIntoOrders(run, hit, open, side) {
  const { waves, power } = run;
  const incident = run.incident.copy(run.ray);
  incident.began = BEGAN.DIFFRACTED;
  run.ray.intensity = 0;
  const tangential = waves.setFor(incident, hit).tangentialOf(incident);
  const { props, cos, sin } = hit.surface.part;
  // Lines are evenly spaced along v, so they lie further apart where a curved grating slopes.
  const facing = hit.nx * cos + hit.ny * sin;
  const spacing = Math.abs(facing) * orderSpacing(incident.wavelengthNm, linePitchMm(props));
  const grazing = waves.grazingTangential() - GRAZING;
  const first = min(0, ceil((-grazing - tangential) / spacing));
  const last = max(0, floor((grazing - tangential) / spacing));
  const faintest = (run.faintest * open) / incident.intensity;
  // Order m carries at most 1/(πm)² of a ray.
  const highest = min(MOST_ORDERS, max(last, -first), floor(1 / (PI * sqrt(faintest))));

  let inHigherOrders = open;
  let sent = 0;
  let tooFaint = 0;
  for (let i = 0; i <= 2 * highest; i++) {
    const order = i % 2 === 0 ? i >> 1 : -1 - (i >> 1);
    const amplitude = orderAmplitude(open, order);
    const part = amplitude * amplitude;
    inHigherOrders -= part;
    if (order < first || order > last) continue;
    if (part < faintest) {
      tooFaint += part;
    } else {
      sent += part;
      run.twin.copy(incident);
      if (order !== 0) waves.aim(run.twin, tangential + order * spacing, side);
      sendOrder(run, facing < 0 ? 0 - order : order, amplitude);
    }
  }
  const travelling = travellingPart(highest, last) + travellingPart(highest, -first);
  tooFaint += (max(0, inHigherOrders) * travelling) / 2;
  const share = incident.intensity * incident.weight;
  power.dropped += share * tooFaint;
  power.absorbed += share * (1 - sent - tooFaint);
}
