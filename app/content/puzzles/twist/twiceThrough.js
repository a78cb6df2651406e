import { routePuzzle } from "../define.js";
import {
  along,
  at,
  hood,
  label,
  laser,
  mirror,
  polarizedAt,
  polarizer,
  QUARTER_WAVE,
  target,
  tool,
} from "../parts.js";

export default routePuzzle({
  id: "twice-through",
  title: "Twice through",
  goal: "Twist the whole beam, using few plates.",
  hints: [
    "One quarter-wave plate makes the light circular, and only half of that passes the window.",
    "Two quarters make a half. With its axis at 45°, as here, that turns the polarization by 90°.",
    "There is a place where the beam can cross one plate twice.",
  ],
  lesson:
    "Out and back through one quarter-wave plate is a half-wave in all. With the plate’s axis at 45°, the polarization returns turned by 90°. Phone screens use this to swallow their own reflections.",
  board: [
    laser(along([140, 90], 160, 125), -20, polarizedAt(0)),
    at(mirror(60), [140, 90]),
    hood(along([140, 90], 200, 120), 20, {
      widthMm: 20,
      window: polarizer(90, { transmittance: 0.08 }),
    }),
  ],
  annotations: [label("Polarized at 0°", [34, 150]), label("90°, dark", [66, 40])],
  targets: [target(along([140, 90], 200, 120))],
  toolkit: [tool(QUARTER_WAVE, 2), tool(polarizer(45))],
  solution: [at(QUARTER_WAVE, [125, 90])],
});
