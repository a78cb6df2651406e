import { Platform, StyleSheet } from "react-native";

// A browser then keeps a view's pixels, as a phone does, instead of painting them again.
export const OWN_PIXELS = Platform.select({ web: { willChange: "transform" }, default: {} });

export default StyleSheet.create({
  sheet: { position: "absolute", pointerEvents: "none" },
  layer: { position: "absolute", left: "50%", top: "50%" },
  costly: OWN_PIXELS,
});
