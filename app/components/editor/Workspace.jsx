import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { isCostly, useTrace } from "../../hooks/board/useTrace.js";
import { useDraggedScheme } from "../../hooks/editor/useDraggedScheme.js";
import { useEditorCommands } from "../../hooks/editor/useEditorCommands.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import { useEditorShortcuts } from "../../hooks/editor/useEditorShortcuts.js";
import { useSelectionInView } from "../../hooks/editor/useSelectionInView.js";
import { useMeasure } from "../../hooks/measure/useMeasure.js";
import { useBoardPicture } from "../../hooks/picture/useBoardPicture.js";
import { useDiagram } from "../../hooks/textbook/useDiagram.js";
import { useSolver } from "../../hooks/textbook/useSolver.js";
import { useHint } from "../../hooks/useHint.js";
import { selectCanUndo, selectScheme, selectSelection } from "../../store/editorSlice.js";
import MeasurePanel from "../measure/MeasurePanel.jsx";
import OverlaysPanel from "../measure/OverlaysPanel.jsx";
import ReadoutStrip from "../measure/ReadoutStrip.jsx";
import LazyNote from "../notes/LazyNote.jsx";
import EquationStrip from "../textbook/EquationStrip.jsx";
import EditorBoard from "./EditorBoard.jsx";
import EditorLayout from "./EditorLayout.jsx";
import EditorPicture from "./EditorPicture.jsx";
import useStyles from "./layout.styles.js";

/** Everything under the editor's bar: the board, its readouts and tools, and the panels. */
export default function Workspace() {
  const styles = useStyles();
  const scheme = useSelector(selectScheme);
  const selection = useSelector(selectSelection);
  const isEdited = useSelector(selectCanUndo);
  const [mode, setMode] = useState("build");
  const [isDragging, setDragging] = useState(false);
  const [cameBuilt] = useState(scheme.elements.length > 0);
  const { rays } = useTrace(scheme.elements, isDragging);
  const isMeasuring = mode === "measure";
  const measure = useMeasure({ scheme, rays, active: isMeasuring });

  const boardRef = useRef(null);
  const diagram = useDiagram({ scheme, rays, selection, boardRef, onTap: measure.board.onTap });
  const solver = useSolver();
  const { dragged, onShown } = useDraggedScheme(diagram.board.onShown);
  const picture = useBoardPicture(scheme.elements, dragged);
  const hint = useHint("editor", cameBuilt && (isEdited || selection.length > 0));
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
  const panel = mode === "select" || selection.length > 0 ? "inspector" : "palette";

  const overlaysPanel = useMemo(() => {
    const isOpen = mode === "overlays";
    return { isOpen, toggle: () => setMode(isOpen ? "build" : "overlays") };
  }, [mode]);

  // The instruments and the full Picture read the store, and all else follows `dragged`. In a crowd
  // each report would hold the finger up, so there they wait for a pause.
  const reportsOften = (isMeasuring || picture.isOpen) && !isCostly(scheme.elements);
  const board = (
    <EditorBoard
      ref={boardRef}
      scheme={scheme}
      rays={rays}
      selection={selection}
      multiSelect={mode === "select"}
      {...measure.board}
      {...diagram.board}
      onShown={onShown}
      reports={reportsOften ? "often" : "atRest"}
      onLayout={sight.onLayout}
      onDragging={setDragging}
      {...{ picture, overlaysPanel, isDragging }}
      hint={hint.isShown && cameBuilt && mode === "build" && t("editor:hint")}
    />
  );
  const instruments = {
    measure: <MeasurePanel measure={measure} boardRef={boardRef} onAdd={commands.add} />,
    overlays: <OverlaysPanel scheme={scheme} onClose={overlaysPanel.toggle} />,
    note: <LazyNote as="StudioNote" scheme={scheme} />,
  }[mode];
  // A small phone has no room for both the equation and an instrument.
  const showsEquation =
    scheme.overlays.equation &&
    scheme.elements.length > 0 &&
    !(instruments && room === "short" && layout === "deck");
  const shortForm = showsEquation ? "beside" : "line";
  const form = room === "short" ? shortForm : "large";
  const readouts = (
    <View style={form === "beside" && styles.centredRow}>
      {showsEquation && (
        <View style={[styles.underBoard, form === "beside" && styles.fill]}>
          <EquationStrip {...diagram.strip} solver={solver} />
        </View>
      )}
      <ReadoutStrip form={form} elements={scheme.elements} meter={measure.meter} />
    </View>
  );
  return (
    <View style={styles.workspace} onLayout={onLayout}>
      <EditorLayout
        {...{ layout, room }}
        showing={instruments ? "instruments" : panel}
        board={board}
        readouts={room !== "cramped" && readouts}
        instruments={instruments}
        controls={{
          mode,
          commands,
          dragged,
          onMode: setMode,
          onFit: fit,
          onShowPalette: showPalette,
        }}
      />
      {picture.isOpen && <EditorPicture {...{ scheme, picture, commands }} />}
    </View>
  );
}
