import { themedStyles } from "../hooks/themedStyles.js";
import { DOUBLE_TAP_REACH } from "../theme.js";

export default themedStyles(({ colors, opacity, radii, sizes, space, widths }) => ({
  control: { userSelect: "none" },
  hovered: { opacity: opacity.hovered },
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.985 }] },
  disabled: { opacity: opacity.disabled },
  tapFrame: {
    position: "absolute",
    inset: 0,
    zIndex: 3,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  tapCover: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
    cursor: "pointer",
    userSelect: "none",
    touchAction: "none",
  },

  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.card,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touch,
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.tile,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.input },
  danger: { backgroundColor: colors.dangerFill },
  label: { flexShrink: 1, textAlign: "center" },

  iconButton: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  filled: { backgroundColor: colors.pressed },

  swatch: { width: space.sm, height: space.sm, borderRadius: radii.pill },
  chip: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.clear,
    backgroundColor: colors.pressed,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },

  filters: { flexDirection: "row", gap: space.xs, paddingHorizontal: space.gutter },
  wrapped: { flexWrap: "wrap" },
  segments: { flexDirection: "row", borderRadius: radii.tile, backgroundColor: colors.input },
  segment: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.input },
  even: { flexBasis: 0 },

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

  searchControls: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    backgroundColor: colors.page,
  },
  search: { flex: 1, maxWidth: widths.sheet },
}));
