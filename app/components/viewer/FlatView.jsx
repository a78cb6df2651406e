import { useMemo, useRef, useState } from "react";

import { t } from "../../../modules/text/index.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import ViewWithTools from "./ViewWithTools.jsx";

/** A scheme on a board that only pans and zooms. */
export default function FlatView({ scheme }) {
  const board = useRef(null);
  const { rays } = useTrace(scheme.elements);
  const meter = useMeter();
  const [light, setLight] = useState(scheme.overlays.light);
  const shown = useMemo(
    () => ({ ...scheme, overlays: { ...scheme.overlays, light } }),
    [scheme, light],
  );
  const tools = (
    <IconButton
      label={t("viewer:tools.resetView")}
      icon="scan-outline"
      onPress={() => board.current.fit()}
    />
  );
  return (
    <ViewWithTools tools={tools}>
      <Board ref={board} scheme={shown} rays={rays} meter={meter} onLight={setLight} />
    </ViewWithTools>
  );
}
