import { routePuzzle } from "../define.js";
import { at, glass, laser, prism, target, tool, WHITE_LIGHT } from "../parts.js";

const CROWN = prism("Crown prism", 60, 36, { glass: glass("n-bk7") });
const FLINT = prism("Flint prism", 60, 36, { glass: glass("sf11") });

export default routePuzzle({
  id: "inside-white",
  title: "Inside white",
  goal: "Light both targets with one white beam.",
  hints: [
    "White light is many beams in one, and glass bends each a little differently.",
    "Dense flint glass fans the colours out over five times as widely as crown glass.",
    "Stand the flint prism near the source, tip up, so that the fan has room to grow.",
  ],
  lesson:
    "The refractive index of glass is higher for violet than for red, so a prism bends violet further. It adds no colour: it only parts what was in the white light all along.",
  board: [laser([12, 138], 30, WHITE_LIGHT)],
  targets: [target([150, 75]), target([139, 60])],
  toolkit: [tool(CROWN, 2), tool(FLINT)],
  solution: [at(FLINT, [40, 145])],
});
