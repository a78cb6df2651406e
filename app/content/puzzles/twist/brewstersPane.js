import { routePuzzle } from "../define.js";
import {
  at,
  block,
  deg,
  hood,
  label,
  laser,
  polarizer,
  target,
  tool,
  withIndex,
} from "../parts.js";

const PANE = block("glassPlate", 4, 40, { glass: withIndex(1.73) });

export default routePuzzle({
  id: "brewsters-pane",
  figures: { inPlane: deg(0), across: deg(90), incidence: deg(60), angle: deg(-60) },
  board: [
    laser([18, 50], 0),
    hood([140, 48], 180, { widthMm: 20, window: polarizer(0, { transmittance: 0.104 }) }),
    hood([110, 137], -110, { widthMm: 22, window: polarizer(90) }),
  ],
  annotations: [label("darkPolarizer", [134, 75], { axis: deg(0) }), label(deg(90), [136, 122])],
  targets: [target([140, 48]), target([110, 137], 7)],
  toolkit: [tool(PANE)],
  solution: [at(PANE, [60, 50], -60)],
});
