import { routePuzzle } from "../define.js";
import { at, deg, laser, part, target, tool } from "../parts.js";

// Three whole wavelengths of path difference at 45°, so the obvious place is dark.
const FILM = part("filter", "soapFilm", { mode: "film", filmNm: 708, lengthMm: 30 });

export default routePuzzle({
  id: "soap-film",
  figures: { dark: deg(45) },
  board: [laser([22, 50], 0)],
  targets: [target([50, 140], 8)],
  toolkit: [tool(FILM, 2)],
  solution: [at(FILM, [140, 50], -22.5)],
});
