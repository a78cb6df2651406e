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
  const send = useAfterTyping((phase, touches) => controller[phase](touches));

  // As a pan it claims the touch from any scroll view or back swipe around the board.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("board-touches")
        .minDistance(0)
        .activeCursor("grabbing")
        .runOnJS(true)
        .onTouchesDown((event) => send("down", event.changedTouches))
        .onTouchesMove((event) => send("move", event.changedTouches))
        .onTouchesUp((event) => send("up", event.changedTouches))
        .onTouchesCancelled(() => send("cancel")),
    [send],
  );

  useEffect(() => controller.cancel, [controller]);
  return { controller, gesture };
}
