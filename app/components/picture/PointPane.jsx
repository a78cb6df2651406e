import { View } from "react-native";

import { clamp } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import useStyles from "./picture.styles.js";

const STEP = 0.04;
// prettier-ignore
const MOVES = {
  ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1],
  decrement: [-1, 0], increment: [1, 0], up: [0, -1], down: [0, 1],
};

/** Covers a picture `side` points wide, and moves a `point` on it, whose x and y run from 0 to 1. */
export default function PointPane({ label, side, point, onMove }) {
  const styles = useStyles();
  const moveTo = (x, y) => onMove({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });
  const follow = ({ nativeEvent: { locationX, locationY } }) =>
    moveTo(locationX / side, locationY / side);
  const step = ([dx, dy]) => moveTo(point.x + STEP * dx, point.y + STEP * dy);

  function onKeyDown(event) {
    if (!MOVES[event.key]) return;
    event.preventDefault();
    step(MOVES[event.key]);
  }
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * point.x)}
      accessibilityActions={[
        { name: "increment" },
        { name: "decrement" },
        { name: "up", label: t("picture:loupe.up") },
        { name: "down", label: t("picture:loupe.down") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => step(MOVES[nativeEvent.actionName])}
      onKeyDown={onKeyDown}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.pane}
    />
  );
}
