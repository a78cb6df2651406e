import { routePuzzle } from "../define.js";
import { at, block, lamp, RED_LIGHT, target, tool, wall } from "../parts.js";

const ROD = block("Glass rod", 100, 14);

export default routePuzzle({
  id: "light-pipe",
  title: "Light pipe",
  goal: "Pipe the lamp’s light to both targets.",
  hints: [
    "Whatever enters the end of a rod cannot leave by its sides, however slanted it is.",
    "The rod does not have to point the way the lamp does.",
    "Stand it upright in the gap, with its lower end in the light.",
  ],
  lesson:
    "Every ray that enters the end of this rod meets its sides beyond the critical angle, so it can leave only by the far end. It leans left or right there, as its number of reflections is even or odd.",
  board: [
    lamp([68, 22], 135, 22, { ...RED_LIGHT, rayCount: 7 }),
    wall([0, 95], [45, 95]),
    wall([65, 95], [160, 95]),
  ],
  targets: [target([33, 156], 8), target([77, 156], 8)],
  toolkit: [tool(ROD)],
  solution: [at(ROD, [55, 85], 90)],
});
