import { useCallback, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMovingElements } from "../../hooks/picture/useMovingElements.js";
import { useSetting } from "../../hooks/useSetting.js";
import * as editor from "../../store/editorSlice.js";
import Board from "../board/Board.jsx";
import Text from "../Text.jsx";
import Viewfinder from "../Viewfinder.jsx";
import useStyles from "./editor.styles.js";
import PictureCorner from "./PictureCorner.jsx";
import StretchControl from "./StretchControl.jsx";

/** The board in its viewfinder, editing the open scheme. */
export default function EditorBoard({ scheme, onLayout, onDragging, commands, ...board }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [snapping] = useSetting("snapping");
  const showLightAs = useCallback(
    (light) => dispatch(editor.overlaysChanged({ light })),
    [dispatch],
  );
  const [shownStretch, setShownStretch] = useState(null);
  const stretch = scheme.overlays.stretch ?? shownStretch;
  function onViewChange(view) {
    setShownStretch(view.stretch);
    dispatch(editor.viewChanged(view));
  }
  const { moving, onShown } = useMovingElements(board.onShown);
  const [boardSide, setBoardSide] = useState(0);
  function measure(event) {
    setBoardSide(Math.min(event.nativeEvent.layout.width, event.nativeEvent.layout.height));
    onLayout(event);
  }
  const report = (isDragging, action) => () => {
    onDragging(isDragging);
    dispatch(action());
  };
  return (
    <Viewfinder>
      <View style={styles.fill} onLayout={measure}>
        <Board
          scheme={scheme}
          snapping={snapping}
          onSelect={(ids) => dispatch(editor.selected(ids))}
          onDragStart={report(true, editor.gestureStarted)}
          onDrag={(changed) => dispatch(editor.itemsChanged(changed))}
          onDragEnd={report(false, editor.gestureEnded)}
          onDragCancel={report(false, editor.gestureCancelled)}
          onViewChange={onViewChange}
          onLight={scheme.elements.length > 0 ? showLightAs : undefined}
          {...board}
          onShown={onShown}
        />
        <View style={styles.boardCorner}>
          {stretch && <StretchControl elements={scheme.elements} stretch={stretch} />}
          <PictureCorner {...{ scheme, moving, boardSide, commands }} />
        </View>
        {scheme.elements.length === 0 && (
          <View style={styles.advice}>
            <Text variant="heading">{t("editor:empty.title")}</Text>
            <Text variant="detail" tone="muted" style={styles.centred}>
              {t("editor:empty.message")}
            </Text>
          </View>
        )}
      </View>
    </Viewfinder>
  );
}
