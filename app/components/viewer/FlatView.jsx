import { useMemo, useRef, useState } from "react";

import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import Board from "../board/Board.jsx";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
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
      <Board ref={board} scheme={shown} rays={rays} meter={meter} />
    </ViewWithTools>
  );
}
