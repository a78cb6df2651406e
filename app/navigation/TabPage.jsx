import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** A browser keeps the other tabs behind the one in front, where the Tab key would still reach them. */
export default function TabPage({ children }) {
  return (
    <View inert={!useIsFocused()} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
