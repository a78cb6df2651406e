import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  stars: { flexDirection: "row", gap: space.hair },

  next: { flexDirection: "row", alignItems: "center", gap: space.card, padding: space.lg },
  nextWords: { flex: 1, gap: space.hair },
  play: { alignSelf: "flex-start", marginTop: space.sm },
  totals: {
    flexDirection: "row",
    gap: 2 * space.section,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },

  row: { minHeight: sizes.row, flexDirection: "row", alignItems: "center", gap: space.sm },
  status: { flex: 1, paddingLeft: space.xs },
  ruler: { flex: 1 },
  submit: {
    minWidth: sizes.trigger + space.md,
    minHeight: sizes.trigger,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    paddingHorizontal: space.md,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.page,
    boxShadow: `0 0 15px ${colors.accentOutline}`,
  },

  toolkit: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  toolSlot: { flexGrow: 1, flexBasis: sizes.row, maxWidth: 1.3 * sizes.trigger },
  tool: {
    flexGrow: 1,
    minHeight: sizes.trigger,
    alignItems: "center",
    justifyContent: "center",
    padding: space.hair,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  toolLabel: { textAlign: "center" },
  toolCount: { position: "absolute", top: space.hair, right: space.xs },

  verdict: {
    flexShrink: 1,
    gap: space.sm,
    margin: space.sm,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  headline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  retry: { marginLeft: "auto", marginVertical: -space.sm },
  explanation: { flexGrow: 0 },
  paragraphs: { gap: space.xs },
  actions: { flexDirection: "row", gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
