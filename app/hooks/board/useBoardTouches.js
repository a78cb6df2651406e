import { useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { createBoardController } from "../../../modules/editing/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useAfterTyping } from "../../context/TypingContext.jsx";

/** Feeds raw touches to the board's controller. `show` gets each step of its gestures. */
export function useBoardTouches(getProps, camera, show) {
  const { haptics } = useServices();
  const [controller] = useState(() =>
    createBoardController({ getProps, camera, show, tick: () => haptics.tick() }),
  );
  const down = useAfterTyping(controller.down);

  // As a pan it claims the touch from any scroll view or back swipe around the board.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("board-touches")
        .minDistance(0)
        .activeCursor("grabbing")
        .runOnJS(true)
        .onTouchesDown((event) => down(event.changedTouches))
        .onTouchesMove((event) => controller.move(event.changedTouches))
        .onTouchesUp((event) => controller.up(event.changedTouches))
        .onTouchesCancelled(() => controller.cancel()),
    [controller, down],
  );

  useEffect(() => controller.cancel, [controller]);
  return { controller, gesture };
}
