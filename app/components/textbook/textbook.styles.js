import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(
  ({ board: { weight }, colors, formFactor, radii, sizes, space, type }) => ({
    strip: {
      flexDirection: "row",
      overflow: "hidden",
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
    summary: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: formFactor === "phone" ? space.hair : space.xs,
      paddingHorizontal: space.xs,
      paddingVertical: formFactor === "phone" ? 2 * space.hair : space.sm,
      borderRadius: radii.card,
      outlineOffset: -2,
    },
    pair: { flexDirection: "row", alignItems: "center", columnGap: space.section },
    wrapped: { flexWrap: "wrap", rowGap: space.sm },
    // What does not fit on one of these lines wraps out of sight: the symbols, or the last findings.
    line: { alignSelf: "stretch", flexWrap: "wrap", justifyContent: "center", overflow: "hidden" },
    equations: {
      flexDirection: "row-reverse",
      alignItems: "center",
      columnGap: space.card * weight ** 3,
    },
    findings: { flexDirection: "row", columnGap: space.md * weight ** 3 },
    pager: {
      minWidth: sizes.touch,
      maxWidth: 2 * sizes.touch,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: space.xs,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
      outlineOffset: -2,
    },
    empty: {
      alignItems: "center",
      justifyContent: "space-between",
      gap: space.xs,
      paddingLeft: space.lg,
    },
    page: { flexDirection: "row", alignItems: "center" },
    invitation: { flexShrink: 1 },
    fill: { flex: 1 },

    equation: { flexDirection: "row", alignItems: "center", gap: 2 * space.hair * weight ** 2 },
    shrinking: { flexShrink: 1, flexWrap: "wrap" },
    term: {
      textAlign: "center",
      fontSize: type[formFactor === "phone" ? "detail" : "body"].fontSize,
      lineHeight: type[formFactor === "phone" ? "caption" : "strong"].lineHeight,
    },
    fraction: { minWidth: space.lg },
    mutedBar: { height: weight, backgroundColor: colors.muted },
    textBar: { height: weight, backgroundColor: colors.text },

    block: { gap: space.sm, paddingHorizontal: space.card, paddingVertical: space.lg },
    quantity: { flexDirection: "row", alignItems: "baseline", gap: space.lg },
    typed: { flexDirection: "row", alignItems: "center", gap: space.sm },
    entry: { width: "56%" },
    stack: { gap: space.sm },
  }),
);
