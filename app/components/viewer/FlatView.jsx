import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useMovableElements } from "../../hooks/board/useMovableElements.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import { useDiagram } from "../../hooks/textbook/useDiagram.js";
import Board from "../board/Board.jsx";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import EquationStrip from "../textbook/EquationStrip.jsx";
import useStyles from "./viewer.styles.js";
import ViewWithTools from "./ViewWithTools.jsx";

/** One button for Rays, Glow and Waves in turn. The board's own switch would cover a small picture. */
function LightButton({ light, onChange }) {
  const { label, choices } = OVERLAY_FIELDS.light;
  const ids = Object.keys(choices);
  const value = say(choices[light]);
  return (
    <Button
      compact
      ticks
      icon="sunny-outline"
      label={value}
      aria-label={t("common:labelled", { label: say(label), value })}
      onPress={() => onChange(ids[(ids.indexOf(light) + 1) % ids.length])}
    />
  );
}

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
      <LightButton light={light} onChange={setLight} />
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
