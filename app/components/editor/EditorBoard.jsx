import { useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { clamp } from "../../../modules/basics/index.js";
import { isSource, takesReadings } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useSetting } from "../../hooks/useSetting.js";
import * as editor from "../../store/editorSlice.js";
import Board from "../board/Board.jsx";
import { Thumbnail } from "../picture/PictureInset.jsx";
import Text from "../Text.jsx";
import Viewfinder from "../Viewfinder.jsx";
import useStyles from "./editor.styles.js";
import ViewControls from "./ViewControls.jsx";

const INSET = { ofBoard: 0.26, least: 68, most: 220 };

/** The inset keeps to the end of the bench where the light starts, as the other is the one to watch. */
const insetSideOf = (elements) =>
  elements.find(takesReadings)?.x > elements.find(isSource)?.x ? "left" : "right";

/** The board in its viewfinder, editing the open scheme. `picture` comes from useBoardPicture. */
export default function EditorBoard({
  scheme,
  picture,
  overlaysPanel,
  isDragging,
  onLayout,
  onDragging,
  ...board
}) {
  const styles = useStyles();
  const { sizes, space } = useTheme();
  const dispatch = useDispatch();
  const [snapping] = useSetting("snapping");
  const [boardSide, setBoardSide] = useState(0);
  function measure(event) {
    setBoardSide(Math.min(event.nativeEvent.layout.width, event.nativeEvent.layout.height));
    onLayout(event);
  }
  const report = (isDragging, action) => () => {
    onDragging(isDragging);
    dispatch(action());
  };

  const isEmpty = scheme.elements.length === 0;
  const side = picture.isShown && insetSideOf(scheme.elements);
  const size = Math.round(clamp(INSET.ofBoard * boardSide, INSET.least, INSET.most));
  const covered = useMemo(
    () => ({ top: sizes.touch - space.xs, ...(side && { [side]: size + space.sm }) }),
    [side, size, sizes, space],
  );
  const controls = (stretch) => (
    <ViewControls {...{ scheme, stretch, picture, overlaysPanel }} isAway={isDragging} />
  );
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
          onViewChange={(view) => dispatch(editor.viewChanged(view))}
          controls={isEmpty ? undefined : controls}
          covered={isEmpty ? undefined : covered}
          {...board}
        />
        {side && (
          <View style={[styles.pictureInset, { [side]: space.sm }]}>
            <Thumbnail taker={picture.taker} size={size} onPress={() => picture.setOpen(true)} />
          </View>
        )}
        {isEmpty && (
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
