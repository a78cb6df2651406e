import { memo, useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { lightOn, stretchOf } from "../../../modules/drawing/index.js";
import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useBoardTouches } from "../../hooks/board/useBoardTouches.js";
import { useBoardView } from "../../hooks/board/useBoardView.js";
import { useLitScheme } from "../../hooks/board/useLitScheme.js";
import { useOwnMoves } from "../../hooks/board/useOwnMoves.js";
import { usePaintedLight } from "../../hooks/board/usePaintedLight.js";
import { useGestureSteps } from "../../hooks/board/useGestureSteps.js";
import { useWheelAndKeys } from "../../hooks/board/useWheelAndKeys.js";
import { useLatest } from "../../hooks/useLatest.js";
import { useNoFling } from "../../hooks/useNoFling.js";
import { MOTION } from "../../theme.js";
import { NO_SIGNAL } from "../../utils/signals.js";
import LightControls from "../light/LightControls.jsx";
import useStyles from "./board.styles.js";
import BoardLayers from "./BoardLayers.jsx";

const NOTHING = [];
const UNCOVERED = {};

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
 *   meter             from useMeter; without one, screens and detectors show no readings
 *   selection         ids of elements and annotations; onSelect(ids) asks to change it
 *   multiSelect       taps add and remove, and a drag on the bare board selects a box
 *   onDrag            gets the changed `{elements, annotations}`, between onDragStart and either
 *                     onDragEnd or onDragCancel. Without it there are no handles.
 *   reports           when onDrag does: "often", or only "atRest" for a parent that follows onShown
 *   onDragEnd         gets `{isCarriedOff}`: whether a move was let go outside the board
 *   onShown           gets the LitScheme that is shown, and whether it is a step of a drag
 *   handles           "all"; or "move-turn" or "move", which also make locked elements mere scenery
 *   movable           the ids of the only items that can be picked
 *   snapping          true, false, or `{gridMm, angleStepDeg}` to keep to those steps
 *   onTap             gets `([x, y], zoom, stretch)`, and returns true to keep the tap from selecting
 *   onStroke          makes one finger draw; gets `{phase, point, zoom}`, where `phase` is
 *                     "start", "move", "end" or "cancel"
 *   marks             `(litScheme, frame) => shapes` to draw on top; it runs at every step of a drag
 *   landmarks         the `{kind, point}` of those marks that rulers snap to, and that fit() shows
 *   conceal           `(litScheme) => litScheme`: as much as is to be seen, at every step of a drag
 *   leavesArrowKeys   they do not pan it
 *   fitTo             world points to frame in place of the scheme
 *   covered           points that the parent's controls take along the `top`, and at the foot's `left`
 *                     and `right`
 *   controls          `(stretch) => views` to lay over it, given the stretch of its view
 *   hint              a line over the scale bar
 *   onViewChange      gets the view whenever it has come to rest
 *   ref               fit(), reveal(ids), zoomBy(factor), getFrame(), getView();
 *                     fitBench(), which unlike fit() leaves out far images;
 *                     pointAt([x, y]), the world point at a place in the window, or null off the board;
 *                     startEdit() → `{step(changes), end(), cancel()}`, a drag made elsewhere
 */
export default function Board({
  ref,
  selection = NOTHING,
  handles = "all",
  snapping = true,
  covered = UNCOVERED,
  ...props
}) {
  const styles = useStyles();
  const { scheme, rays, marks, meter, onDrag, onShown } = props;
  const allProps = { ...props, selection, handles, snapping };
  const getProps = useLatest(allProps);
  const [steps, show] = useGestureSteps();
  const { lit, live, moving } = useLitScheme(scheme, rays, steps, props.conceal);
  const { palette } = useTheme().board;
  const light = rays ? lightOn(palette, lit.overlays) : "rays";
  const { camera, frame, liveView } = useBoardView(getProps, scheme, light, covered.top);
  // The view has room for what is concealed, but a drag must not snap to it.
  const getSeenProps = useLatest({
    ...allProps,
    scheme: { ...scheme, overlays: lit.overlays },
    rays: lit.rays,
  });
  const painted = usePaintedLight(lit, live, frame);
  const { controller, gesture } = useBoardTouches(getSeenProps, camera, show);
  const surface = useWheelAndKeys(getProps, camera, controller);
  useNoFling(surface);
  useOwnMoves(surface);

  useImperativeHandle(ref, () => {
    const { fitAll: fit, fit: fitBench, zoomBy, getFrame, getView } = camera;
    // The board must not move under a finger, and what a finger holds is in view already.
    const reveal = (ids) => void (controller.isHeld() || camera.reveal(ids));
    function pointAt([windowX, windowY]) {
      const { left, top } = surface.current.getBoundingClientRect();
      return camera.worldPoint([windowX - left, windowY - top]);
    }
    return {
      fit,
      fitBench,
      zoomBy,
      getFrame,
      getView,
      reveal,
      pointAt,
      startEdit: controller.startEdit,
    };
  }, [camera, controller, surface]);

  useEffect(() => {
    if (!frame) return undefined;
    const timer = setTimeout(() => getProps().onViewChange?.(camera.getView()), MOTION.viewRestMs);
    return () => clearTimeout(timer);
  }, [frame, camera, getProps]);

  useEffect(() => {
    const listeners = [meter?.show, onShown].filter(Boolean);
    const tell = () => listeners.forEach((listen) => listen(live?.get() ?? lit, Boolean(live)));
    tell();
    return live?.subscribe(tell);
  }, [lit, live, meter, onShown]);

  const board = (
    <View
      ref={surface}
      testID="board"
      accessible
      role="img"
      aria-label={t("board:name", { count: scheme.elements.length })}
      tabIndex={0}
      style={[styles.board, !frame && styles.unmeasured]}
      onLayout={(event) => camera.resize(event.nativeEvent.layout, controller.isHeld())}
    >
      {frame && (
        <BoardLayers
          {...{ lit, live, moving, steps, selection, marks, painted, frame, liveView, covered }}
          readings={meter?.readings ?? NO_SIGNAL}
          isConcealed={Boolean(props.conceal)}
          handles={onDrag ? handles : null}
        />
      )}
      <TouchPane gesture={gesture} />
    </View>
  );
  // To a screen reader the board is one image, so its buttons stand beside it.
  return (
    <>
      {board}
      <LightControls
        light={light}
        painted={painted}
        isHeld={Boolean(steps?.get().drag)}
        covered={covered}
        hasDistances={scheme.overlays.equation}
        hint={props.hint}
      />
      {props.controls?.(frame?.stretch ?? stretchOf(scheme))}
    </>
  );
}
