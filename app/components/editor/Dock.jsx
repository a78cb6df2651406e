import { memo, useState } from "react";
import { ScrollView } from "react-native";

import { useSetting } from "../../hooks/useSetting.js";
import Sheet from "../Sheet.jsx";
import useStyles from "./Dock.styles.js";
import DockTool from "./DockTool.jsx";
import ElementList from "./ElementList.jsx";
import ExampleNote from "./ExampleNote.jsx";

/** The board's tools. `mode` is "build", "select" (several at once) or "measure". */
export default memo(function Dock({ upright, mode, showsPalette, commands, onAdd, onMode, onFit }) {
  const styles = useStyles();
  const [snapping, setSnapping] = useSetting("snapping");
  const [isListing, setListing] = useState(false);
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
      aria-label="Board tools"
      horizontal={!upright}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.tools, !upright && styles.row]}
    >
      {onAdd && (
        <DockTool
          caption="Add"
          label="Add element"
          icon="add-circle"
          lit={showsPalette}
          onPress={onAdd}
        />
      )}
      <DockTool caption="List" label="Element list" icon="list" onPress={() => setListing(true)} />
      <DockTool
        caption="Select"
        label="Select several"
        icon="checkmark-done-circle"
        {...switchFor("select")}
      />
      <DockTool
        caption="Snap"
        label="Snapping"
        icon="magnet"
        on={snapping}
        onPress={() => setSnapping(!snapping)}
      />
      <DockTool caption="Fit all" icon="scan" onPress={onFit} />
      <DockTool caption="Measure" icon="speedometer" {...switchFor("measure")} />
      <ExampleNote />
      <Sheet visible={isListing} title="Elements" onClose={() => setListing(false)}>
        <ElementList multiSelect={mode === "select"} onSelect={pick} />
      </Sheet>
    </ScrollView>
  );
});
