import { routePuzzle } from "../define.js";
import { along, at, CYAN_LIGHT, lamp, lens, part, target, tool } from "../parts.js";

const WIDE = lens(60, 72);
const SMALL = lens(30, 36);
const LAMP = [25, 30];
const GRILLE = part("slit", "grille", { count: 3, widthMm: 10, pitchMm: 23, lengthMm: 80 });

const ahead = (distanceMm) => along(LAMP, 45, distanceMm);

export default routePuzzle({
  id: "lighthouse",
  board: [lamp(LAMP, 45, 54, CYAN_LIGHT), at(GRILLE, ahead(88), 45), at(GRILLE, ahead(128), 45)],
  targets: [-23, 0, 23].map((aside) => target(along(ahead(152), 135, aside), 5)),
  toolkit: [tool(SMALL), tool(WIDE)],
  solution: [at(WIDE, [65, 70], 45)],
});
