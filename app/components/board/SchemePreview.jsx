import { memo, useEffect, useRef } from "react";
import { PixelRatio, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { affordableSegments, drawScheme, paintRequestFor } from "../../../modules/drawing/index.js";
// Apart from the rest, so that the first cards show before the tracer's code has run.
import { PALETTES } from "../../../modules/drawing/palette.js";
import { currentLanguage } from "../../../modules/text/index.js";
import { DEVICE, isCostly } from "../../hooks/board/useTrace.js";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useTurn } from "../../hooks/useTurn.js";
import Shapes from "./Shapes.jsx";

// A glow needs many more rays than a beam, or it looks like a scribble.
const BUDGET = { plain: 1200, glowing: 8000 };
const LABELLED_FROM_WIDTH = 320;
const SIZES_KEPT = 3;

const pictures = new WeakMap();

function budgetFor({ elements }) {
  const wanted = elements.some(({ props }) => props.fluorescent) ? BUDGET.glowing : BUDGET.plain;
  return Math.min(wanted, affordableSegments(elements, DEVICE));
}

/** The `shapes`, with the `job` and its `input` for any that `draw(result)` gives later. */
function atOnce(scheme, options) {
  // A saved scheme's preview is a drawing on paper, and keeps to rays.
  const input = options.palette === "dark" ? paintRequestFor(scheme, options) : null;
  const draw = (painted) => drawScheme(scheme, { ...options, view: input?.frame, painted });
  return { shapes: draw(), job: "paintLight", input, draw };
}

const asJob = (scheme, options) => ({
  job: "drawScheme",
  input: { scheme, ...options },
  draw: (shapes) => shapes,
});

function pictureOf(scheme, palette, width, height) {
  const key = `${palette} ${width} ${height} ${currentLanguage().locale}`;
  const kept = pictures.get(scheme) ?? [];
  let picture = kept.find((other) => other.key === key);
  if (!picture) {
    const labels = width >= LABELLED_FROM_WIDTH;
    const options = {
      palette,
      width,
      height,
      labels,
      budget: budgetFor(scheme),
      pixelRatio: PixelRatio.get(),
    };
    picture = { key, ...(isCostly(scheme.elements) ? asJob : atOnce)(scheme, options) };
    pictures.set(scheme, [picture, ...kept].slice(0, SIZES_KEPT));
  }
  return picture;
}

const paintings = new WeakMap();

/** A picture's shapes. Its rays stand in until a glow or waves have been painted on another thread. */
function useShapes(picture) {
  const { value, isFinal } = useComputed(
    picture.job,
    paintings.has(picture) ? null : picture.input,
  );
  if (isFinal && !paintings.has(picture)) paintings.set(picture, picture.draw(value));
  return paintings.get(picture) ?? picture.shapes;
}

function Still({ scheme, palette, width, height, onDrawn }) {
  const svg = useRef(null);
  const shapes = useShapes(pictureOf(scheme, palette, width, height));
  useEffect(() => void (shapes && onDrawn?.(svg.current)), [onDrawn, shapes]);
  return (
    <Svg ref={svg} width={width} height={height} aria-hidden testID="scheme-preview">
      <Rect width={width} height={height} fill={PALETTES[palette].ground} />
      {shapes && <Shapes shapes={shapes} />}
    </Svg>
  );
}

/** A still picture of a scheme, traced when first needed and kept. `onDrawn` gets its `<Svg>`. */
export default memo(function SchemePreview({ width, height, palette, ...still }) {
  const isDue = useTurn();
  // A touch that began on the blank would lose its end when the picture takes the blank's place.
  const blank = { width, height, backgroundColor: PALETTES[palette].ground, pointerEvents: "none" };
  if (!isDue) return <View style={blank} />;
  return <Still width={width} height={height} palette={palette} {...still} />;
});
