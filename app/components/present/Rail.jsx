import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useScreenFocus } from "../../hooks/useScreenFocus.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import { useSignal } from "../../hooks/useSignal.js";
import IconButton from "../IconButton.jsx";
import useStyles from "./present.styles.js";

// All the buttons in one line, and some room between their groups.
const BUTTONS_IN_LINE = 14;

export const RailButton = (button) => <IconButton tone="muted" {...button} />;

export function PenButtons({ pen }) {
  const isBlank = useSignal(pen.strokes, (strokes) => strokes.length === 0);
  return (
    <>
      <RailButton
        label={t("present:tools.pen")}
        icon="pencil-outline"
        active={pen.isInHand}
        onPress={pen.toggle}
      />
      <RailButton
        repeats
        label={t("present:tools.undo")}
        icon="arrow-undo-outline"
        disabled={isBlank}
        onPress={pen.undo}
      />
      <RailButton
        label={t("present:tools.erase")}
        icon="trash-outline"
        disabled={isBlank}
        onPress={pen.erase}
      />
    </>
  );
}

/** The controls, along one edge and in two lines if that is short. They fold into one button in the corner. */
export default function Rail({ isUpright, mainTools, viewTools }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [isFolded, setFolded] = useState(false);
  const ref = useScreenFocus();
  const toggle = () => setFolded(!isFolded);
  useShortcuts({ h: toggle });

  const isInLine = (isUpright ? height : width) >= BUTTONS_IN_LINE * useTheme().sizes.touch;
  const group = [styles.tools, !isUpright && styles.row];
  const direction = isUpright
    ? !isInLine && styles.twoColumns
    : isInLine
      ? styles.row
      : styles.twoRows;
  return (
    <View
      ref={ref}
      role="group"
      aria-label={t("present:tools.name")}
      tabIndex={-1}
      style={[styles.rail, direction, isFolded && styles.folded]}
    >
      {!isFolded && <View style={group}>{viewTools}</View>}
      <View style={group}>
        {!isFolded && mainTools}
        <RailButton
          label={t(isFolded ? "present:tools.show" : "present:tools.hide")}
          icon={isFolded ? "ellipsis-horizontal" : "eye-off-outline"}
          onPress={toggle}
        />
      </View>
    </View>
  );
}
