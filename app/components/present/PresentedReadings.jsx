import { useState } from "react";
import { View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import ReadoutStrip from "../measure/ReadoutStrip.jsx";
import EquationStrip from "../textbook/EquationStrip.jsx";
import useStyles from "./present.styles.js";

/** The readings and the equation. Hidden, they keep their room, so that the board holds still. */
export default function PresentedReadings({
  scheme: { elements, overlays },
  meter,
  strip,
  isHidden,
}) {
  const styles = useStyles();
  const form = useTheme().formFactor === "phone" ? "line" : "large";
  const [height, setHeight] = useState(0);
  return (
    <View
      style={isHidden && { height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {!isHidden && <ReadoutStrip elements={elements} meter={meter} form={form} />}
      {!isHidden && overlays.equation && (
        <View style={styles.equation}>
          <EquationStrip {...strip} onHide={undefined} />
        </View>
      )}
    </View>
  );
}
