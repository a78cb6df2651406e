import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  panel: { gap: space.sm, padding: space.card },
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.lg },
  centred: { maxWidth: widths.panel, textAlign: "center" },
  shortcuts: { gap: space.sm, marginTop: space.card },
  shortcut: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
}));
