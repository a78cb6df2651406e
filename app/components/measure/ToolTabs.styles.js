import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  track: { flexGrow: 1, flexDirection: "column" },
  tabs: {
    flexDirection: "row",
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  wrapped: { flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    padding: space.hair,
    borderRadius: radii.tile,
    outlineOffset: -2,
  },
  even: { flexBasis: widths.tab, minHeight: sizes.button },
  selected: { backgroundColor: colors.accentFill },
}));
