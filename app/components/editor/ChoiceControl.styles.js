import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  rows: { flexGrow: 1, gap: space.xs },
  row: { flexDirection: "row", gap: space.xs },
  wrapped: { flexWrap: "wrap" },
  chip: { flexGrow: 1, outlineOffset: -2 },
}));
