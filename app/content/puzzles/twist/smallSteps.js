import { routePuzzle } from "../define.js";
import { at, between, label, laser, polarizedAt, polarizer, target, tool, wall } from "../parts.js";

const [FIRST, SECOND, THIRD] = [22, 45, 68].map((axisDeg) => polarizer(axisDeg));

export default routePuzzle({
  id: "small-steps",
  title: "Small steps",
  goal: "Twist the beam by 90° and keep half.",
  hints: [
    "One polarizer at 45° halves the light, and the window’s polarizer halves it again. That leaves a quarter, and the target needs about half.",
    "A step of 45° loses half the light. A step of half that size loses only 15%.",
    "Use all three, in rising order and all facing the same way.",
  ],
  lesson:
    "By Malus’s law a polarizer passes cos² of the step, so small steps cost very little. With enough of them, light could be twisted with almost no loss.",
  board: [
    laser([20, 55], 30, polarizedAt(0)),
    wall([122, 0], [122, 100]),
    between(polarizer(90, { transmittance: 0.12 }), [122, 100], [122, 128]),
    wall([122, 128], [160, 150]),
  ],
  annotations: [label("Polarized at 0°", [34, 38]), label("90°, dark", [142, 95])],
  targets: [target([143, 126])],
  toolkit: [tool(SECOND), tool(THIRD), tool(FIRST)],
  solution: [at(FIRST, [45, 70], 30), at(SECOND, [70, 85], 30), at(THIRD, [95, 100], 30)],
});
