import { useEffect, useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

import { followJob } from "../../../modules/compute/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { MOTION } from "../../theme.js";
import { PIXEL_FORMAT } from "../../utils/pixelFormat.js";
import { createSignal } from "../../utils/signals.js";

function createPainter(compute) {
  const pictures = createSignal(null);
  let wanted = null;
  function onComputed({ value, error }) {
    if (error) throw error;
    pictures.set(value);
  }
  const follower = followJob(compute, "paintLight", onComputed, { hasDraft: true });
  return {
    pictures,
    show({ elements, overlays: { brightness } }, frame, restMs) {
      const request = { elements, brightness, frame, format: PIXEL_FORMAT };
      // A drag hands over the same elements again when the store catches up with it.
      const isSame =
        shallowEqual(elements, wanted?.elements) && shallowEqual(request, { ...wanted, elements });
      if (!isSame) follower.update((wanted = request), restMs);
    },
    stop() {
      wanted = null;
      follower.stop();
      pictures.set(null);
    },
  };
}

/**
 * A board's light as Glow or Waves. The signal `pictures` holds the latest PaintedLight, and null
 * while rays are shown. `phase` counts the periods that waves have moved on.
 */
export function usePaintedLight(lit, live, frame) {
  const { compute } = useServices();
  const painter = useMemo(() => createPainter(compute), [compute]);
  const phase = useSharedValue(0);

  useEffect(() => painter.stop, [painter]);
  useEffect(() => {
    if (!frame || frame.light === "rays") return painter.stop();
    const show = () =>
      painter.show(live?.get() ?? lit, frame, live ? MOTION.sceneRestMs : MOTION.pictureRestMs);
    show();
    return live?.subscribe(show);
  }, [painter, lit, live, frame]);

  return useMemo(() => ({ pictures: painter.pictures, phase }), [painter, phase]);
}
