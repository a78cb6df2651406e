import { FEWEST_GRATING_OPENINGS } from "../../kinds/index.js";
import { BEGAN, TRACE_LIMITS } from "../constants.js";
import { IndexSurface, ONWARD } from "./IndexSurface.js";
import { Ray } from "./Ray.js";

const GRAZING = 1e-12;
// Order m carries at most 1/(πm)² of a ray, so none beyond this one reaches the cut-off.
const HIGHEST_ORDER = Math.floor(1 / (Math.PI * Math.sqrt(TRACE_LIMITS.cutOff)));

const waves = new IndexSurface();
const incident = new Ray();

/** The power in order m ≠ 0 of an amplitude grating whose openings are the part `open` of it. */
const orderPower = (open, m) => (Math.sin(Math.PI * m * open) / (Math.PI * m)) ** 2;

/** The part of one side's orders beyond the highest that travel; their power falls as 1/m². */
const travellingPart = (lastOrder) =>
  Math.max(0, 1 - (HIGHEST_ORDER + 0.5) / (Math.floor(Math.max(0, lastOrder)) + 0.5));

/** n·sin θ′ = n·sin θ + mλ/pitch. What the bars stop, and evanescent orders, are absorbed. */
function splitIntoOrders(run, hit, open) {
  const share = run.ray.intensity * run.ray.weight;
  const tangential = waves.setFor(incident.copy(run.ray), hit).tangentialOf(incident);
  const spacing = (incident.wavelengthNm * 1e-6) / hit.surface.part.props.pitchMm;
  let sent = open * open;
  let inHigherOrders = open - sent;
  run.ray.intensity *= sent;
  for (let m = 1; m <= HIGHEST_ORDER; m++) {
    const power = orderPower(open, m);
    inHigherOrders -= 2 * power;
    for (let side = -1; side <= 1; side += 2) {
      const shifted = tangential + side * m * spacing;
      if (waves.flowSquared(shifted) < GRAZING) continue;
      waves.aim(run.twin.copy(incident), shifted, ONWARD);
      run.twin.intensity *= power;
      sent += power;
      run.keepBrighter();
    }
  }
  const grazing = waves.grazingTangential();
  const travelling =
    travellingPart((grazing - tangential) / spacing) +
    travellingPart((grazing + tangential) / spacing);
  const tooFaint = (Math.max(0, inHigherOrders) * travelling) / 2;
  run.power.dropped += share * tooFaint;
  run.power.absorbed += share * (1 - sent - tooFaint);
}

export function meetDiffractor(run, hit) {
  const { ray } = run;
  const { props } = hit.surface.part;
  const open = props.count === 1 ? 1 : Math.min(1, props.widthMm / props.pitchMm);
  ray.began = BEGAN.DIFFRACTED;
  if (props.count >= FEWEST_GRATING_OPENINGS) {
    splitIntoOrders(run, hit, open);
  } else {
    run.absorb(ray, open);
    if (run.admits(ray)) run.fans.addFringes(ray, hit);
    ray.intensity = 0;
  }
}
