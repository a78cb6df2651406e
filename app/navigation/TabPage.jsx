import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** A tab is first rendered when it is to be seen, so a screen that a link opens does not wait for it. */
export default function TabPage({ isPassedOver, children }) {
  const isFocused = useIsFocused();
  const isSeen = isFocused && !isPassedOver;
  const [wasSeen, setWasSeen] = useState(isSeen);
  if (isSeen && !wasSeen) setWasSeen(true);
  // A browser keeps the other tabs behind the one in front, where the Tab key would still reach them.
  return (
    <View inert={!isFocused} style={StyleSheet.absoluteFill}>
      {wasSeen && children}
    </View>
  );
}
