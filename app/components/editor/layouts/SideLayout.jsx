import { View } from "react-native";

import Dock from "../Dock.jsx";
import Inspector from "../Inspector.jsx";
import Palette from "../Palette.jsx";
import useStyles from "./layouts.styles.js";

/** For a phone on its side: the palette, the inspector and the instruments take turns beside the board. */
export default function SideLayout({ room, showing, board, readouts, instruments, controls }) {
  const styles = useStyles();
  const turnOf = (part) => (showing === part ? styles.fill : styles.hidden);
  return (
    <View style={styles.row}>
      <View style={room === "cramped" && styles.hidden}>
        <Dock upright showsPalette={showing === "palette"} {...controls} />
      </View>
      <View style={styles.column}>
        {board}
        {readouts}
      </View>
      <View style={[styles.panel, styles.wide]}>
        {instruments}
        <View style={turnOf("palette")}>
          <Palette columns={3} roomy={room === "tall"} onAdd={controls.commands.add} />
        </View>
        <View style={turnOf("inspector")}>
          <Inspector form="side" room={room} {...controls} />
        </View>
      </View>
    </View>
  );
}
