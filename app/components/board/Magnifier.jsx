import { useCallback, useMemo } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

import { roundToDecimals } from "../../../modules/basics/index.js";
import {
  annotationShapes,
  captionShapes,
  captionsSize,
  draftRayShapes,
  elementsInView,
  guideShapes,
  magnifiedView,
  magnifierSide,
  magnifierSize,
  reticleShapes,
  shapesOverLight,
  shapesUnderLight,
} from "../../../modules/drawing/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { deriveSignal } from "../../utils/signals.js";
import useStyles from "./board.styles.js";
import { Drawn, DrawnEach } from "./Drawn.jsx";
import { isCrowd, useCrowdLater } from "./ElementLayer.jsx";
import Grid from "./Grid.jsx";
import { LiveAttribute, LiveShapes } from "./Live.jsx";

const drawGuides = ({ drag }, frame) => guideShapes(drag.snap, frame);

function captionsOf({ readings, snap }, frame) {
  const values = readings.map(({ value, unit }) =>
    value === null ? t("board:flat") : formatAmount(roundToDecimals(value, 3), unit, frame),
  );
  return { value: values.join(" · "), snap: snap?.target && t(`board:snaps.${snap.target}`) };
}

/** The signals of a close-up. None changes while a snap holds the handle still. */
function followHandle(steps, live, frame) {
  const point = deriveSignal(steps, ({ drag }) => drag.handle.point);
  const view = deriveSignal(point, (centre) => magnifiedView(centre, frame));
  const seen = deriveSignal(steps, () => [live.get(), view.get().enlarged]);
  return {
    view,
    viewBox: deriveSignal(view, ({ viewBox }) => viewBox),
    transform: deriveSignal(view, ({ transform }) => transform),
    rays: deriveSignal(seen, ([lit, enlarged]) => draftRayShapes(lit, enlarged)),
  };
}

// Elements are the board's own drawings, enlarged. Rays are drawn afresh, as few pass this way.
function CloseUp({ steps, live, moving, stack, annotations, frame }) {
  const size = magnifierSize(frame);
  const { view, viewBox, transform, rays } = useMemo(
    () => followHandle(steps, live, frame),
    [steps, live, frame],
  );
  // A few elements are all drawn from the start, so that none has to be mounted in mid-drag.
  const inView = useMemo(
    () => deriveSignal(view, ({ part }) => (isCrowd(stack) ? elementsInView(stack, part) : stack)),
    [view, stack],
  );
  const near = useCrowdLater(useSignal(inView));
  const shown = stack.filter((element) => moving.has(element.id) || near.includes(element));
  return (
    <LiveAttribute of={Svg} name="viewBox" value={viewBox} width={size} height={size}>
      <Grid frame={frame} />
      <DrawnEach draw={shapesUnderLight} items={shown} moving={moving} frame={frame} />
      <LiveAttribute of={G} name="transform" value={transform}>
        <LiveShapes shapes={rays} />
      </LiveAttribute>
      <DrawnEach draw={shapesOverLight} items={shown} moving={moving} frame={frame} />
      <DrawnEach draw={annotationShapes} items={annotations} moving={moving} frame={frame} />
      <Drawn draw={drawGuides} live={steps} frame={frame} />
      <LiveAttribute of={G} name="transform" value={transform}>
        <Drawn draw={reticleShapes} item={size} frame={frame} />
      </LiveAttribute>
    </LiveAttribute>
  );
}

/** The board under the dragged handle at twice the size, with the value being set. */
export default function Magnifier(props) {
  const { steps, frame } = props;
  const styles = useStyles();
  const side = useSignal(steps, ({ drag }) => magnifierSide(drag, frame));
  const drawCaptions = useCallback(
    ({ drag }) => captionShapes(captionsOf(drag, frame), side, frame),
    [side, frame],
  );
  return (
    <View testID="magnifier" aria-hidden style={[styles.magnifier, styles[`${side}Corner`]]}>
      <View style={styles.closeUp}>
        <CloseUp {...props} />
      </View>
      <View style={[styles.captions, { [side]: 0 }]}>
        <Svg {...captionsSize(frame)}>
          <Drawn draw={drawCaptions} live={steps} frame={frame} />
        </Svg>
      </View>
    </View>
  );
}
