import { StyleSheet } from "react-native";

export default StyleSheet.create({
  // A WebView with no size at all may never start.
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
