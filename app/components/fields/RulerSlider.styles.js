import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, opacity, radii, sizes, space }) => ({
  row: { flexDirection: "row", gap: space.xs },
  ruler: {
    flex: 1,
    height: sizes.touch,
    borderRadius: radii.dial,
    backgroundColor: colors.pressed,
    cursor: "pointer",
    userSelect: "none",
  },
  window: { flex: 1, alignItems: "center", overflow: "hidden", touchAction: "none" },
  track: { height: sizes.touch },
  disabled: { opacity: opacity.disabled },
}));
