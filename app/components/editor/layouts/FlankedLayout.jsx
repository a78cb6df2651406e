import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../../modules/text/index.js";
import IconButton from "../../IconButton.jsx";
import Dock from "../Dock.jsx";
import Inspector from "../Inspector.jsx";
import Palette from "../Palette.jsx";
import useStyles from "./layouts.styles.js";

const CHEVRONS = {
  left: ["chevron-forward", "chevron-back"],
  right: ["chevron-back", "chevron-forward"],
};

function FoldButton({ side, isOpen, ...button }) {
  const [unfold, fold] = CHEVRONS[side];
  return (
    <IconButton
      filled
      tone="muted"
      icon={isOpen ? fold : unfold}
      aria-expanded={isOpen}
      {...button}
    />
  );
}

/** For a desktop: a panel on each side of the board. Either folds away. */
export default function FlankedLayout({ room, board, readouts, instruments, controls }) {
  const styles = useStyles();
  const [hasPalette, setHasPalette] = useState(true);
  const [hasInspector, setHasInspector] = useState(true);
  const hasLeftPanel = hasPalette || Boolean(instruments);

  function foldLeftPanel() {
    if (instruments) controls.onMode("build");
    setHasPalette(!hasLeftPanel);
  }

  return (
    <View style={styles.row}>
      {instruments && <View style={[styles.panel, styles.wide]}>{instruments}</View>}
      <View style={[styles.panel, styles.narrow, (instruments || !hasPalette) && styles.hidden]}>
        <Palette columns={2} onAdd={controls.commands.add} />
      </View>
      <View style={styles.column}>
        {board}
        {readouts}
        <View style={[styles.dockRow, room === "cramped" && styles.hidden]}>
          <FoldButton
            side="left"
            label={t(hasLeftPanel ? "editor:panels.foldLeft" : "editor:panels.showPalette")}
            isOpen={hasLeftPanel}
            onPress={foldLeftPanel}
          />
          <Dock {...controls} />
          <FoldButton
            side="right"
            label={t(hasInspector ? "editor:panels.foldRight" : "editor:panels.showInspector")}
            isOpen={hasInspector}
            onPress={() => setHasInspector(!hasInspector)}
          />
        </View>
      </View>
      <View style={[styles.panel, styles.wide, !hasInspector && styles.hidden]}>
        <Inspector form="list" stacksHeader room={room} {...controls} />
      </View>
    </View>
  );
}
