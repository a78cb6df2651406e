import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, type }) => ({
  text: { flex: 1, height: 5 * type.body.lineHeight, verticalAlign: "top" },
  buttons: { flexDirection: "row", gap: space.md },
  fill: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  dropZone: {
    flex: 1,
    margin: space.card,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    borderRadius: radii.dialog,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
  notice: { marginHorizontal: space.md, marginBottom: space.sm },
  note: { padding: space.card },
}));
