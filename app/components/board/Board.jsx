import { memo, useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useBoardTouches } from "../../hooks/board/useBoardTouches.js";
import { useBoardView } from "../../hooks/board/useBoardView.js";
import { useLatest } from "../../hooks/useLatest.js";
import { useNoFling } from "../../hooks/useNoFling.js";
import { useWheelAndKeys } from "../../hooks/board/useWheelAndKeys.js";
import { MOTION } from "../../theme.js";
import { counted } from "../../utils/wording.js";
import styles from "./Board.styles.js";
import Picture from "./Picture.jsx";

const NOTHING = [];

// It lies over the picture, and not around it, because a detector is set up anew at each render.
const TouchPane = memo(function TouchPane({ gesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/**
 * A scheme and its light, to pan, zoom and edit. It fills its parent, opens fitted to the scheme,
 * and keeps nothing but its view.
 *
 *   scheme, rays      `rays` come from useTrace(scheme.elements); without them it is unlit
 *   selection         ids of elements and annotations; onSelect(ids) asks to change it
 *   multiSelect       taps add and remove, and a drag on the bare board selects a box
 *   onDrag            gets the changed `{elements, annotations}`, between onDragStart and either
 *                     onDragEnd or onDragCancel. Without it there are no handles.
 *   onDragEnd         gets `{isCarriedOff}`: whether a move was let go outside the board
 *   handles           "all", or "move-turn", which also makes locked elements mere scenery
 *   snapping          true, false, or `{gridMm, angleStepDeg}` to keep to those steps
 *   onTap             gets `([x, y], zoom)`, and returns true to keep the tap from selecting
 *   onStroke          makes one finger draw; gets `{phase, point, zoom}`, where `phase` is
 *                     "start", "move", "end" or "cancel"
 *   marks             `(frame) => shapes` to draw on top
 *   fitTo             world points to frame in place of the scheme
 *   onViewChange      gets the view whenever it has come to rest
 *   ref               fit(), reveal(ids), zoomBy(factor), getFrame(), getView(), and pointAt([x, y]), which
 *                     gives the world point at a place in the window, or null off the board
 */
export default function Board({
  ref,
  selection = NOTHING,
  handles = "all",
  snapping = true,
  ...props
}) {
  const { scheme, rays, marks, onDrag } = props;
  const getProps = useLatest({ ...props, selection, handles, snapping });
  const { camera, frame, liveView } = useBoardView(getProps, scheme.id);
  const { controller, gesture, held } = useBoardTouches(getProps, camera);
  const surface = useWheelAndKeys(getProps, camera, controller);
  useNoFling(surface);

  useImperativeHandle(ref, () => {
    const { fit, zoomBy, getFrame, getView } = camera;
    // The board must not move under a finger, and what a finger holds is in view already.
    const reveal = (ids) => void (controller.isHeld() || camera.reveal(ids));
    function pointAt([windowX, windowY]) {
      const { left, top } = surface.current.getBoundingClientRect();
      return camera.worldPoint([windowX - left, windowY - top]);
    }
    return { fit, zoomBy, getFrame, getView, reveal, pointAt };
  }, [camera, controller, surface]);

  useEffect(() => {
    if (!frame) return undefined;
    const timer = setTimeout(() => getProps().onViewChange?.(camera.getView()), MOTION.viewRestMs);
    return () => clearTimeout(timer);
  }, [frame, camera, getProps]);

  return (
    <View
      ref={surface}
      testID="board"
      accessible
      role="img"
      aria-label={`Board with ${counted(scheme.elements.length, "element")}`}
      tabIndex={0}
      style={[styles.board, !frame && styles.unmeasured]}
      onLayout={(event) => camera.resize(event.nativeEvent.layout, controller.isHeld())}
    >
      {frame && (
        <Picture
          scheme={scheme}
          rays={rays}
          selection={selection}
          handles={onDrag ? handles : null}
          marks={marks}
          held={held}
          frame={frame}
          liveView={liveView}
        />
      )}
      <TouchPane gesture={gesture} />
    </View>
  );
}
