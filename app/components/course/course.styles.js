import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

const { ground } = PALETTES.dark;

export default themedStyles(({ colors, radii, sizes, space, wide, widths }) => ({
  header: { gap: space.md },
  lead: { marginBottom: space.card },
  edgeToEdge: { marginHorizontal: -space.gutter },
  matches: { marginHorizontal: space.gutter },
  cover: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    marginLeft: space.lg - space.card,
    borderRadius: radii.dial,
    backgroundColor: ground,
  },

  meter: {
    flexDirection: "row",
    gap: 2 * space.hair,
    marginHorizontal: space.card,
    marginBottom: space.md,
  },
  bar: {
    flex: 1,
    height: 2 * space.hair,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  doneBar: { backgroundColor: colors.muted },
  rightBar: { backgroundColor: colors.success },
  currentBar: { backgroundColor: colors.accent },

  ending: {
    flex: 1,
    width: "100%",
    maxWidth: widths.sheet,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
  },
  endScroller: { flexGrow: wide ? 0 : 1, outlineOffset: -2 },
  endContent: { flexGrow: 1, justifyContent: "center", gap: space.card, paddingBottom: space.sm },
  endHeading: { alignItems: "center", gap: space.hair },
  medal: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  centred: { textAlign: "center" },
  endPicture: { alignItems: "center", backgroundColor: ground },
  idea: { gap: space.xs, padding: space.card },
}));
