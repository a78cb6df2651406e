import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

import { roundToDecimals } from "../../../modules/basics/index.js";
import {
  annotationShapes,
  captionShapes,
  captionsSize,
  elementsInView,
  gridShapes,
  guideShapes,
  magnifiedPart,
  magnifierMatrix,
  magnifierSide,
  magnifierSize,
  originShape,
  reticleShapes,
  shapesOverLight,
  shapesUnderLight,
} from "../../../modules/drawing/index.js";
import { replaceById } from "../../../modules/editing/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { deriveSignal, NO_SIGNAL } from "../../utils/signals.js";
import useStyles from "./board.styles.js";
import { Drawn } from "./Drawn.jsx";
import { isCrowd, useCrowdLater } from "./ElementLayer.jsx";
import { LiveAttribute, LiveShapes } from "./Live.jsx";

function captionsOf({ readings, snap }, frame) {
  const values = readings.map(({ value, unit }) =>
    value === null ? t("board:flat") : formatAmount(roundToDecimals(value, 3), unit, frame),
  );
  return { value: values.join(" · "), snap: snap?.target && t(`board:snaps.${snap.target}`) };
}

/** Of a crowd of annotations it shows only those that are dragged. */
const notesIn = ({ annotations }, changes) =>
  isCrowd(annotations) ? changes.annotations : annotations;

/** The signals of a close-up. Elements are the board's own drawings, enlarged. */
function followHandle({ steps, live, light = NO_SIGNAL, frame }, stack) {
  const point = deriveSignal(steps, ({ drag }) => drag.handle.point);
  const seen = deriveSignal(steps, ({ changes, drag }) => {
    const moved = replaceById(stack, changes.elements);
    return isCrowd(moved) ? elementsInView(moved, magnifiedPart(drag.handle.point, frame)) : moved;
  });
  const grid = [...gridShapes(frame), originShape(frame)];
  const each = (items, draw) => items.flatMap((item) => draw(item, frame));
  return {
    transform: deriveSignal(point, (centre) => magnifierMatrix(centre, frame)),
    // A heap of bodies shows only its edges. Their fills would be painted over one another at every step.
    under: deriveSignal(seen, (elements) =>
      isCrowd(elements) ? grid : [...grid, ...each(elements, shapesUnderLight)],
    ),
    rays: deriveSignal(light, (drawn) => drawn?.closeUp ?? []),
    over: deriveSignal(steps, ({ changes, drag }) => [
      ...each(seen.get(), shapesOverLight),
      ...each(notesIn(live.get(), changes), annotationShapes),
      ...guideShapes(drag.snap, frame),
    ]),
  };
}

function CloseUp({ steps, live, light, stack, frame }) {
  const styles = useStyles();
  const size = magnifierSize(frame);
  const elements = useCrowdLater(stack);
  const { transform, under, rays, over } = useMemo(
    () => followHandle({ steps, live, light, frame }, elements),
    [steps, live, light, frame, elements],
  );
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={styles.drawing}>
        <LiveAttribute of={G} name="transform" value={transform} canWait>
          <LiveShapes shapes={under} canWait />
          <LiveShapes shapes={rays} canWait />
          <LiveShapes shapes={over} canWait />
        </LiveAttribute>
        <Drawn draw={reticleShapes} item={size} frame={frame} />
      </Svg>
    </View>
  );
}

/** The board under the dragged handle at twice the size, with the value being set. */
export default function Magnifier(props) {
  const { steps, frame } = props;
  const styles = useStyles();
  const [side, setSide] = useState(() => magnifierSide(steps.get().drag.finger, null, frame));
  const wanted = useSignal(steps, ({ drag }) => magnifierSide(drag.finger, side, frame));
  if (wanted !== side) setSide(wanted);
  const captions = useMemo(() => {
    const words = deriveSignal(steps, ({ drag }) => captionsOf(drag, frame));
    return deriveSignal(words, (now) => captionShapes(now, side, frame));
  }, [steps, side, frame]);
  return (
    <View testID="magnifier" aria-hidden style={[styles.magnifier, styles[`${side}Corner`]]}>
      <View style={styles.closeUp}>
        <CloseUp {...props} />
      </View>
      <View style={[styles.captions, captionsSize(frame), { [side]: 0 }]}>
        <Svg {...captionsSize(frame)} style={styles.drawing}>
          <LiveShapes shapes={captions} canWait />
        </Svg>
      </View>
    </View>
  );
}
