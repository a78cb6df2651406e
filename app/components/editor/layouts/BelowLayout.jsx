import { View } from "react-native";

import Dock from "../Dock.jsx";
import Inspector from "../Inspector.jsx";
import Palette from "../Palette.jsx";
import useStyles from "./layouts.styles.js";

/** For an upright tablet: two panels under the board, which keeps the whole width for the bench. */
export default function BelowLayout({ room, board, readouts, instruments, controls }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {board}
      {readouts}
      <View style={room === "cramped" && styles.hidden}>
        <Dock {...controls} />
      </View>
      <View style={styles.tray}>
        <View style={[styles.panel, styles.fill]}>
          {instruments || <Palette columns={4} onAdd={controls.commands.add} />}
        </View>
        <View style={[styles.panel, styles.fill]}>
          <Inspector form="list" room={room} {...controls} />
        </View>
      </View>
    </View>
  );
}
