import { StyleSheet } from "react-native";

import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  bench: { flex: 1, backgroundColor: colors.page },
  cover: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  opaque: { backgroundColor: colors.page },
  tools: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    flexDirection: "row",
    gap: space.xs,
  },
}));
