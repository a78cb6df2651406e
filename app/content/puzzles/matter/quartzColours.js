import { NAMED_CRYSTALS } from "../../../../modules/studio/index.js";
import { routePuzzle } from "../define.js";
import {
  at,
  between,
  BLUE_FILTER,
  CALCITE,
  deg,
  hood,
  label,
  laser,
  mirror,
  mm,
  named,
  part,
  polarizedAt,
  RED,
  RED_FILTER,
  target,
  tool,
} from "../parts.js";

const [THIN, MIDDLE, THICK] = [2.4, 4.9, 9.8].map((thicknessMm) =>
  part("crystal", named("quartz", { thickness: mm(thicknessMm) }), {
    ...NAMED_CRYSTALS.quartz,
    axisDeg: 0,
    thicknessMm,
    widthMm: 24,
  }),
);

export default routePuzzle({
  id: "quartz-colours",
  figures: { across: deg(90), unit: mm(1), red: deg(18.4), blue: deg(37.2), thickness: mm(4.9) },
  board: [
    laser([10, 95], 0, { wavelengthsNm: [450, RED], ...polarizedAt(0) }),
    at(CALCITE, [88, 91]),
    between(mirror(), [135, 90.6], [149, 104.6]),
    between(mirror(), [135, 90.6], [149, 76.6]),
    hood([139.4, 155], -90, { window: RED_FILTER }),
    hood([139.4, 25], 90, { window: BLUE_FILTER }),
  ],
  annotations: [label("polarized", [38, 120], { angle: deg(0) }), label("calcite", [95, 69])],
  targets: [target([139.4, 155]), target([139.4, 25])],
  toolkit: [tool(THIN), tool(MIDDLE), tool(THICK)],
  solution: [at(MIDDLE, [30, 95])],
});
