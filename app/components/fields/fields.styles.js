import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, opacity, radii, sizes, space }) => ({
  input: { paddingRight: space.hair, fontVariant: ["tabular-nums"] },
  fixed: { color: colors.faint },
  unit: { marginRight: space.sm },
  key: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderLeftWidth: 1,
    borderLeftColor: colors.card,
  },

  row: { flexDirection: "row", gap: space.xs },
  fill: { flex: 1 },
  ruler: {
    flex: 1,
    height: sizes.touch,
    borderRadius: radii.dial,
    backgroundColor: colors.pressed,
    cursor: "pointer",
    userSelect: "none",
  },
  window: {
    flex: 1,
    alignItems: "center",
    overflow: "hidden",
    touchAction: "none",
    userSelect: "none",
  },
  track: { height: sizes.touch },
  disabled: { opacity: opacity.disabled },
  scale: {
    minWidth: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.pressed,
  },
  fineScale: { backgroundColor: colors.accentFill },
}));
