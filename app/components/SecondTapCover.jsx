import { View } from "react-native";

import { useLastTap } from "../context/TapsContext.jsx";
import useStyles from "./controls.styles.js";

const keepFocus = (event) => event.preventDefault();

/**
 * Lies over the place of the last tap, so that the second half of a double tap reaches nothing that
 * the first brought there. The app has one, and so has each modal, which is a window of its own.
 */
export default function SecondTapCover() {
  const styles = useStyles();
  const tap = useLastTap();
  if (!tap) return null;
  return (
    <View style={styles.tapFrame}>
      <View
        testID="second-tap-cover"
        collapsable={false}
        onMouseDown={keepFocus}
        style={[styles.tapCover, { left: tap.x, top: tap.y }]}
      />
    </View>
  );
}
