import { createContext, useContext, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import useStyles from "./board.styles.js";

// A layer is drawn for one view while the finger may already be at another. Each layer is moved
// from its own view to the stage's anchor, in the same commit as its drawing, and the stage from
// there to the live view, by Reanimated. So the two never have to agree on a moment, and nothing jumps.

const Anchor = createContext(null);

// Android drops a view whose transform has a determinant under 0.00001, so the anchor is kept near.
const MOST_ZOOM_FROM_ANCHOR = 8;

function transformBetween(from, to) {
  "worklet";
  return [
    { translateX: (from.cx - to.cx) * to.zoom },
    { translateY: (to.cy - from.cy) * to.zoom * to.stretch },
    // `scale` would scale depth too, and so cube the determinant.
    { scaleX: to.zoom / from.zoom },
    { scaleY: (to.zoom * to.stretch) / (from.zoom * from.stretch) },
  ];
}

const viewOf = ({ zoom, stretch, cx, cy }) => ({ zoom, stretch, cx, cy });

function AnchoredStage({ anchor, frame: { width, height }, liveView, children }) {
  const styles = useStyles();
  const following = useAnimatedStyle(() => ({
    transform: transformBetween(anchor, liveView.get() ?? anchor),
  }));
  return (
    <Animated.View testID="board-stage" style={[styles.stage, { width, height }, following]}>
      <Anchor value={anchor}>{children}</Anchor>
    </Animated.View>
  );
}

export function Stage(props) {
  const [anchor, setAnchor] = useState(viewOf(props.frame));
  const factor = props.frame.zoom / anchor.zoom;
  const isFar = Math.max(factor, 1 / factor) > MOST_ZOOM_FROM_ANCHOR;
  if (isFar || props.frame.stretch !== anchor.stretch) setAnchor(viewOf(props.frame));
  // Only a view that is mounted anew gets its animated style in the same commit as its layers.
  return <AnchoredStage key={`${anchor.zoom} ${anchor.stretch}`} anchor={anchor} {...props} />;
}

/** The style that puts a picture which was made in `frame` in its place on the stage. */
export function useLayerStyle(frame) {
  const styles = useStyles();
  const { width, height } = frame;
  const transform = transformBetween(frame, useContext(Anchor));
  return [
    styles.layer,
    { marginLeft: -width / 2, marginTop: -height / 2, width, height, transform },
  ];
}

/** An `<Svg>` for shapes that were drawn in `frame`, which need not be the board's latest. */
export function Layer({ frame, isCostly, testID, children }) {
  const styles = useStyles();
  const { width, height } = frame;
  return (
    <View style={[useLayerStyle(frame), isCostly && styles.costlyLayer]}>
      <Svg width={width} height={height} style={styles.drawing} testID={testID}>
        {children}
      </Svg>
    </View>
  );
}
