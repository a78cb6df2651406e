import { isSource, withDefaults } from "../../../modules/kinds/index.js";
import { toolkitPieces } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { area } from "./parts.js";
import { withWords } from "./words.js";

/** Two points to the millimetre on a 360-point phone. */
const BOUNDS = area([0, 0], [160, 180]);
const TOLERANCE_MM = 9;

const numbered = (items) =>
  items.flat().map((item, i) => ({ ...item, id: `${item.kind}-${i + 1}` }));

const puzzle = (type, { board, annotations = [], ...rest }) => ({
  type,
  bounds: BOUNDS,
  figures: {},
  closed: [],
  showsFoci: false,
  toolkit: [],
  targets: [],
  predictTolerance: TOLERANCE_MM,
  ...rest,
  board: numbered(board).map((element) => withDefaults({ ...element, locked: true })),
  annotations: numbered(annotations),
});

/** The solution places the very parts that the toolkit holds, and is the smallest there is. */
export function routePuzzle({ toolkit, solution, ...rest }) {
  const kit = toolkitPieces({ toolkit });
  const liquids = [
    ...numbered(rest.board).filter(({ isLiquid }) => isLiquid),
    ...kit.filter((_, i) => toolkit[i].isLiquid).flat(),
  ];
  const take = ({ props, x, y, angleDeg }) => {
    const copies = kit[toolkit.findIndex((entry) => entry.props === props)];
    return { ...copies.shift(), x, y, angleDeg };
  };
  return puzzle("route", {
    ...rest,
    toolkit: toolkit.map(({ kind, count, label }, i) => ({
      kind,
      count,
      label,
      props: kit[i][0].props,
    })),
    liquidIds: liquids.map(({ id }) => id),
    minPieces: solution.length,
    solution: solution.map(take),
  });
}

/** `follow` picks one ray and colour of the source, and how many legs of its path are shown. */
export function predictPuzzle({ follow, ...rest }) {
  const whole = puzzle("predict", rest);
  const [wavelengthNm] = whole.board.find(isSource).props.wavelengthsNm;
  return { ...whole, follow: { ray: 0, wavelengthNm, shownLegs: 1, ...follow } };
}

export const chapter = ({ number, id, puzzles }) => ({
  number,
  id,
  get title() {
    return t(`${id}Puzzles:title`);
  },
  get idea() {
    return t(`${id}Puzzles:idea`);
  },
  puzzles: puzzles.map((each) =>
    withWords({ ...each, chapter: number }, `${id}Puzzles:puzzles.${each.id}`),
  ),
});
