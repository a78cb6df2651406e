import { Platform, StyleSheet } from "react-native";

export default StyleSheet.create({
  sheet: { position: "absolute", pointerEvents: "none" },
  layer: { position: "absolute", left: "50%", top: "50%" },
  // A browser then slides the layer's pixels, as a phone does, instead of painting them again.
  costly: Platform.select({ web: { willChange: "transform" }, default: {} }),
});
