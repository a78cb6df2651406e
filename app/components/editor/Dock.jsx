import { memo, useState } from "react";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { findExample } from "../../content/examples/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { selectScheme } from "../../store/editorSlice.js";
import Sheet from "../Sheet.jsx";
import DockTool from "./DockTool.jsx";
import useStyles from "./editor.styles.js";
import ElementList from "./ElementList.jsx";

/**
 * The board's tools. `mode` is "build", "select" (several at once), "measure", "overlays" or "note".
 * Give `showsPalette` where the palette shares its place, and the dock has a button that brings it back.
 */
export default memo(function Dock({
  upright,
  mode,
  showsPalette,
  commands,
  onShowPalette,
  onMode,
  onFit,
}) {
  const styles = useStyles();
  const [snapping, setSnapping] = useSetting("snapping");
  const [isListing, setListing] = useState(false);
  const hasNote = useSelector((state) =>
    Boolean(findExample(selectScheme(state)?.sourceExampleId)),
  );
  const switchFor = (own) => ({
    on: mode === own,
    onPress: () => onMode(mode === own ? "build" : own),
  });

  const pick = (ids) => {
    commands.select(ids);
    if (mode !== "select") setListing(false);
  };

  return (
    <ScrollView
      role="toolbar"
      aria-label={t("editor:dock.title")}
      horizontal={!upright}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.tools, !upright && styles.toolRow]}
    >
      {showsPalette !== undefined && (
        <DockTool
          caption={t("editor:dock.add")}
          label={t("editor:dock.addLabel")}
          icon="add-circle"
          lit={showsPalette}
          onPress={onShowPalette}
        />
      )}
      <DockTool
        caption={t("editor:dock.list")}
        label={t("editor:dock.listLabel")}
        icon="list"
        onPress={() => setListing(true)}
      />
      <DockTool
        caption={t("editor:dock.select")}
        label={t("editor:dock.selectLabel")}
        icon="checkmark-done-circle"
        {...switchFor("select")}
      />
      <DockTool
        caption={t("editor:dock.snap")}
        label={t("editor:dock.snapLabel")}
        icon="magnet"
        on={snapping}
        onPress={() => setSnapping(!snapping)}
      />
      <DockTool caption={t("editor:dock.fit")} icon="scan" onPress={onFit} />
      <DockTool caption={t("editor:dock.measure")} icon="speedometer" {...switchFor("measure")} />
      {hasNote && <DockTool caption={t("editor:dock.note")} icon="book" {...switchFor("note")} />}
      <Sheet visible={isListing} title={t("editor:list.title")} onClose={() => setListing(false)}>
        <ElementList multiSelect={mode === "select"} onSelect={pick} />
      </Sheet>
    </ScrollView>
  );
});
