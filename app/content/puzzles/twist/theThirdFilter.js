import { routePuzzle } from "../define.js";
import { at, label, laser, polarizer, target, tool } from "../parts.js";

const DIAGONAL = polarizer(45);

export default routePuzzle({
  id: "the-third-filter",
  title: "The third filter",
  goal: "Get light through crossed polarizers.",
  hints: [
    "What leaves the first polarizer is exactly what the second one stops.",
    "A polarizer does not just remove light. What it passes takes on its direction.",
    "Try a slanted one, and think about where it has to stand.",
  ],
  lesson:
    "Light leaves a polarizer polarized along its axis. The first polarizer passes half of the unpolarized beam, and each step of 45° halves it again: ½ × ½ × ½ is an eighth, or 12.5%.",
  board: [
    laser([25, 115], 0),
    at(polarizer(0, { lengthMm: 50 }), [68, 115]),
    at(polarizer(90, { lengthMm: 50 }), [92, 115]),
  ],
  annotations: [label("0°", [68, 82]), label("90°", [92, 82])],
  targets: [target([135, 115], 8)],
  toolkit: [tool(polarizer(0)), tool(DIAGONAL), tool(polarizer(90))],
  solution: [at(DIAGONAL, [80, 115])],
});
