import { routePuzzle } from "../define.js";
import { at, block, hood, label, laser, polarizer, target, tool, withIndex } from "../parts.js";

const PANE = block("Glass pane", 4, 40, { glass: withIndex(1.73) });

export default routePuzzle({
  id: "brewsters-pane",
  title: "Brewster’s pane",
  goal: "Sort the polarizations with plain glass.",
  hints: [
    "The far target needs nearly all of the 0° light, so the pane must reflect none of that.",
    "At one steep tilt, glass reflects only light that is polarized at 90°.",
    "Let the beam meet the pane 60° from its normal, which is −60° on the ruler. Then slide the pane to aim the reflection.",
  ],
  lesson:
    "At Brewster’s angle, light polarized in the plane of the bounce enters glass with no reflection at all. What does reflect is perfectly polarized the other way.",
  board: [
    laser([18, 50], 0),
    hood([140, 48], 180, { widthMm: 20, window: polarizer(0, { transmittance: 0.104 }) }),
    hood([110, 137], -110, { widthMm: 22, window: polarizer(90) }),
  ],
  annotations: [label("0°, dark", [134, 75]), label("90°", [131, 124])],
  targets: [target([140, 48]), target([110, 137], 7)],
  toolkit: [tool(PANE)],
  solution: [at(PANE, [60, 50], -60)],
});
