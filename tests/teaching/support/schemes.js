import { createScheme } from "../../../modules/scheme/index.js";
import { shownWith } from "../../../modules/studio/index.js";
import { lens, object } from "../../textbook/support/diagram.js";

const arrow = object(-150, { id: "object", heightMm: 30 });

/** u = 150 mm and f = 60 mm, so v = 100 mm and the 30 mm arrow has an image of −20 mm. */
export const RAY_DIAGRAM = createScheme({
  name: "A converging lens",
  elements: [arrow, lens(0, 60)],
  ...shownWith(arrow),
});

const star = (id, angleDeg, nm) => ({
  id,
  kind: "source",
  x: -100,
  y: -100 * Math.tan((angleDeg * Math.PI) / 180),
  angleDeg,
  props: { wavelengthsNm: [nm], rayCount: 3, beamWidthMm: 50 },
});

export const LONG_TELESCOPE = createScheme({
  name: "A long telescope",
  elements: [
    star("middle", 0, 633),
    star("high", -0.5, 470),
    lens(0, 1000, { widthMm: 70 }),
    lens(1100, 100, { widthMm: 40 }),
  ],
  overlays: { axis: true },
});
