import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ radii, sizes, space, wide }) => ({
  row: {
    flexDirection: "row",
    justifyContent: "center",
    paddingTop: wide ? 0 : space.sm,
    paddingBottom: space.hair,
  },
  rail: { flex: 1, justifyContent: "center" },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    maxWidth: 2 * sizes.touch,
    minHeight: sizes.touch + space.hair,
    maxHeight: 1.5 * sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
}));
