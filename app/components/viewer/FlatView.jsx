import { useRef } from "react";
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
  return (
    <View style={styles.bench}>
      <Board ref={board} scheme={scheme} rays={rays} meter={meter} />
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
