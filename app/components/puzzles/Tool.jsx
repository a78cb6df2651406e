import { useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useLatest } from "../../hooks/useLatest.js";
import { useNoFling } from "../../hooks/useNoFling.js";
import ElementPicture from "../editor/ElementPicture.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./puzzles.styles.js";

// Any further, and a deck that scrolls would take the drag first on a phone.
const PULL_PT = 8;

/** One entry of the toolkit. `onPull(phase, [x, y])` follows a drag out of it, in window points. */
export default function Tool({ label, sample, left, onPress, onPull }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const slot = useRef(null);
  useNoFling(slot);
  // A mouse ends its drag with a click on the tool, which must not place a second piece.
  const isPulled = useRef(false);
  const getOnPull = useLatest((phase, point) => {
    if (phase === "start") isPulled.current = true;
    else if (phase !== "move") setTimeout(() => (isPulled.current = false));
    onPull(phase, point);
  });
  const pull = useMemo(() => {
    const report = (phase, event) => getOnPull()(phase, [event.absoluteX, event.absoluteY]);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(PULL_PT)
      .maxPointers(1)
      .onStart((event) => report("start", event))
      .onUpdate((event) => report("move", event))
      .onEnd((event, finished) => report(finished ? "end" : "cancel", event));
  }, [getOnPull]);

  return (
    <GestureDetector gesture={pull}>
      <View ref={slot} collapsable={false} style={styles.toolSlot}>
        <Touchable
          aria-label={t("puzzles:route.tool", { label, left })}
          disabled={left === 0}
          onPress={() => isPulled.current || onPress()}
          style={styles.tool}
        >
          <ElementPicture element={sample} width={sizes.touch} height={sizes.touch - 6} />
          <Text variant="caption" numberOfLines={2} style={styles.toolLabel}>
            {label}
          </Text>
          <Text numeric variant="caption" tone="accent" style={styles.toolCount}>
            {t("puzzles:route.toolCount", { left })}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}
