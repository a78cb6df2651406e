import { eyeballOf } from "../../kinds/index.js";
import { FINISHES, TINTS } from "../palette.js";
import { band, disc, hoop, turn } from "./forms.js";
import { edgeOf } from "./glass.js";

const STEPS = 16;
// In radii of the eyeball.
const IRIS = 0.56;
const CORNEA_BULGE = 0.16;
const SPECTACLES = { u: -0.62, radius: 0.9, rim: 0.04 };

const run = (pointAt) => Array.from({ length: STEPS + 1 }, (_, i) => pointAt(i / STEPS));

function buildSpectacles(kit, unit) {
  const [u, radius, rim] = Object.values(SPECTACLES).map((size) => size * unit);
  kit.glass(disc(u, radius), { tint: TINTS.crown, body: 0.08, opacity: 0 });
  kit.solid(band([u - rim, u + rim], radius, radius + 2 * rim), FINISHES.brass);
}

/** An eyeball on a post, with its iris and pupil under a clear cornea. */
export function buildEye(kit, { props }) {
  const { radius, centreU } = eyeballOf(props);
  const opening = Math.PI - Math.asin(IRIS);
  const white = run((part) => [
    centreU + radius * Math.cos(part * opening),
    radius * Math.sin(part * opening),
  ]);
  const [rimU, irisRadius] = white.at(-1);
  const cornea = run((part) => [
    rimU - (rimU + CORNEA_BULGE * radius) * (1 - part * part),
    part * irisRadius,
  ]);
  const pupilRadius = props.lengthMm / 2;
  kit.solid(turn(white), FINISHES.sclera);
  kit.solid(turn([white.at(-1), [0, pupilRadius]]), FINISHES.iris);
  kit.solid(disc(0, pupilRadius), FINISHES.felt);
  kit.glass(turn(cornea), { tint: TINTS.crown, body: 0.03, opacity: 0 });
  kit.edge(hoop(rimU, irisRadius), edgeOf(TINTS.sensor, 0.5));
  if (props.spectaclesD !== 0) buildSpectacles(kit, radius);
  kit.seat([centreU, 0, -0.95 * radius], 0);
}
