import { startTransition, useLayoutEffect, useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { createFrame } from "../../../modules/drawing/index.js";
import { createCamera } from "../../../modules/editing/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useUnits } from "../useUnits.js";

/**
 * The board's camera, with its view in two forms. `liveView` changes at once, and slides and scales
 * the picture that is already drawn. `frame` follows as fast as React can redraw without holding
 * up the next touch; it is null until the board has a size.
 */
export function useBoardView(getProps, { id: schemeId, overlays }, light, headroom) {
  const { board: look } = useTheme();
  const units = useUnits();
  const liveView = useSharedValue(null);
  const [shot, setShot] = useState(null);

  const [camera] = useState(() =>
    createCamera(getProps, (next, { isGesture }) => {
      liveView.set(next.view);
      if (isGesture) startTransition(() => setShot(next));
      else setShot(next);
    }),
  );

  useLayoutEffect(
    () => camera.setReader({ ...look, ...units, headroom }),
    [camera, look, units, headroom],
  );
  useLayoutEffect(() => camera.restretch(), [camera, overlays.stretch]);
  useLayoutEffect(() => camera.fit(), [camera, schemeId]);

  const frame = useMemo(
    () =>
      shot &&
      createFrame({ ...shot, light, headroom, ...look, ...units, pixelRatio: PixelRatio.get() }),
    [shot, light, headroom, look, units],
  );
  return { camera, frame, liveView };
}
