import { routePuzzle } from "../define.js";
import { along, at, CYAN_LIGHT, lamp, lens, part, target, tool } from "../parts.js";

const WIDE = lens(60, 72);
const SMALL = lens(30, 36);
const LAMP = [25, 30];
const GRILLE = part("slit", "Grille", { count: 3, widthMm: 10, pitchMm: 23, lengthMm: 80 });

const ahead = (distanceMm) => along(LAMP, 45, distanceMm);

export default routePuzzle({
  id: "lighthouse",
  title: "Lighthouse",
  goal: "Light all three through the two grilles.",
  hints: [
    "The openings line up in parallel rows, so the rays must be parallel too.",
    "A burning glass works backwards as well: light from its focus leaves parallel.",
    "The beam is only as wide as the fan has grown when it meets the lens.",
  ],
  lesson:
    "A lamp at the focal point of a lens gives a parallel beam, and a longer focal length gives a wider one. That is how a lighthouse reaches the horizon.",
  board: [lamp(LAMP, 45, 54, CYAN_LIGHT), at(GRILLE, ahead(88), 45), at(GRILLE, ahead(128), 45)],
  targets: [-23, 0, 23].map((aside) => target(along(ahead(152), 135, aside), 5)),
  toolkit: [tool(SMALL), tool(WIDE)],
  solution: [at(WIDE, [65, 70], 45)],
});
