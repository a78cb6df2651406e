import { memo, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useSetting } from "../../hooks/useSetting.js";
import Icon from "../Icon.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./Dock.styles.js";
import ElementList from "./ElementList.jsx";

/** With `on` it is a switch. `lit` marks a plain button whose panel is showing. */
function Tool({ caption, label = caption, icon, on, lit = on, onPress }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const tone = lit ? "accent" : "muted";
  return (
    <Touchable
      role={on === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={on}
      style={styles.tool}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
    >
      <Icon name={lit ? icon : `${icon}-outline`} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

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
    <View role="toolbar" aria-label="Board tools" style={upright ? styles.rail : styles.row}>
      {onAdd && (
        <Tool
          caption="Add"
          label="Add element"
          icon="add-circle"
          lit={showsPalette}
          onPress={onAdd}
        />
      )}
      <Tool caption="List" label="Element list" icon="list" onPress={() => setListing(true)} />
      <Tool
        caption="Select"
        label="Select several"
        icon="checkmark-done-circle"
        {...switchFor("select")}
      />
      <Tool
        caption="Snap"
        label="Snapping"
        icon="magnet"
        on={snapping}
        onPress={() => setSnapping(!snapping)}
      />
      <Tool caption="Fit all" icon="scan" onPress={onFit} />
      <Tool caption="Measure" icon="speedometer" {...switchFor("measure")} />
      <Sheet visible={isListing} title="Elements" onClose={() => setListing(false)}>
        <ElementList multiSelect={mode === "select"} onSelect={pick} />
      </Sheet>
    </View>
  );
});
