import { StyleSheet } from "react-native";

export default StyleSheet.create({
  sheet: { position: "absolute", pointerEvents: "none" },
  layer: { position: "absolute", left: "50%", top: "50%" },
});
