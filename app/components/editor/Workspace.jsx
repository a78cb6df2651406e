import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { useEditorCommands } from "../../hooks/editor/useEditorCommands.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import { useEditorShortcuts } from "../../hooks/editor/useEditorShortcuts.js";
import { useMeasure } from "../../hooks/measure/useMeasure.js";
import { useSelectionInView } from "../../hooks/editor/useSelectionInView.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { selectCanUndo, selectScheme, selectSelection } from "../../store/editorSlice.js";
import Hint from "../Hint.jsx";
import MeasurePanel from "../measure/MeasurePanel.jsx";
import ReadoutStrip from "../measure/ReadoutStrip.jsx";
import Dock from "./Dock.jsx";
import EditorBoard from "./EditorBoard.jsx";
import Inspector from "./Inspector.jsx";
import Palette from "./Palette.jsx";
import useStyles from "./Workspace.styles.js";

/** Everything under the editor's bar: the board, its readouts and tools, and the panels. */
export default function Workspace() {
  const styles = useStyles();
  const scheme = useSelector(selectScheme);
  const selection = useSelector(selectSelection);
  const isEdited = useSelector(selectCanUndo);
  const [mode, setMode] = useState("build");
  const [isDragging, setDragging] = useState(false);
  const [cameBuilt] = useState(scheme.elements.length > 0);
  const { rays, settled } = useTrace(scheme.elements, isDragging);
  const isMeasuring = mode === "measure";
  const measure = useMeasure({ scheme, rays, settled, active: isMeasuring });

  const boardRef = useRef(null);
  const sight = useSelectionInView(boardRef);
  const commands = useEditorCommands(sight);
  const fit = useCallback(() => boardRef.current.fit(), []);
  const showPalette = useCallback(() => {
    commands.select([]);
    setMode("build");
  }, [commands]);
  useEditorShortcuts(commands, {
    hasSelection: selection.length > 0,
    onFit: fit,
    onLeaveMode: showPalette,
  });

  const { layout, room, onLayout } = useEditorLayout();
  const isDeck = layout === "deck";
  const takesTurns = isDeck || layout === "side";
  const inspects = mode === "select" || (mode === "build" && selection.length > 0);
  const unlessCramped = room === "cramped" && styles.hidden;
  const panel = isDeck ? [styles.deck, styles[room]] : [styles.panel, styles[`${layout}Panel`]];

  const dock = (
    <View style={unlessCramped}>
      <Dock
        upright={layout === "side"}
        mode={mode}
        showsPalette={mode === "build" && !inspects}
        onAdd={takesTurns ? showPalette : undefined}
        onMode={setMode}
        onFit={fit}
        commands={commands}
      />
    </View>
  );
  const tools = isMeasuring ? (
    <View style={[styles.panel, styles[`${layout}Panel`], isDeck && styles[`${room}Instruments`]]}>
      <MeasurePanel measure={measure} boardRef={boardRef} />
    </View>
  ) : (
    <View
      style={[
        panel,
        layout === "flanked" && styles.narrow,
        takesTurns && inspects && styles.hidden,
      ]}
    >
      <Palette layout={layout} roomy={room === "tall"} onAdd={commands.add} />
    </View>
  );

  return (
    <View style={styles.workspace} onLayout={onLayout}>
      <View style={[styles.body, styles[`${layout}Body`]]}>
        {layout === "side" && dock}
        {layout === "flanked" && tools}
        <View style={styles.stage}>
          <EditorBoard
            ref={boardRef}
            scheme={scheme}
            rays={rays}
            selection={selection}
            multiSelect={mode === "select"}
            marks={measure.marks}
            onTap={measure.onTap}
            onLayout={sight.onLayout}
            onDragging={setDragging}
          />
          {cameBuilt && room !== "cramped" && !isMeasuring && (
            <Hint id="editor" text="Drag an element, or tap it to change it." learnt={isEdited} />
          )}
          {room !== "cramped" && (
            <ReadoutStrip elements={scheme.elements} rays={rays} settled={settled} />
          )}
          {!takesTurns && dock}
        </View>
        <View style={[styles.tray, styles[`${layout}Tray`]]}>
          {layout !== "flanked" && tools}
          <View style={[panel, takesTurns && !inspects && styles.hidden]}>
            <Inspector
              layout={layout}
              room={room}
              multiSelect={mode === "select"}
              commands={commands}
            />
          </View>
        </View>
      </View>
      {isDeck && dock}
    </View>
  );
}
