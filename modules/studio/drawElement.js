import { spreadOf } from "../basics/index.js";
import { drawScheme } from "../drawing/index.js";
import { diffracts, worldOutlineOf } from "../engine/index.js";
import { createScheme } from "../scheme/index.js";
import { NAMED_LIGHTS } from "./named.js";

const BUDGET = 1200;
const MARGIN_POINTS = 4;
// Polarizers and wave plates carry a dial that shows their axis.
const DIAL_POINTS = 12;
const LEAST_LIT_MM = 36;

const BUNDLE = { ...NAMED_LIGHTS.green, rayCount: 3, beamWidthMm: 22 };

/** The light that best shows what an element does. */
function sampleLight({ kind, props }) {
  if (kind === "lens" || kind === "screen" || props.curvatureMm || props.shape === "disc")
    return BUNDLE;
  if (kind === "slit") return diffracts(props) ? NAMED_LIGHTS.red : BUNDLE;
  if (props.fluorescent) return NAMED_LIGHTS.blue;
  return kind === "prism" || props.mode === "band" ? NAMED_LIGHTS.white : NAMED_LIGHTS.green;
}

/** A small picture of an element, as shapes. */
export function drawElement(given, { lit, ...picture }) {
  const element = { ...given, x: 0, y: 0, enabled: true };
  const isSource = element.kind === "source";
  const points = worldOutlineOf(element).flat();
  const [xs, ys] = [0, 1].map((axis) => [0, ...points.map((point) => point[axis])]);
  const middleOf = (values) => (Math.min(...values) + Math.max(...values)) / 2;
  const size = Math.max(spreadOf(xs), spreadOf(ys), isSource || lit ? LEAST_LIT_MM : 0);
  const dial = element.kind === "filter" && element.props.mode !== "band" ? DIAL_POINTS : 0;
  const zoom = (Math.min(picture.width, picture.height) - 2 * MARGIN_POINTS - dial) / size;
  const ahead = isSource && element.props.spreadDeg < 180 ? (0.12 * picture.width) / zoom : 0;

  const light = {
    id: "light",
    kind: "source",
    x: -picture.width / zoom,
    props: sampleLight(element),
  };
  const scheme = createScheme({ elements: lit && !isSource ? [light, element] : [element] });
  const view = { zoom, cx: middleOf(xs) + ahead, cy: middleOf(ys) + dial / 2 / zoom };
  return drawScheme(scheme, { ...picture, view, labels: false, budget: BUDGET });
}
