import { Fragment, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import IconButton from "../IconButton.jsx";
import Dock from "./Dock.jsx";
import Inspector from "./Inspector.jsx";
import useStyles from "./layout.styles.js";
import Palette from "./Palette.jsx";

// The instruments give way until the board has this part of the window's height, and its frame too.
const LEAST_BOARD = 0.405;
const INSTRUMENT_ROWS = { tall: 7.8, short: 6, cramped: 3.8 };

const PANELS = ["instruments", "palette", "inspector"];

/** For an upright phone, a phone on its side, an upright tablet and a desktop. */
const LAYOUTS = {
  deck: { order: ["stage", ...PANELS, "dock"], form: "deck" },
  side: { order: ["dock", "stage", ...PANELS], form: "side", columns: 3 },
  below: { order: ["stage", ...PANELS], form: "list", columns: 4 },
  flanked: { order: ["instruments", "palette", "stage", "inspector"], form: "list", columns: 2 },
};

/** A desktop's dock, between the buttons that fold its two panels away. */
function Folds({ left, right, children }) {
  const styles = useStyles();
  const button = ({ isOpen, toggle }, pointsLeft, label) => (
    <IconButton
      filled
      tone="muted"
      icon={pointsLeft ? "chevron-back" : "chevron-forward"}
      label={t(label)}
      aria-expanded={isOpen}
      onPress={toggle}
    />
  );
  return (
    <View style={styles.centredRow}>
      {button(
        left,
        left.isOpen,
        left.isOpen ? "editor:panels.foldLeft" : "editor:panels.showPalette",
      )}
      {children}
      {button(
        right,
        !right.isOpen,
        right.isOpen ? "editor:panels.foldRight" : "editor:panels.showInspector",
      )}
    </View>
  );
}

/**
 * Arranges the editor in a `layout` and `room` from useEditorLayout. Every layout has the same
 * parts, so that turning the device leaves the view, a sheet or a half-made choice as it was.
 *   showing                       "palette", "inspector" or "instruments", where they take turns
 *   board, readouts, instruments  views to place; the last two may be missing
 *   controls                      for the dock and the inspector
 */
export default function EditorLayout({
  layout,
  room,
  showing,
  board,
  readouts,
  instruments,
  controls,
}) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { height } = useWindowDimensions();
  const [folded, setFolded] = useState({});
  const [readoutsHeight, setReadoutsHeight] = useState(0);
  const { order, form, columns } = LAYOUTS[layout];
  const [isDeck, isFlanked, takeTurns] = [layout === "deck", layout === "flanked", form !== "list"];

  const isUnfolded = (panel) => !(isFlanked && folded[panel]);
  const shows = (panel) =>
    takeTurns ? showing === panel : isUnfolded(panel) && !(instruments && panel === "palette");
  const framed = [styles.panel, layout === "below" ? styles.inTray : styles.wide];
  const styleOf = (panel) => [isDeck ? styles[room] : framed, !shows(panel) && styles.hidden];
  const yielding = [styles.panel, styles.yielding, { height: INSTRUMENT_ROWS[room] * sizes.touch }];
  const holdsOut = isDeck && instruments && room !== "cramped";

  const foldOf = (panel, isOpen) => ({
    isOpen,
    toggle() {
      if (panel === "palette" && instruments) controls.onMode("build");
      setFolded({ ...folded, [panel]: isOpen });
    },
  });
  const tools = (
    <Dock
      upright={layout === "side"}
      showsPalette={takeTurns ? shows("palette") : undefined}
      {...controls}
    />
  );
  const dock = (
    <View
      style={[
        isDeck && (room === "tall" ? styles.spacedDock : styles.closeDock),
        room === "cramped" && styles.hidden,
      ]}
    >
      {isFlanked ? (
        <Folds
          left={foldOf("palette", shows("palette") || Boolean(instruments))}
          right={foldOf("inspector", shows("inspector"))}
        >
          {tools}
        </Folds>
      ) : (
        tools
      )}
    </View>
  );

  const parts = {
    dock,
    stage: (
      <View
        style={[
          layout === "below" ? styles.overTray : styles.fill,
          holdsOut && { minHeight: LEAST_BOARD * height + readoutsHeight },
        ]}
      >
        {board}
        <View onLayout={({ nativeEvent }) => setReadoutsHeight(nativeEvent.layout.height)}>
          {readouts}
        </View>
        {!takeTurns && <View style={styles.underBoard}>{dock}</View>}
      </View>
    ),
    instruments: instruments && <View style={isDeck ? yielding : framed}>{instruments}</View>,
    palette: (
      <View style={[styleOf("palette"), isFlanked && styles.narrow]}>
        <Palette
          columns={columns}
          roomy={takeTurns && room === "tall"}
          onAdd={controls.commands.add}
        />
      </View>
    ),
    inspector: (
      <View style={styleOf("inspector")}>
        <Inspector form={form} stacksHeader={isFlanked} room={room} {...controls} />
      </View>
    ),
  };
  return (
    <View style={isDeck ? styles.column : [styles.row, layout === "below" && styles.wrapped]}>
      {order.map((id) => (
        <Fragment key={id}>{parts[id]}</Fragment>
      ))}
    </View>
  );
}
