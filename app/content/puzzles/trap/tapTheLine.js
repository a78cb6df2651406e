import { routePuzzle } from "../define.js";
import { at, label, laser, liquid, prism, RED_LIGHT, slab, target, tool, wall } from "../parts.js";

const PRISM = prism("90° prism", 90, 22);

export default routePuzzle({
  id: "tap-the-line",
  title: "Tap the line",
  goal: "Let the light out of the soft gel guide.",
  hints: [
    "The light is trapped only because there is air outside the guide.",
    "Press a prism into the gel where the beam bounces, and there is no surface left to bounce from.",
    "Pick the rising stretch that points at the target, and sit the prism’s long face on top of it.",
  ],
  lesson:
    "Total reflection needs a lower index on the far side. Where glass touches the guide, the light walks straight out. Some fingerprint readers see a finger’s ridges like this.",
  board: [
    laser([14, 60], 45, RED_LIGHT),
    liquid(slab([2, 54], [158, 66])),
    wall([2, 50], [2, 70]),
    wall([158, 50], [158, 70]),
  ],
  annotations: [label("Gel", [80, 45])],
  targets: [target([135, 133], 5)],
  toolkit: [tool(PRISM, 2)],
  solution: [at(PRISM, [70, 70])],
});
