import { StyleSheet } from "react-native";

import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, sizes, space }) => ({
  inset: { marginHorizontal: space.sm, marginBottom: space.sm },

  stage: { flex: 1, backgroundColor: colors.page },
  // It lies on the bar of whichever view is shown, and so keeps the focus when they swap.
  views: { position: "absolute", bottom: space.xs, left: space.sm, zIndex: 1 },
  bar: {
    minHeight: sizes.touch + 2 * space.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
  },
  equation: { backgroundColor: colors.card },
  reset: { position: "absolute", top: space.xs, right: space.xs },

  cover: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  opaque: { backgroundColor: colors.page },

  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
