import { themedStyles } from "../../hooks/themedStyles.js";

/** The few arrangements that every instrument uses. */
export default themedStyles(({ space, widths }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  stack: { gap: space.hair },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  half: { flexGrow: 1, flexBasis: widths.readout, minWidth: 0 },
}));
