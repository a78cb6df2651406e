import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { canShowIn3D } from "../../../modules/viewer/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useSaveScheme } from "../../hooks/library/useSaveScheme.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import { schemeRenamed, selectName, selectScheme } from "../../store/editorSlice.js";
import { selectIsSaved } from "../../store/openScheme/selectors.js";
import IconButton from "../IconButton.jsx";
import RenameForm from "../library/RenameForm.jsx";
import ScreenBar from "../ScreenBar.jsx";
import ShareSheet from "../share/ShareSheet.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./editor.styles.js";
import HistoryButtons from "./HistoryButtons.jsx";

export default function EditorBar() {
  const styles = useStyles();
  const { wide } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [open, setOpen] = useState(null);
  const name = useSelector(selectName);
  const isSaved = useSelector(selectIsSaved);
  const has3D = useSelector((state) => canShowIn3D(selectScheme(state)));
  const shared = useSelector((state) => open === "share" && selectScheme(state));

  const save = useSaveScheme();
  const close = () => setOpen(null);
  useShortcuts({ "mod+s": save });

  const rename = (typed) => {
    dispatch(schemeRenamed(typed));
    close();
  };

  const status = t(isSaved ? "editor:bar.saved" : "editor:bar.unsaved");
  const title = (
    <Touchable
      aria-label={t("editor:bar.rename", { name, status })}
      style={styles.title}
      onPress={() => setOpen("rename")}
    >
      <Text
        role="heading"
        aria-level={1}
        variant={wide ? "heading" : "control"}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" tone={isSaved ? "faint" : "accent"} numberOfLines={1}>
        {status}
      </Text>
    </Touchable>
  );

  return (
    <>
      <ScreenBar title={title} pinned={<HistoryButtons />}>
        <IconButton
          label={t("editor:bar.view3D")}
          icon="cube-outline"
          disabled={!has3D}
          onPress={() => navigation.navigate("viewer")}
        />
        <IconButton
          label={t("common:share")}
          icon="share-outline"
          onPress={() => setOpen("share")}
        />
        <IconButton
          label={t("common:save")}
          icon="save-outline"
          tone={isSaved ? "text" : "accent"}
          onPress={() => save()}
        />
      </ScreenBar>
      {shared && <ShareSheet scheme={shared} visible onClose={close} />}
      <Sheet title={t("editor:bar.renameTitle")} visible={open === "rename"} onClose={close}>
        <RenameForm name={name} onRename={rename} />
      </Sheet>
    </>
  );
}
