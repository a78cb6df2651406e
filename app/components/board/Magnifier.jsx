import { View } from "react-native";
import Svg from "react-native-svg";

import {
  annotationShapes,
  clamp,
  guideShapes,
  reticleShapes,
  shapesOverLight,
  shapesUnderLight,
  toScreen,
} from "../../../modules/drawing/index.js";
import { formatAmount } from "../../utils/numbers.js";
import Text from "../Text.jsx";
import { DrawnEach } from "./Drawn.jsx";
import Grid from "./Grid.jsx";
import useStyles from "./Magnifier.styles.js";
import Shapes from "./Shapes.jsx";

const MAGNIFICATION = 2;
const FINGER_ROOM = 70;

/** The top corner further from where the drag began, until the finger comes near it. */
function sideFor({ from, finger: [x, y] }, frame, size) {
  const prefersLeft = from[0] >= frame.width / 2;
  const reach = Math.min(size + FINGER_ROOM, frame.width / 2);
  const isCrowded = (prefersLeft ? x : frame.width - x) < reach && y < size + 2 * FINGER_ROOM;
  return prefersLeft === isCrowded ? "right" : "left";
}

/** The board under the dragged handle at twice the size, with the value being set. */
export default function Magnifier({ drag, frame, stack, annotations, rayShapes }) {
  const styles = useStyles();
  const size = Math.round(clamp(0.32 * Math.min(frame.width, frame.height), 96, 168));
  const span = size / MAGNIFICATION;
  const [x, y] = toScreen(frame, drag.handle.point);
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
        <Svg width={size} height={size} viewBox={`${x - span / 2} ${y - span / 2} ${span} ${span}`}>
          <Grid frame={frame} />
          <DrawnEach draw={shapesUnderLight} items={stack} frame={frame} />
          <Shapes shapes={rayShapes} />
          <DrawnEach draw={shapesOverLight} items={stack} frame={frame} />
          <DrawnEach draw={annotationShapes} items={annotations} frame={frame} />
          {drag.snap && <Shapes shapes={guideShapes(drag.snap, frame)} />}
          <Shapes shapes={reticleShapes(drag.handle.point, frame)} />
        </Svg>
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
