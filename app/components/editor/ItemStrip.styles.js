import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ radii, space, widths }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  chip: { outlineOffset: -2 },
  fill: { flex: 1 },
  short: { width: widths.tile + space.lg },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.pill },
}));
