import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space, widths }) => ({
  strip: { flexGrow: 0, flexShrink: 0, outlineOffset: -2 },
  row: { flexGrow: 1, paddingVertical: space.hair },
  readout: { flexGrow: 1, minWidth: widths.readout, alignItems: "center" },
  inLine: {
    flexDirection: "row-reverse",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
