import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, wide }) => ({
  tools: { flexGrow: 1, justifyContent: "center" },
  row: { paddingTop: wide ? 0 : space.sm, paddingBottom: 2 * space.hair },
}));
