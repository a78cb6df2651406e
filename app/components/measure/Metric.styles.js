import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ radii, space }) => ({
  name: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: space.sm, height: space.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
