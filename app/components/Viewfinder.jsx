import { View } from "react-native";

import useStyles from "./layout.styles.js";

/** The rounded frame around a board or a 3D view. It takes the room that is left. */
export default function Viewfinder({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.viewfinder, style]}>{children}</View>;
}
