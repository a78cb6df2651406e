import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  deck: { flexGrow: 1, justifyContent: "space-between", gap: space.xs },
  side: { flex: 1, gap: space.md, paddingHorizontal: space.sm, paddingVertical: space.xs },
  panel: { flex: 1 },
  scroller: { flexBasis: 3 * sizes.touch },
  fields: { gap: space.sm, padding: space.sm },
}));
