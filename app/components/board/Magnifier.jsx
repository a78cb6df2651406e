import { memo } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { shallowEqual } from "react-redux";

import { clamp } from "../../../modules/basics/index.js";
import {
  annotationShapes,
  elementsInView,
  guideShapes,
  rayShapes,
  reticleShapes,
  shapesOverLight,
  shapesUnderLight,
  toScreen,
} from "../../../modules/drawing/index.js";
import { formatAmount } from "../../../modules/text/index.js";
import Text from "../Text.jsx";
import { DrawnEach } from "./Drawn.jsx";
import Grid from "./Grid.jsx";
import useStyles from "./Magnifier.styles.js";
import Shapes, { RayShapes } from "./Shapes.jsx";

const MAGNIFICATION = 2;
const FINGER_ROOM = 70;

/** The top corner further from where the drag began, until the finger comes near it. */
function sideFor({ from, finger: [x, y] }, frame, size) {
  const prefersLeft = from[0] >= frame.width / 2;
  const reach = Math.min(size + FINGER_ROOM, frame.width / 2);
  const isCrowded = (prefersLeft ? x : frame.width - x) < reach && y < size + 2 * FINGER_ROOM;
  return prefersLeft === isCrowded ? "right" : "left";
}

// While a snap holds the element still, each move of the finger finds that snap anew.
const isSameCloseUp = (before, now) =>
  shallowEqual({ ...before, snap: before.snap?.key }, { ...now, snap: now.snap?.key });

const CloseUp = memo(function CloseUp({ cx, cy, size, frame, snap, stack, scheme, rays }) {
  const span = size / MAGNIFICATION;
  const [left, top] = toScreen(frame, [cx, cy]).map((middle) => middle - span / 2);
  // Elements are the board's own drawings, enlarged. Rays are drawn afresh, as few pass this way.
  const closeUp = {
    ...frame,
    cx,
    cy,
    zoom: MAGNIFICATION * frame.zoom,
    width: size,
    height: size,
    isCloseUp: true,
  };
  const near = elementsInView(stack, { ...frame, cx, cy, width: span, height: span });
  return (
    <Svg width={size} height={size} viewBox={`${left} ${top} ${span} ${span}`}>
      <Grid frame={frame} />
      <DrawnEach draw={shapesUnderLight} items={near} frame={frame} />
      <G transform={`translate(${left} ${top}) scale(${1 / MAGNIFICATION})`}>
        {rays && <RayShapes shapes={rayShapes(scheme, rays.draft ?? rays, closeUp)} />}
      </G>
      <DrawnEach draw={shapesOverLight} items={near} frame={frame} />
      <DrawnEach draw={annotationShapes} items={scheme.annotations} frame={frame} />
      {snap && <Shapes shapes={guideShapes(snap, frame)} />}
      <Shapes shapes={reticleShapes([cx, cy], frame)} />
    </Svg>
  );
}, isSameCloseUp);

/** The board under the dragged handle at twice the size, with the value being set. */
export default function Magnifier({ drag, frame, ...picture }) {
  const styles = useStyles();
  const size = Math.round(clamp(0.32 * Math.min(frame.width, frame.height), 96, 168));
  const [cx, cy] = drag.handle.point;
  const readings = drag.readings.map(({ value, unit }) =>
    value === null ? "Flat" : formatAmount(Number(value.toFixed(3)), unit, frame),
  );
  return (
    <View
      testID="magnifier"
      aria-hidden
      style={[styles.corner, styles[sideFor(drag, frame, size)]]}
    >
      <View style={styles.lens}>
        <CloseUp cx={cx} cy={cy} size={size} frame={frame} snap={drag.snap} {...picture} />
      </View>
      {readings.length > 0 && (
        <Text variant="caption" numeric style={styles.caption}>
          {readings.join(" · ")}
        </Text>
      )}
      {drag.snap?.name && (
        <Text variant="caption" style={[styles.caption, styles.snap]}>
          {drag.snap.name}
        </Text>
      )}
    </View>
  );
}
