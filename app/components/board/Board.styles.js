import { StyleSheet } from "react-native";

import { PALETTES } from "../../../modules/drawing/index.js";

export default StyleSheet.create({
  // The focus ring lies inside, where the frame around the board cannot clip it.
  board: { flex: 1, overflow: "hidden", outlineOffset: -3, backgroundColor: PALETTES.dark.ground },
  // Until it has a size it has no view, and a touch could not be placed on it.
  unmeasured: { pointerEvents: "none" },
});
