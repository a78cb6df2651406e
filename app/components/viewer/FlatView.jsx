import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { useTrace } from "../../hooks/board/useTrace.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./BenchView.styles.js";

/** A scheme on a board that only pans and zooms. */
export default function FlatView({ scheme }) {
  const styles = useStyles();
  const board = useRef(null);
  const { rays } = useTrace(scheme.elements);
  const meter = useMeter();
  const [light, setLight] = useState(scheme.overlays.light);
  const shown = useMemo(
    () => ({ ...scheme, overlays: { ...scheme.overlays, light } }),
    [scheme, light],
  );
  return (
    <View style={styles.bench}>
      <Board ref={board} scheme={shown} rays={rays} meter={meter} onLight={setLight} />
      <View style={styles.tools}>
        <IconButton
          filled
          label="Reset view"
          icon="scan-outline"
          onPress={() => board.current.fit()}
        />
      </View>
    </View>
  );
}
