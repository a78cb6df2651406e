import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useMovableElements } from "../../hooks/board/useMovableElements.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import { useDiagram } from "../../hooks/textbook/useDiagram.js";
import { nextLightButton } from "../../utils/board/nextLightButton.js";
import Board from "../board/Board.jsx";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import EquationStrip from "../textbook/EquationStrip.jsx";
import useStyles from "./viewer.styles.js";
import ViewWithTools from "./ViewWithTools.jsx";

/** A scheme on a board, with its live equation. Given `onElements`, its elements can be moved and turned. */
export default function FlatView({ scheme, onElements }) {
  const styles = useStyles();
  const board = useRef(null);
  const { isDragging, selection, ...handling } = useMovableElements(
    scheme.elements,
    board,
    onElements,
  );
  const { rays } = useTrace(scheme.elements, isDragging);
  const diagram = useDiagram({ scheme, rays, selection, boardRef: board, onTap: () => false });
  const meter = useMeter();
  const [light, setLight] = useState(scheme.overlays.light);
  const shown = useMemo(
    () => ({ ...scheme, overlays: { ...scheme.overlays, light } }),
    [scheme, light],
  );
  const tools = (
    <>
      <Button compact ticks icon="sunny-outline" {...nextLightButton(light, setLight)} />
      <IconButton
        label={t("viewer:tools.resetView")}
        icon="scan-outline"
        onPress={() => board.current.fit()}
      />
    </>
  );
  return (
    <ViewWithTools tools={tools}>
      <View style={styles.stage}>
        <Board
          ref={board}
          scheme={shown}
          rays={rays}
          meter={meter}
          {...diagram.board}
          {...handling.board}
        />
      </View>
      {scheme.overlays.equation && (
        <View style={styles.equation}>
          <EquationStrip {...diagram.strip} onHide={undefined} />
        </View>
      )}
    </ViewWithTools>
  );
}
