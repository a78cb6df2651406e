import { NAMED_BANDS } from "../../../../modules/studio/index.js";
import { routePuzzle } from "../define.js";
import {
  along,
  area,
  at,
  GREEN_FILTER,
  hood,
  label,
  laser,
  mirror,
  part,
  target,
  THREE_COLOURS,
  tool,
  wall,
} from "../parts.js";

const MIRROR = mirror();
const HALF_WINDOW_MM = 7;
const COLUMNS_X = [45, 80, 115];
const ROWS = [
  { y: 125, colours: ["cyan", "magenta", "yellow"] },
  { y: 90, colours: ["magenta", "cyan", "yellow"] },
  { y: 55, colours: ["yellow", "cyan", "magenta"] },
];

const windows = ROWS.flatMap(({ y, colours }) =>
  colours.map((colour, i) => ({ colour, point: [COLUMNS_X[i], y] })),
);

const filterOf = (colour) =>
  part("filter", colour, { ...NAMED_BANDS[colour], lengthMm: 2 * HALF_WINDOW_MM });

const wallStarts = [0, ...COLUMNS_X.map((x) => x + HALF_WINDOW_MM)];
const wallEnds = [...COLUMNS_X.map((x) => x - HALF_WINDOW_MM), 160];

export default routePuzzle({
  id: "only-green",
  board: [
    laser([150, 30], 180, THREE_COLOURS),
    windows.map(({ colour, point }) => at(filterOf(colour), point, 90)),
    ROWS.flatMap(({ y }) => wallStarts.flatMap((x, i) => wall([x, y], [wallEnds[i], y]))),
    hood([14, 150], 0, { widthMm: 18, window: GREEN_FILTER }),
  ],
  closed: [area([0, 55], [160, 125])],
  annotations: windows.map(({ colour, point }) => label(colour, along(point, 90, 8))),
  targets: [target([14, 150], 7)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [20, 30], 22.5), at(MIRROR, [140, 150], 22.5)],
});
