import { midRange, spreadOf } from "../basics/index.js";
import { drawScheme } from "../drawing/index.js";
import { entryFor, hasPolarizingAxis, isSource, worldOutlineOf } from "../kinds/index.js";
import { createScheme } from "../scheme/index.js";
import { NAMED_LIGHTS } from "./named.js";

const BUDGET = 1200;
const MARGIN_POINTS = 4;
// Polarizers and wave plates carry a dial that shows their axis.
const DIAL_POINTS = 12;
const LEAST_LIT_MM = 36;

const BUNDLE = { ...NAMED_LIGHTS.green, rayCount: 3, beamWidthMm: 22 };

/** The light that best shows what an element does, where that is not one green ray. */
const SAMPLE_LIGHTS = {
  lens: () => BUNDLE,
  "mirror.curved": () => BUNDLE,
  "mirror.ideal": () => BUNDLE,
  prism: () => NAMED_LIGHTS.white,
  "filter.band": () => NAMED_LIGHTS.white,
  slit: () => BUNDLE,
  "slit.diffracting": () => NAMED_LIGHTS.red,
  medium({ shape, fluorescent }) {
    if (shape === "disc") return BUNDLE;
    return fluorescent ? NAMED_LIGHTS.blue : NAMED_LIGHTS.green;
  },
  screen: () => BUNDLE,
};

/** A small picture of an element, as shapes. */
export function drawElement(given, { lit, ...picture }) {
  const element = { ...given, x: 0, y: 0, enabled: true };
  const shines = isSource(element);
  const points = worldOutlineOf(element).flat();
  const [xs, ys] = [0, 1].map((axis) => [0, ...points.map((point) => point[axis])]);
  const size = Math.max(spreadOf(xs), spreadOf(ys), shines || lit ? LEAST_LIT_MM : 0);
  const dial = hasPolarizingAxis(element) ? DIAL_POINTS : 0;
  const zoom = (Math.min(picture.width, picture.height) - 2 * MARGIN_POINTS - dial) / size;
  const ahead = shines && element.props.spreadDeg < 180 ? (0.12 * picture.width) / zoom : 0;

  const light = {
    id: "light",
    kind: "source",
    x: -picture.width / zoom,
    props: entryFor(SAMPLE_LIGHTS, element)?.(element.props) ?? NAMED_LIGHTS.green,
  };
  const scheme = createScheme({ elements: lit && !shines ? [light, element] : [element] });
  const view = { zoom, cx: midRange(xs) + ahead, cy: midRange(ys) + dial / 2 / zoom };
  return drawScheme(scheme, { ...picture, view, labels: false, budget: BUDGET });
}
