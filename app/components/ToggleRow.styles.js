import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes }) => ({
  track: {
    width: sizes.button,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
