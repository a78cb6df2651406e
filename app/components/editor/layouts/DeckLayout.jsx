import { useWindowDimensions, View } from "react-native";

import { useTheme } from "../../../context/ThemeContext.jsx";
import Dock from "../Dock.jsx";
import Inspector from "../Inspector.jsx";
import Palette from "../Palette.jsx";
import useStyles from "./layouts.styles.js";

// The instruments give way until the board has this part of the window's height, and its frame too.
const LEAST_BOARD = 0.405;
const INSTRUMENT_ROWS = { tall: 7.8, short: 6, cramped: 3.8 };

/** For an upright phone: the palette, the inspector and the instruments take turns under the board. */
export default function DeckLayout({ room, showing, board, readouts, instruments, controls }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { height } = useWindowDimensions();
  const isCramped = room === "cramped";
  const deckFor = (part) => [styles[room], showing !== part && styles.hidden];
  return (
    <>
      <View style={styles.column}>
        <View
          style={[styles.fill, instruments && !isCramped && { minHeight: LEAST_BOARD * height }]}
        >
          {board}
        </View>
        {readouts}
        {instruments && (
          <View
            style={[styles.panel, styles.yielding, { height: INSTRUMENT_ROWS[room] * sizes.touch }]}
          >
            {instruments}
          </View>
        )}
        <View style={deckFor("palette")}>
          <Palette roomy={room === "tall"} onAdd={controls.commands.add} />
        </View>
        <View style={deckFor("inspector")}>
          <Inspector form="deck" room={room} {...controls} />
        </View>
      </View>
      <View style={[room === "tall" && styles.spacedDock, isCramped && styles.hidden]}>
        <Dock showsPalette={showing === "palette"} {...controls} />
      </View>
    </>
  );
}
