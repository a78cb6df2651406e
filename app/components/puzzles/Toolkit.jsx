import { useMemo, useRef } from "react";
import { View } from "react-native";

import { roundTo } from "../../../modules/basics/index.js";
import { SNAPPING, sparePieces, toolkitPieces } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import Tool from "./Tool.jsx";
import useStyles from "./puzzles.styles.js";

/** The spare pieces, to tap or to drag out. `pointOnBoard` maps a window point, or gives null. */
export default function Toolkit({ puzzle, play, pointOnBoard }) {
  const styles = useStyles();
  const all = useMemo(() => toolkitPieces(puzzle), [puzzle]);
  const spares = sparePieces(puzzle, play.pieces);
  const pulled = useRef(null);

  function pull(spare, phase, windowPoint) {
    if (phase === "start") pulled.current = spare;
    if (!pulled.current) return;
    const point = phase !== "cancel" && pointOnBoard(windowPoint);
    if (!point) return play.answer.cancel();
    const [x, y] = point.map((value) => roundTo(value, SNAPPING.gridMm));
    play.pickUp();
    play.carry({ ...pulled.current, x, y });
    if (phase === "end") play.drop();
  }

  return (
    <View role="group" aria-label={t("puzzles:route.toolkit")} style={styles.toolkit}>
      {puzzle.toolkit.map(({ label }, i) => (
        <Tool
          key={all[i][0].id}
          label={label}
          sample={all[i][0]}
          left={spares[i].length}
          onPress={() => play.place(spares[i][0])}
          onPull={(phase, point) => pull(spares[i][0], phase, point)}
        />
      ))}
    </View>
  );
}
