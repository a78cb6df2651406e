import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useTheme } from "../context/ThemeContext.jsx";
import useStyles from "./layout.styles.js";

const EDGES = ["top", "right", "bottom", "left"];

/** A page clear of the safe insets and the keyboard. In a `tab`, the tab bar guards its own edge. */
export default function Screen({ tab, children }) {
  const styles = useStyles();
  const tabBarEdge = useTheme().wide ? "left" : "bottom";
  const edges = EDGES.filter((edge) => !tab || edge !== tabBarEdge);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView role="main" edges={edges} style={styles.page}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
