import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, wide }) => ({
  scroller: { flexGrow: wide ? 0 : 1, outlineOffset: -2 },
  content: { gap: space.lg, padding: space.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  pinned: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
}));
