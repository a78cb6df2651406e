import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import { redone, selectCanRedo, selectCanUndo, undone } from "../../store/editorSlice.js";
import IconButton from "../IconButton.jsx";

/** Undo and Redo for the open scheme, with their keys. */
export default function HistoryButtons({ disabled }) {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  const undo = () => dispatch(undone());
  const redo = () => dispatch(redone());
  useShortcuts(disabled ? {} : { "mod+z": undo, "mod+shift+z": redo, "mod+y": redo });
  return (
    <>
      <IconButton
        repeats
        label={t("common:undo")}
        icon="arrow-undo-outline"
        disabled={disabled || !canUndo}
        onPress={undo}
      />
      <IconButton
        repeats
        label={t("common:redo")}
        icon="arrow-redo-outline"
        disabled={disabled || !canRedo}
        onPress={redo}
      />
    </>
  );
}
