import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, formFactor, radii, sizes, space, wide, widths }) => ({
  // Arrangements that every instrument uses.
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  stack: { gap: space.hair },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  half: { flexGrow: 1, flexBasis: widths.readout, minWidth: 0 },

  // The head of a panel, and the body of a tool.
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
    paddingVertical: formFactor === "phone" ? space.hair : space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingLeft: space.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    paddingVertical: space.hair,
    paddingHorizontal: 2 * space.hair,
    borderRadius: radii.tile,
    outlineOffset: -2,
  },
  selectedTab: { backgroundColor: colors.accentFill },
  bodyScroller: { flexGrow: wide ? 0 : 1, outlineOffset: -2 },
  body: { gap: space.lg, padding: space.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  pinnedActions: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },

  // Readings.
  metrics: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  metric: { flexGrow: 1, minWidth: "30%", maxWidth: "100%", paddingRight: space.md },
  halfMetric: { width: "50%", paddingRight: space.sm },
  metricName: {
    flexShrink: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  metricLabel: { flexShrink: 1 },
  swatch: { width: space.sm, height: space.sm, borderRadius: radii.pill },
  strip: { flexGrow: 0, flexShrink: 0, outlineOffset: -2 },
  stripBeside: { maxWidth: "32%" },
  readouts: { flexGrow: 1, paddingVertical: space.hair },
  readout: {
    flexGrow: 1,
    minWidth: widths.readout,
    alignItems: "center",
    paddingHorizontal: space.sm,
  },
  readoutInLine: {
    flexDirection: "row-reverse",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  readoutBeside: { minWidth: widths.tab, paddingHorizontal: space.xs },
  readoutLabel: { maxWidth: widths.readout },
  laterReadout: { borderLeftWidth: 1, borderLeftColor: colors.border },
  law: {
    gap: space.hair,
    padding: space.md,
    borderRadius: radii.tile,
    backgroundColor: colors.pressed,
  },

  // Figures, and their sizes.
  window: { overflow: "hidden", borderRadius: radii.tile, backgroundColor: PALETTES.dark.ground },
  plot: { height: formFactor === "phone" ? widths.lowPlot : widths.plot },
  full: { height: widths.plot },
  tall: { height: widths.tallPlot },
  low: { height: widths.lowPlot },
  dial: { width: widths.dial, height: widths.dial },
  lightBar: {
    height: space.section,
    flexDirection: "row",
    gap: space.hair,
    overflow: "hidden",
    borderRadius: radii.dial,
  },
  lightPart: { minWidth: space.hair },
  progressTrack: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.input },
  progress: { height: space.xs, backgroundColor: colors.accent },

  // Controls.
  picker: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  overlayRows: { marginTop: -space.sm },
  overlaySwitch: { minHeight: sizes.touch, justifyContent: "center" },
  overlaySlider: { gap: space.sm, paddingTop: space.md },
}));
