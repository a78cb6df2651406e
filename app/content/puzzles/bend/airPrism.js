import { predictPuzzle } from "../define.js";
import { AIR, at, flood, label, laser, prism } from "../parts.js";

export default predictPuzzle({
  id: "air-prism",
  title: "A prism of air",
  goal: "Draw the beam through the hollow prism.",
  hints: [
    "Here the beam leaves the optically denser material first, and enters it last.",
    "Going from water into air, light bends away from the normal.",
  ],
  lesson:
    "A prism bends light toward its base only if its refractive index is higher than that of its surroundings. Air in water does the opposite, and bends the beam toward the tip.",
  board: [laser([16, 85], 0), flood(), at(prism("Prism", 60, 70, { glass: AIR }), [60, 75])],
  annotations: [label("Water", [28, 160]), label("Air", [60, 66])],
  misconception: [
    [80, 78],
    [160, 45],
  ],
});
