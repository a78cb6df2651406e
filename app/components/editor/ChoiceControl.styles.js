import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.sm },
  grown: { flexGrow: 1 },
  rows: { gap: space.xs, paddingHorizontal: space.sm },
  row: { flexDirection: "row", gap: space.xs },
  wrapped: { flexWrap: "wrap" },
  chip: { flexGrow: 1, outlineOffset: -2 },
}));
