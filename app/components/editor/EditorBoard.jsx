import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useSetting } from "../../hooks/useSetting.js";
import * as editor from "../../store/editorSlice.js";
import Board from "../board/Board.jsx";
import Text from "../Text.jsx";
import Viewfinder from "../Viewfinder.jsx";
import useStyles from "./EditorBoard.styles.js";

/** The board in its viewfinder, editing the open scheme. */
export default function EditorBoard({ scheme, onLayout, onDragging, ...board }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [snapping] = useSetting("snapping");
  const report = (isDragging, action) => () => {
    onDragging(isDragging);
    dispatch(action());
  };
  return (
    <Viewfinder>
      <View style={styles.fill} onLayout={onLayout}>
        <Board
          scheme={scheme}
          snapping={snapping}
          onSelect={(ids) => dispatch(editor.selected(ids))}
          onDragStart={report(true, editor.gestureStarted)}
          onDrag={(changed) => dispatch(editor.itemsChanged(changed))}
          onDragEnd={report(false, editor.gestureEnded)}
          onDragCancel={report(false, editor.gestureCancelled)}
          onViewChange={(view) => dispatch(editor.viewChanged(view))}
          {...board}
        />
        {scheme.elements.length === 0 && (
          <View style={styles.advice}>
            <Text variant="heading">Start with a light</Text>
            <Text variant="detail" tone="muted" style={styles.words}>
              Pick a source from the palette. Whatever you add next lands on its beam.
            </Text>
          </View>
        )}
      </View>
    </Viewfinder>
  );
}
